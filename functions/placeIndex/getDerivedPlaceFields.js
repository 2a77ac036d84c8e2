import findTimeZone from '@photostructure/tz-lookup';

import { getGeohash } from '../domain/geo.js';

/** Returns the fields that the server recomputes whenever it writes a place's coordinates. */
export function getDerivedPlaceFields({ lat, lng }) {
  return { geohash: getGeohash({ lat, lng }), timeZone: findTimeZone(lat, lng) };
}
