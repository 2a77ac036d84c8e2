import { useUserId } from '../../auth/hooks/useSession';

/** False for a guest, although an imported place's `submittedBy` is null too. */
export function useIsOwnPlace(place) {
  const userId = useUserId();
  return userId !== null && place.submittedBy === userId;
}
