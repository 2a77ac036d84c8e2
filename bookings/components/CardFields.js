import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import FormTextField from '../../common/forms/FormTextField';
import TextField from '../../common/forms/TextField';
import { useFormField } from '../../common/forms/useFormField';
import { spacing } from '../../common/theme/theme';
import { formatCardNumber, formatExpiry, getCardBrand, getDigits } from '../services/cardForm';

/** The inputs of cardSchema, bound to the react-hook-form `form`. */
export default function CardFields({ form, isEditable }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const brand = getCardBrand(useWatch({ control, name: 'number' }));
  const codeLength = brand?.code.size ?? 3;

  return (
    <>
      <DigitsField
        control={control}
        name="number"
        label={t('payment.cardNumber')}
        labelAccessory={
          brand && (
            <AppText variant="label" color="accent">
              {brand.niceType}
            </AppText>
          )
        }
        placeholder="0000 0000 0000 0000"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        readOnly={!isEditable}
        onSubmitEditing={() => setFocus('expiry')}
      />
      <View style={styles.row}>
        <DigitsField
          control={control}
          name="expiry"
          label={t('payment.expiry')}
          placeholder={t('payment.expiryPlaceholder')}
          autoComplete="cc-exp"
          formatText={formatExpiry}
          readOnly={!isEditable}
          onSubmitEditing={() => setFocus('securityCode')}
          style={styles.column}
        />
        <DigitsField
          control={control}
          name="securityCode"
          label={t('payment.securityCode')}
          placeholder={t('payment.codePlaceholder', { length: codeLength })}
          autoComplete="cc-csc"
          maxLength={4}
          formatText={getDigits}
          readOnly={!isEditable}
          onSubmitEditing={() => setFocus('holderName')}
          style={styles.column}
        />
      </View>
      <FormTextField
        control={control}
        name="holderName"
        label={t('payment.holderName')}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={!isEditable}
      />
    </>
  );
}

/** A numeric field that passes each change through `formatText`. */
function DigitsField({ control, name, formatText, ...textFieldProps }) {
  const { value, error, onChange, onBlur, setFocusTarget } = useFormField(control, name);

  return (
    <TextField
      ref={setFocusTarget}
      inputMode="numeric"
      enterKeyHint="next"
      submitBehavior="submit"
      value={value}
      error={error}
      onChangeText={(text) => onChange(formatText(text))}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
