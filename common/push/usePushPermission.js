import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { NOTIFICATION_TOPICS } from '@wendwell/functions/domain/notification';
import { useDependencies } from '../dependencies';
import { useToastOnError } from '../hooks/useToastOnError';
import { i18n } from '../translations/i18n';

const PUSH_PERMISSION_KEY = ['pushPermission'];

function getChannelNames() {
  return Object.fromEntries(
    NOTIFICATION_TOPICS.map((topic) => [topic, i18n.t(`notifications.topics.${topic}.title`)]),
  );
}

/** Returns `granted`, `undetermined` or `denied` without prompting, or undefined while reading it. */
export function usePushPermission() {
  const { pushGateway } = useDependencies();
  const { data: permission } = useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: async () => {
      await pushGateway.createChannels(getChannelNames());
      return pushGateway.getPermission();
    },
    // It is read again on each foreground, as after a visit to Settings.
    staleTime: 0,
  });
  return permission;
}

export function useRequestPushPermission() {
  const { pushGateway } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PUSH_PERMISSION_KEY, permission),
    onError: useToastOnError(),
  });
}
