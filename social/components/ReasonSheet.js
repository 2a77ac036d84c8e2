import { zodResolver } from '@hookform/resolvers/zod';
import { decisionReasonSchema, MODERATION_LIMITS } from '@wendwell/functions/domain/moderation';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import Button from '../../common/components/Button';
import Chip from '../../common/components/Chip';
import ChipRow from '../../common/components/ChipRow';
import ErrorBanner from '../../common/components/ErrorBanner';
import ModalSheet from '../../common/components/ModalSheet';
import FormTextField from '../../common/forms/FormTextField';
import { spacing } from '../../common/theme/theme';

const reasonFormSchema = z.object({ reason: decisionReasonSchema });

/**
 * Asks for the required reason of a decision, and calls `onConfirm(reason)`. Keep it mounted and
 * toggle `isOpen`, so that closing it loses no text. A tap on one of `suggestions` adds that text.
 */
export default function ReasonSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isLoading,
  error,
  initialReason = '',
  suggestions = [],
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: initialReason },
  });

  function handleSuggestionPress(suggestion) {
    const reason = getValues('reason');
    if (reason.includes(suggestion)) return;
    setValue('reason', `${reason.trim()} ${suggestion}.`.trim(), { shouldValidate: true });
  }

  if (!isOpen) return null;
  // One button only, so that the field stays visible above the keyboard on a small phone.
  const footer = (
    <Button
      label={confirmLabel}
      variant="danger"
      isLoading={isLoading}
      onPress={handleSubmit(({ reason }) => onConfirm(reason))}
    />
  );
  return (
    <ModalSheet title={title} footer={footer} onClose={onClose}>
      <ErrorBanner error={error} />
      <FormTextField
        control={control}
        name="reason"
        label={t('voting.reason')}
        characterLimit={MODERATION_LIMITS.reasonMax}
        hint={message}
        multiline
      />
      {suggestions.length > 0 && (
        <ChipRow style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="add"
              label={suggestion}
              onPress={() => handleSuggestionPress(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.lg },
});
