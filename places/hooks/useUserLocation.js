import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../common/dependencies';
import { withTimeout } from '../../common/firebase/withTimeout';

const USER_LOCATION_KEY = ['userLocation'];
const POSITION_STALE_TIME_MS = 60_000;

async function readLocation(location, permission, options) {
  const position =
    permission === 'granted' ? await withTimeout(location.getPosition(options)) : null;
  return { permission, position };
}

/**
 * Returns `{ permission, position }` without ever prompting. `permission` is undefined until it has
 * been read, and `position` is null while it is unknown.
 */
export function useUserLocation() {
  const { location } = useDependencies();
  const { data } = useQuery({
    queryKey: USER_LOCATION_KEY,
    queryFn: async () => readLocation(location, await location.getPermission()),
    // Without a position it is read again on each foreground, as after a visit to Settings.
    staleTime: (query) => (query.state.data?.position ? POSITION_STALE_TIME_MS : 0),
  });
  return { permission: data?.permission, position: data?.position ?? null };
}

/** A mutation that asks for the permission if needed, and resolves to `{ permission, position }`. */
export function useLocateUser() {
  const { location } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () =>
      readLocation(location, await location.requestPermission(), { canPrompt: true }),
    onSuccess: async (userLocation) => {
      await queryClient.cancelQueries({ queryKey: USER_LOCATION_KEY });
      queryClient.setQueryData(USER_LOCATION_KEY, userLocation);
    },
  });
}
