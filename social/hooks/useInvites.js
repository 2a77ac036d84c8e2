import { useMutation, useQuery } from '@tanstack/react-query';
import { isNewAccount } from '@wendwell/functions/domain/invite';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import { useUserId } from '../../auth/hooks/useSession';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { playSuccessHaptic } from '../../common/services/haptics';
import {
  acceptInvite,
  getInviteAcceptance,
  getInviteUrl,
  getInviter,
  getOrCreateInviteCode,
} from '../services/inviteService';
import { socialKeys } from '../services/socialKeys';
import { useRefreshSocialData, useSetFollow } from './useFollows';
import { useSettings, useSettingsMutation } from './useSettings';

export const ACCEPT_INVITE_KEY = ['acceptInvite'];

/** `mutate()` opens the share sheet with the user's link. Once the code exists, it works offline. */
export function useShareInvite() {
  const { t } = useTranslation();
  const { config, share } = useDependencies();
  const { data: settings } = useSettings();
  const { mutateAsync: loadInviteCode } = useSettingsMutation(getOrCreateInviteCode);

  return useMutation({
    mutationFn: async () => {
      const code = settings?.inviteCode ?? (await loadInviteCode());
      const url = getInviteUrl(config.webBaseUrl, code);
      await share.shareLink({ message: t('invites.shareMessage', { code }), url });
    },
    onError: useToastOnError(),
  });
}

/** The profile of the user who owns `code`. `data` is null for an unknown code. */
export function useInviter(code) {
  const { firebaseClient } = useDependencies();
  return useQuery({
    queryKey: socialKeys.invite(code),
    queryFn: () => getInviter(firebaseClient, code),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Returns whether the signed-in user may still accept an invite, or undefined while it is unknown. */
export function useCanAcceptInvite() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  const { data: profile } = useOwnProfile();

  const { data: canAccept } = useQuery({
    queryKey: socialKeys.inviteAcceptance(userId),
    queryFn: async () =>
      isNewAccount(profile.createdAt, Date.now()) &&
      (await getInviteAcceptance(firebaseClient, userId)) === null,
    enabled: Boolean(profile),
  });
  return canAccept;
}

/** `mutate(code)` accepts the invite, which follows the inviter, and offers Undo. */
export function useAcceptInvite() {
  const { t } = useTranslation();
  const { firebaseClient } = useDependencies();
  const showToast = useShowToast();
  const refreshSocialData = useRefreshSocialData();
  const { mutate: setFollow } = useSetFollow();

  return useMutation({
    mutationKey: ACCEPT_INVITE_KEY,
    mutationFn: (code) => acceptInvite(firebaseClient, code),
    onSuccess: async (inviter) => {
      await refreshSocialData();
      playSuccessHaptic();
      showToast({
        icon: 'person-add',
        message: t('invites.nowFollowing', { name: inviter.displayName }),
        actionLabel: t('common.undo'),
        onAction: () => setFollow({ followeeId: inviter.id, isFollowing: false }),
      });
    },
  });
}
