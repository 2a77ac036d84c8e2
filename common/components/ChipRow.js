import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';

/** A full-width, horizontally scrolling row of chips, with the screen margin inside it. */
export default function ChipRow({ style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
