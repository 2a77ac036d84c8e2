import { zodResolver } from '@hookform/resolvers/zod';
import {
  DONATION_LIMITS,
  donationSchema,
  getPeriod,
  getPeriodRange,
} from '@wendwell/functions/domain/donation';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../common/components/Button';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import IconButton from '../../common/components/IconButton';
import Screen from '../../common/components/Screen';
import { formatPeriod } from '../../common/donations/donationService';
import DiscardChangesGuard from '../../common/forms/DiscardChangesGuard';
import FormCountryField from '../../common/forms/FormCountryField';
import FormSelectField from '../../common/forms/FormSelectField';
import FormTextField from '../../common/forms/FormTextField';
import AmountFields from '../components/AmountFields';
import { useModerationAction } from '../hooks/useModerationAction';
import { fromAmountText, toAmountText } from '../services/amountText';
import { deleteDonation, saveDonation } from '../services/moderationService';

const OFFERED_QUARTER_COUNT = 40;

const donationFormSchema = z.preprocess(
  (values) => ({ ...values, amount: fromAmountText(values.amount) }),
  donationSchema,
);

function toFormValues({
  projectName = '',
  countryCode = '',
  amount,
  currency = 'EUR',
  period = getPeriod(new Date()),
  note,
} = {}) {
  return {
    projectName,
    countryCode,
    amount: toAmountText(amount),
    currency,
    period,
    note: note ?? '',
  };
}

function getPeriodOptions(selectedPeriod) {
  const recentPeriods = getPeriodRange(getPeriod(new Date()), OFFERED_QUARTER_COUNT).reverse();
  return [...new Set([...recentPeriods, selectedPeriod])].map((value) => ({
    value,
    label: formatPeriod(value),
  }));
}

/** Edits `route.params.donation`, or adds a donation when there is none. */
export default function EditDonationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const donation = route.params?.donation;
  // Chosen before the first attempt, so that a retried save adds no second record.
  const [donationId] = useState(() => donation?.id ?? randomUUID());
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(donationFormSchema),
    defaultValues: toFormValues(donation),
  });
  const saveMutation = useModerationAction(saveDonation, () => t('moderation.donations.saved'));
  const deleteMutation = useModerationAction(deleteDonation, () =>
    t('moderation.donations.deleted'),
  );
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const handleSave = handleSubmit((fields) =>
    saveMutation.mutate({ donationId, donation: fields }),
  );
  return (
    <Screen
      title={donation ? t('moderation.donations.edit') : t('moderation.donations.add')}
      headerRight={
        donation && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={handleSave} />
      }
    >
      <FormTextField
        control={control}
        name="projectName"
        label={t('moderation.donations.projectName')}
      />
      <FormCountryField control={control} />
      <AmountFields
        control={control}
        name="amount"
        currencyName="currency"
        label={t('moderation.donations.amount')}
      />
      <FormSelectField
        control={control}
        name="period"
        label={t('moderation.donations.period')}
        options={getPeriodOptions(formState.defaultValues.period)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('moderation.donations.note')}
        placeholder={t('common.optional')}
        hint={t('moderation.donations.publicHint')}
        characterLimit={DONATION_LIMITS.noteMax}
        multiline
      />
      <DiscardChangesGuard hasChanges={formState.isDirty && !isFinished} />
      {isDeleting && !isFinished && (
        <ConfirmSheet
          title={t('moderation.donations.deleteTitle')}
          message={t('moderation.donations.deleteMessage', { name: donation.projectName })}
          confirmLabel={t('moderation.donations.confirmDelete')}
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error}
          onConfirm={() => deleteMutation.mutate(donationId)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
