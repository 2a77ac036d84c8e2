import { createStoreContext } from '../../common/createStoreContext';

/**
 * State: `user` (`{ id, email, hasPassword }`, or null for a guest), and `pendingAction`, which
 * continues what a guest tapped once they have signed in.
 */
export const [SessionContext, useSession] = createStoreContext();

/** Returns the signed-in user's id, or null for a guest. */
export function useUserId() {
  return useSession((session) => session.user?.id ?? null);
}
