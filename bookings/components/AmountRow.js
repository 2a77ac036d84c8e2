import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import { spacing } from '../../common/theme/theme';
import { formatAmount } from '../services/bookingFormatters';

export default function AmountRow({ label, amount, currency, variant = 'body', color }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color}>
        {formatAmount(amount, currency)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1 },
});
