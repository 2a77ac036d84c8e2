import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

const ICONS_BY_ROLE = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A selectable ListRow. `role` is `radio` or `checkbox`. */
export default function OptionRow({ role = 'radio', isSelected, onPress, ...rowProps }) {
  const icons = ICONS_BY_ROLE[role];
  const indicator = isSelected ? (
    <Icon name={icons.selected} size={24} color="accent" />
  ) : (
    <Icon name={icons.unselected} size={24} color="textSecondary" />
  );

  return (
    <Touchable role={role} aria-checked={isSelected} aria-label={rowProps.title} onPress={onPress}>
      <ListRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}
