import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Screen from '../../common/components/Screen';
import FormTextField from '../../common/forms/FormTextField';
import { inviteFormSchema } from '../services/inviteForm';
import InviteHero from './InviteHero';

/** `unknownCode` is a code that the server did not find, shown for correction. */
export default function InviteCodeForm({ unknownCode = '', onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { code: unknownCode },
    resolver: zodResolver(inviteFormSchema),
  });
  const handleContinue = handleSubmit(({ code }) => onSubmit(code));

  return (
    <Screen
      title={t('invites.title')}
      footer={<Button label={t('invites.continue')} onPress={handleContinue} />}
    >
      <InviteHero title={t(unknownCode ? 'invites.unknownTitle' : 'invites.formTitle')}>
        <AppText color="textSecondary" align="center">
          {t('invites.formMessage')}
        </AppText>
      </InviteHero>
      <FormTextField
        control={control}
        name="code"
        label={t('invites.codeLabel')}
        hint={t('invites.codeHint')}
        error={unknownCode && !formState.isDirty ? t('errors.inviteNotFound') : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={handleContinue}
      />
    </Screen>
  );
}
