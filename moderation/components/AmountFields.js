import { CURRENCIES } from '@wendwell/functions/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormSelectField from '../../common/forms/FormSelectField';
import FormTextField from '../../common/forms/FormTextField';
import { spacing } from '../../common/theme/theme';

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

/** An amount, as text in the field `name`, beside the field `currencyName`. */
export default function AmountFields({ control, name, currencyName, label }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name={name}
        label={label}
        inputMode="decimal"
        style={styles.amount}
      />
      <FormSelectField
        control={control}
        name={currencyName}
        label={t('moderation.currency')}
        options={CURRENCY_OPTIONS}
        style={styles.currency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
