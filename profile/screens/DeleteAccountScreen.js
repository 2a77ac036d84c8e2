import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PasswordField from '../../auth/components/PasswordField';
import { useSession } from '../../auth/hooks/useSession';
import { passwordSchema } from '../../auth/services/authSchemas';
import { useUpcomingBookings } from '../../bookings/hooks/useBookings';
import AppText from '../../common/components/AppText';
import ArticleSection from '../../common/components/ArticleSection';
import Banner from '../../common/components/Banner';
import Button from '../../common/components/Button';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import Screen from '../../common/components/Screen';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const hasPassword = useSession((session) => session.user?.hasPassword);
  const confirmedBookings = useUpcomingBookings().filter(({ status }) => status === 'confirmed');
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, getValues, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: '' },
  });
  const askForConfirmation = () => setIsConfirming(true);
  const handleDelete = hasPassword ? handleSubmit(askForConfirmation) : askForConfirmation;

  function closeConfirmation() {
    deletion.reset();
    setIsConfirming(false);
  }

  function handleError({ reason }) {
    if (reason !== 'credentialsInvalid' || !hasPassword) return;
    closeConfirmation();
    setError('password', { message: 'passwordWrong' });
  }

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={<Button label={t('deleteAccount.submit')} variant="danger" onPress={handleDelete} />}
    >
      {confirmedBookings.length > 0 && (
        <Banner
          icon="calendar"
          tone="warning"
          title={t('deleteAccount.bookingsTitle', { count: confirmedBookings.length })}
          message={t('deleteAccount.bookingsMessage')}
          actionLabel={t('deleteAccount.viewBookings')}
          onAction={() => navigation.navigate('MyBookings')}
        />
      )}
      <ArticleSection
        icon="trash"
        tone="danger"
        title={t('deleteAccount.removedTitle')}
        text={t('deleteAccount.removedText')}
      />
      <ArticleSection
        icon="location"
        title={t('deleteAccount.retainedTitle')}
        text={t('deleteAccount.retainedText')}
      />
      {hasPassword ? (
        <PasswordField
          control={control}
          hint={t('deleteAccount.passwordHint')}
          onSubmitEditing={handleDelete}
        />
      ) : (
        <AppText color="textSecondary">{t('deleteAccount.googleHint')}</AppText>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage')}
          confirmLabel={t('deleteAccount.confirm')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() =>
            deletion.mutate(hasPassword ? getValues('password') : undefined, {
              onError: handleError,
            })
          }
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
