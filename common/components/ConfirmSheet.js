import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import ModalSheet from './ModalSheet';

/** Asks before an action that cannot be undone, and shows its progress and `error`. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <ModalSheet title={title} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
    </ModalSheet>
  );
}
