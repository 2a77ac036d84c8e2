import { zodResolver } from '@hookform/resolvers/zod';
import { decisionReasonSchema, MODERATION_LIMITS } from '@wendwell/functions/domain/moderation';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import Chip from '../../common/components/Chip';
import ChipRow from '../../common/components/ChipRow';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import FormTextField from '../../common/forms/FormTextField';
import { spacing } from '../../common/theme/theme';

const reasonFormSchema = z.object({ reason: decisionReasonSchema });

/**
 * Asks for the required reason of a decision, and calls `onConfirm(reason)`. Keep it mounted and
 * toggle `isOpen`, so that closing it loses no text. A tap on one of `suggestions` adds that text.
 */
export default function ReasonSheet({
  isOpen,
  initialReason = '',
  suggestions = [],
  onConfirm,
  ...sheetProps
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
  return (
    <ConfirmSheet onConfirm={handleSubmit(({ reason }) => onConfirm(reason))} {...sheetProps}>
      <FormTextField
        control={control}
        name="reason"
        label={t('voting.reason')}
        characterLimit={MODERATION_LIMITS.reasonMax}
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
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.lg },
});
