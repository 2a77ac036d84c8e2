import { MODERATION_LIMITS } from '@wendwell/functions/domain/moderation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../common/components/ListGroup';
import OptionRow from '../../common/components/OptionRow';
import FormTextField from '../../common/forms/FormTextField';
import { useFormField } from '../../common/forms/useFormField';
import { formatPriceUnit } from '../../places/services/placeFormatters';
import AmountFields from './AmountFields';

export default function InAppBookingFields({ control }) {
  const { t } = useTranslation();
  const { value: isEnabled, onChange } = useFormField(control, 'inAppBooking.isEnabled');
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <ListGroup>
        <OptionRow
          role="checkbox"
          icon="card"
          title={t('moderation.editor.inAppBooking')}
          subtitle={t('moderation.editor.inAppBookingHint')}
          isSelected={isEnabled}
          onPress={() => onChange(!isEnabled)}
        />
      </ListGroup>
      {isEnabled && (
        <>
          <AmountFields
            control={control}
            name="inAppBooking.priceFrom"
            currencyName="inAppBooking.currency"
            label={t('moderation.editor.price', { unit: formatPriceUnit({ category }) })}
          />
          <FormTextField
            control={control}
            name="inAppBooking.refundPercent"
            label={t('moderation.editor.refundPercent')}
            hint={t('moderation.editor.refundPercentHint')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="inAppBooking.refundNote"
            label={t('moderation.editor.refundNote')}
            placeholder={t('common.optional')}
            hint={t('moderation.editor.refundNoteHint')}
            characterLimit={MODERATION_LIMITS.refundNoteMax}
            multiline
          />
        </>
      )}
    </>
  );
}
