import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

/** Chips that wrap onto as many lines as they need. */
export default function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
