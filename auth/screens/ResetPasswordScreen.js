import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import ErrorBanner from '../../common/components/ErrorBanner';
import Screen from '../../common/components/Screen';
import { useDependencies } from '../../common/dependencies';
import EmailField from '../components/EmailField';
import { emailSchema } from '../services/authSchemas';
import { requestPasswordReset } from '../services/authService';

export default function ResetPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { firebaseClient } = useDependencies();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const resetRequest = useMutation({
    mutationFn: (email) =>
      requestPasswordReset(firebaseClient, { email, language: i18n.resolvedLanguage }),
  });
  const handleSend = handleSubmit(({ email }) => resetRequest.mutate(email));

  if (resetRequest.isSuccess) {
    return (
      <Screen title={t('auth.resetTitle')}>
        <EmptyState
          icon="mail-unread-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSentMessage', { email: resetRequest.variables })}
          actionLabel={t('auth.backToSignIn')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.resetTitle')}
      footer={
        <Button
          label={t('auth.sendResetLink')}
          isLoading={resetRequest.isPending}
          onPress={handleSend}
        />
      }
    >
      <AppText color="textSecondary">{t('auth.resetIntro')}</AppText>
      <EmailField control={control} autoFocus enterKeyHint="send" onSubmitEditing={handleSend} />
      <ErrorBanner error={resetRequest.error} />
    </Screen>
  );
}
