import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// With less room than this for the title, the value or accessory moves to a line of its own.
const MIN_TEXT_WIDTH = 125;

/**
 * A row of a ListGroup: an icon tile (or `leading`), title and subtitle, then `value` text or an
 * `accessory` element. With `onPress` it is a button with a chevron.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  accessory,
  onPress,
}) {
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        {Boolean(value) && <AppText variant="secondary">{value}</AppText>}
        {accessory && <View>{accessory}</View>}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
