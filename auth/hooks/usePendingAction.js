import { useContext, useEffect } from 'react';
import { useOwnProfile } from './useOwnProfile';
import { SessionContext, useUserId } from './useSession';

/** Runs the pending action after sign-in, once the profile that it may depend on has loaded. */
export function useRunPendingAction() {
  const sessionStore = useContext(SessionContext);
  const userId = useUserId();
  const { isPending } = useOwnProfile();

  useEffect(() => {
    if (!userId || isPending) return;
    const { pendingAction } = sessionStore.getState();
    sessionStore.setState({ pendingAction: null });
    pendingAction?.();
  }, [isPending, sessionStore, userId]);
}

/** Drops the pending action when the calling screen closes while the user is still a guest. */
export function useDropPendingActionOnClose() {
  const sessionStore = useContext(SessionContext);

  useEffect(
    () => () => {
      if (!sessionStore.getState().user) sessionStore.setState({ pendingAction: null });
    },
    [sessionStore],
  );
}
