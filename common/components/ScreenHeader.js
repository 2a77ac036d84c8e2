import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/theme';
import AppText from './AppText';
import BackButton from './BackButton';

/** `variant` is `back`, `close` or `tab` (a large title with no back button). */
export default function ScreenHeader({ title, variant = 'back', right }) {
  if (variant === 'tab') {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <AppText role="heading" variant="display" style={styles.tabTitle}>
          {title}
        </AppText>
        {right}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton isClose={variant === 'close'} />
      </View>
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.rightSide]}>
        {typeof right === 'string' ? (
          <AppText variant="secondary" align="right" style={styles.rightText}>
            {right}
          </AppText>
        ) : (
          right
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  tabHeader: { minHeight: 60, paddingLeft: spacing.lg },
  tabTitle: { flex: 1 },
  title: { flexShrink: 1, maxWidth: '62%' },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  rightSide: { justifyContent: 'flex-end' },
  rightText: { flexShrink: 1, paddingRight: 10 },
});
