import { StackActions, useNavigation } from '@react-navigation/native';
import { useUserId } from '../../auth/hooks/useSession';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';
import { useDependencies } from '../../common/dependencies';
import { useCachedPagedQuery } from '../../common/hooks/useCachedPagedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { getNotificationPage, getNotificationRoute } from '../services/notificationService';
import { socialKeys } from '../services/socialKeys';
import { useSettings } from './useSettings';

const MAX_BADGE_COUNT = 9;

export function useNotifications() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  return useCachedPagedQuery({
    queryKey: socialKeys.notifications(userId),
    storageKey: getAccountKey(userId, 'notifications'),
    getPage: (cursor) => getNotificationPage(firebaseClient, userId, cursor),
    enabled: userId !== null,
  });
}

/** Returns the number of unread notifications as "3" or "9+", or undefined when there are none. */
export function useUnreadBadge() {
  const { data: notifications } = useNotifications();
  const { data: settings } = useSettings();
  if (!notifications || !settings) return undefined;

  const unreadCount = notifications.filter(
    ({ createdAt }) => createdAt > settings.notificationsReadAt,
  ).length;
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

/** Returns a handler that opens the subject of a notification. */
export function useOpenNotification() {
  const navigation = useNavigation();
  return useSignedInAction((notification) => {
    const { name, params } = getNotificationRoute(notification);
    navigation.dispatch(StackActions.push(name, params));
  });
}
