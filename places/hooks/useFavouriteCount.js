import { useState } from 'react';
import { useIsFavourite } from './useFavourites';

/** Returns `place.favouriteCount`, adjusted for the user's own change since it was loaded. */
export function useFavouriteCount({ id, favouriteCount = 0 }) {
  const ownCount = Number(useIsFavourite(id));
  const [baseline, setBaseline] = useState({ favouriteCount, ownCount });
  if (baseline.favouriteCount !== favouriteCount) setBaseline({ favouriteCount, ownCount });

  return Math.max(ownCount, favouriteCount - baseline.ownCount + ownCount);
}
