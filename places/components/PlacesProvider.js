import { useMemo } from 'react';
import { useUserId } from '../../auth/hooks/useSession';
import { useAutoSync } from '../../common/connectivity/useAutoSync';
import { useDependencies } from '../../common/dependencies';
import { FavouritesContext } from '../hooks/useFavourites';
import { PlaceIndexContext } from '../hooks/usePlaceIndex';
import { createFavouriteStore } from '../services/favouriteStore';
import { createPlaceIndexStore } from '../services/placeIndexStore';

/** Provides the place index and the current account's favourites, and keeps both in sync. */
export default function PlacesProvider({ children }) {
  const dependencies = useDependencies();
  const userId = useUserId();
  const indexStore = useMemo(() => createPlaceIndexStore(dependencies), [dependencies]);
  const favouriteStore = useMemo(
    () => createFavouriteStore(dependencies, userId),
    [dependencies, userId],
  );
  useAutoSync(indexStore);
  useAutoSync(favouriteStore);

  return (
    <PlaceIndexContext value={indexStore}>
      <FavouritesContext value={favouriteStore}>{children}</FavouritesContext>
    </PlaceIndexContext>
  );
}
