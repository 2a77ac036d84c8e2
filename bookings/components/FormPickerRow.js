import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import ListRow from '../../common/components/ListRow';
import PickerTrigger from '../../common/forms/PickerTrigger';
import { useFormField } from '../../common/forms/useFormField';
import { spacing } from '../../common/theme/theme';
import FormRow from './FormRow';

/** A ListGroup row that picks the field `name` from `values`, each shown as `formatValue(value)`. */
export default function FormPickerRow({
  control,
  name,
  icon,
  title,
  subtitle,
  values,
  formatValue,
}) {
  const { t } = useTranslation();
  const field = useFormField(control, name);

  const accessory = (
    <View style={styles.accessory}>
      {field.value === null ? (
        <AppText variant="secondary">{t('bookings.choose')}</AppText>
      ) : (
        <AppText variant="row">{formatValue(field.value)}</AppText>
      )}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </View>
  );

  return (
    <FormRow field={field}>
      <PickerTrigger
        label={title}
        placeholder={t('bookings.choose')}
        options={values.map((value) => ({ value, label: formatValue(value) }))}
        value={field.value}
        onChange={field.onChange}
      >
        <ListRow icon={icon} title={title} subtitle={subtitle} accessory={accessory} />
      </PickerTrigger>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
