import { NOTIFICATION_TOPICS } from '@wendwell/functions/domain/notification';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Banner from '../../common/components/Banner';
import ListGroup from '../../common/components/ListGroup';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import SkeletonRows from '../../common/components/SkeletonRows';
import StaleDataNotice from '../../common/components/StaleDataNotice';
import { useDependencies } from '../../common/dependencies';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import { usePushPermission } from '../../common/push/usePushPermission';
import TopicSwitchRow from '../components/TopicSwitchRow';
import { useSettings } from '../hooks/useSettings';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { pushGateway } = useDependencies();
  const permission = usePushPermission();
  const settingsQuery = useSettings();

  return (
    <Screen title={t('notifications.title')}>
      <StaleDataNotice query={settingsQuery} />
      <PushPermissionBanner message={t('notifications.prompt.message')} />
      {permission === 'denied' && (
        <Banner
          icon="notifications-off"
          tone="warning"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          actionLabel={t('common.settings')}
          onAction={() => pushGateway.openSettings()}
        />
      )}
      <QueryContent query={settingsQuery} skeleton={<SkeletonRows rowCount={3} imageSize={40} />}>
        {({ disabledNotificationTopics }) => (
          <>
            <ListGroup>
              {NOTIFICATION_TOPICS.map((topic) => (
                <TopicSwitchRow
                  key={topic}
                  topic={topic}
                  isEnabled={!disabledNotificationTopics.includes(topic)}
                />
              ))}
            </ListGroup>
            <AppText variant="secondary">{t('notifications.settingsNote')}</AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
