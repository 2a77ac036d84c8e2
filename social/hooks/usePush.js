import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import { sendAsUser } from '../../auth/services/sessionService';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { usePushPermission } from '../../common/push/usePushPermission';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { useOpenNotification } from './useNotifications';

const REGISTRATION_KEY = 'pushRegistration';

/**
 * Registers this device for the signed-in account, and unregisters it after sign-out. As a query, a
 * failed attempt is repeated on reconnect and on foreground.
 */
export function usePushRegistration() {
  const { firebaseClient, pushGateway } = useDependencies();
  const language = useTranslation().i18n.resolvedLanguage;
  const userId = useUserId();
  const permission = usePushPermission();

  useQuery({
    queryKey: [REGISTRATION_KEY, userId, permission, language],
    queryFn: async () => {
      if (userId && permission === 'granted') {
        await sendAsUser(firebaseClient, userId, () => pushGateway.register(userId, { language }));
      } else {
        await pushGateway.unregister();
      }
      return null;
    },
    enabled: permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Opens the subject of a tapped notification, and shows one that arrives in the foreground. */
export function usePushMessages() {
  const { t } = useTranslation();
  const { pushGateway } = useDependencies();
  const queryClient = useQueryClient();
  const syncIndex = usePlaceIndex((index) => index.sync);
  const showToast = useShowToast();
  const openNotification = useOpenNotification();

  const handleMessage = useEffectEvent(({ body, data, wasTapped }) => {
    syncIndex();
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== REGISTRATION_KEY,
    });
    if (wasTapped) {
      openNotification(data);
    } else if (body) {
      showToast({
        icon: 'notifications',
        message: body,
        actionLabel: t('notifications.view'),
        onAction: () => openNotification(data),
      });
    }
  });

  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
