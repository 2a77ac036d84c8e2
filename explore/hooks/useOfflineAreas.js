import { useShallow } from 'zustand/react/shallow';
import { useUserId } from '../../auth/hooks/useSession';
import { createStoreContext } from '../../common/createStoreContext';

/** Selects from the state of createOfflineAreaStore. */
export const [OfflineAreasContext, useOfflineAreas] = createStoreContext();

/** Returns the areas of the current account, and those that were saved as a guest. */
export function useVisibleOfflineAreas() {
  const userId = useUserId();
  return useOfflineAreas(
    useShallow(({ areas }) =>
      areas.filter(({ ownerId }) => ownerId === null || ownerId === userId),
    ),
  );
}
