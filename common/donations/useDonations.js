import { useDependencies } from '../dependencies';
import { useCachedQuery } from '../hooks/useCachedQuery';
import { donationKeys, getDonations } from './donationService';

export function useDonations() {
  const { firebaseClient } = useDependencies();
  return useCachedQuery({
    queryKey: donationKeys.all,
    storageKey: 'donations',
    queryFn: () => getDonations(firebaseClient),
  });
}
