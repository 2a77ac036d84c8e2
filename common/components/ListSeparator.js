import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

export default function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});
