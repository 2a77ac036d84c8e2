import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** A small label. `tone` is a key of `tones`. */
export default function Tag({ label, icon, tone = 'accent', style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="tag" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
