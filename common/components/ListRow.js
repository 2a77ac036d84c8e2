import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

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
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {Boolean(value) && (
        <AppText variant="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory && <View>{accessory}</View>}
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
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
