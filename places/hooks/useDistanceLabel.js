import { getDistanceKm } from '@wendwell/functions/domain/geo';
import { useLocales } from 'expo-localization';
import { formatDistance } from '../../common/translations/formatters';

/** Returns the distance from `userPosition` to `place` in the device's units, or null. */
export function useDistanceLabel(userPosition, place) {
  const [{ measurementSystem }] = useLocales();
  return userPosition
    ? formatDistance(getDistanceKm(userPosition, place), measurementSystem)
    : null;
}
