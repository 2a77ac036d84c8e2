import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import IconButton from '../../common/components/IconButton';
import QueryList from '../../common/components/QueryList';
import Screen from '../../common/components/Screen';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import PushPermissionBanner from '../../common/push/PushPermissionBanner';
import NotificationRow from '../components/NotificationRow';
import { useNotifications } from '../hooks/useNotifications';
import { useSettings, useSettingsMutation } from '../hooks/useSettings';
import { markNotificationsRead } from '../services/settingsService';

/** Marks `notifications` as read, and returns the time up to which they were read before this visit. */
function useMarkRead(notifications) {
  const readAt = useSettings().data?.notificationsReadAt;
  const [previousReadAt, setPreviousReadAt] = useState(readAt);
  const { mutate: markRead } = useSettingsMutation(markNotificationsRead);
  const isOnline = useIsOnline();
  const newestTime = notifications?.[0]?.createdAt;

  if (previousReadAt === undefined && readAt !== undefined) setPreviousReadAt(readAt);

  useEffect(() => {
    if (isOnline && newestTime > readAt) markRead(newestTime);
  }, [isOnline, markRead, newestTime, readAt]);

  return previousReadAt ?? Infinity;
}

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const previousReadAt = useMarkRead(notificationsQuery.data);

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('notifications.settingsLabel')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen title={t('notifications.title')} headerRight={settingsButton} isScrollable={false}>
      <QueryList
        query={notificationsQuery}
        header={<PushPermissionBanner message={t('notifications.prompt.message')} />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isUnread={item.createdAt > previousReadAt} />
        )}
        errorTitle={t('notifications.loadFailed')}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('people.find')}
            actionIcon="search"
            onAction={() => navigation.navigate('FindPeople')}
          />
        }
      />
    </Screen>
  );
}
