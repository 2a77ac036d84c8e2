import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Touchable from '../../common/components/Touchable';
import { sizes, spacing } from '../../common/theme/theme';

/** The title of the place sheet. A tap expands or collapses the sheet, as a drag does. */
export default function SheetHeader({ title, subtitle, isExpanded, onToggle, children }) {
  return (
    <View style={styles.header}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.texts}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
