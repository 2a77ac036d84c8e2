import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

/** Buttons that share a row, and stack when their labels do not fit side by side. */
export default function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
