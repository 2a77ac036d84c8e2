import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';

/** Offers notifications while the system can still ask. `message` says what the user will be told. */
export default function PushPermissionBanner({ message, style }) {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermission();

  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications"
      title={t('notifications.prompt.title')}
      message={message}
      actionLabel={t('notifications.prompt.action')}
      onAction={() => requestPermission()}
      style={style}
    />
  );
}
