import { useEffect } from 'react';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { isRefusal } from '../../common/firebase/errors';
import { useStoredValue } from '../../common/storage/useStoredValue';
import { useAcceptInvite } from './useInvites';

/** Returns `[code, setCode]` for the invite that a guest opened. It survives sign-up and a restart. */
export function usePendingInviteCode() {
  return useStoredValue('pendingInviteCode');
}

/** Accepts the pending invite after sign-in. A refused one, as for an older account, is dropped. */
export function useAcceptPendingInvite() {
  const [code, setCode] = usePendingInviteCode();
  const profileId = useOwnProfile().data?.id;
  const isOnline = useIsOnline();
  const { mutate: acceptInvite } = useAcceptInvite();

  useEffect(() => {
    if (!code || !profileId || !isOnline) return;
    acceptInvite(code, {
      onSettled: (_inviter, error) => {
        if (!error || isRefusal(error)) setCode(null);
      },
    });
  }, [acceptInvite, code, isOnline, profileId, setCode]);
}
