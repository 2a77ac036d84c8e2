import { zodResolver } from '@hookform/resolvers/zod';
import { REPORT_LIMITS, REPORT_REASONS, reportSchema } from '@wendwell/functions/domain/report';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import OptionRow from '../../common/components/OptionRow';
import Screen from '../../common/components/Screen';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { OFFLINE_ERROR } from '../../common/firebase/errors';
import DiscardChangesGuard from '../../common/forms/DiscardChangesGuard';
import Field from '../../common/forms/Field';
import FormTextField from '../../common/forms/FormTextField';
import { useFormField } from '../../common/forms/useFormField';
import { useScrollOnFocus } from '../../common/forms/useScrollOnFocus';
import { formatTownAndCountry } from '../services/placeFormatters';
import { REPORT_REASON_ICONS } from '../services/reportReasonIcons';
import PlaceCover from './PlaceCover';

export default function ReportForm({ place, sendMutation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: null, comment: '' },
  });
  const footer = (
    <>
      <ErrorBanner error={isOnline ? sendMutation.error : OFFLINE_ERROR} />
      <Button
        label={t('reports.send')}
        disabled={!isOnline}
        isLoading={sendMutation.isPending}
        onPress={handleSubmit((fields) => sendMutation.mutate(fields))}
      />
    </>
  );

  return (
    <Screen title={t('reports.title')} headerVariant="close" footer={footer}>
      {place && (
        <ListGroup>
          <ListRow
            leading={<PlaceCover place={place} size={44} />}
            title={place.name}
            subtitle={formatTownAndCountry(place)}
          />
        </ListGroup>
      )}
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="comment"
        label={t('reports.comment')}
        placeholder={t('reports.commentPlaceholder')}
        hint={t('reports.privacy')}
        characterLimit={REPORT_LIMITS.commentMax}
        multiline
      />
      <DiscardChangesGuard hasChanges={Boolean(formState.dirtyFields.comment)} />
    </Screen>
  );
}

function ReasonField({ control }) {
  const { t } = useTranslation();
  const { value, onChange, setFocusTarget, error } = useFormField(control, 'reason');
  const fieldRef = useScrollOnFocus(setFocusTarget);

  return (
    <Field ref={fieldRef} label={t('reports.question')} error={error}>
      <ListGroup role="radiogroup" aria-label={t('reports.question')}>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            icon={REPORT_REASON_ICONS[reason]}
            tone={reason === value ? 'accent' : 'neutral'}
            title={t(`reports.reasons.${reason}`)}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
