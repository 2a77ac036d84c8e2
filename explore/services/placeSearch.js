import { sortByDistance } from '../../functions/domain/geo.js';
import { normalizeText } from '../../functions/domain/text.js';
import { createSearchIndex } from '../../places/services/searchIndex.js';

/** Returns a predicate for the filters, or null when there are none. */
function createPlaceFilter(category, impactTags) {
  if (!category && impactTags.length === 0) return null;
  return (place) =>
    (!category || place.category === category) &&
    impactTags.every((impactTag) => place.impactTags.includes(impactTag));
}

/** A counting sort: of two equally good matches, the shorter name is closer to the query. */
function sortByNameLength(places) {
  const placesByLength = [];
  places.forEach((place) => {
    placesByLength[place.name.length] ??= [];
    placesByLength[place.name.length].push(place);
  });
  return placesByLength.flat();
}

/**
 * Returns `searchPlaces(queryText, { origin, category, impactTags })`, which returns every matching
 * summary, ordered by match quality and then by distance from `origin`. A place must have all of
 * `impactTags`. An empty query returns the filtered places, or [] when there is no filter.
 */
export function createPlaceSearch(placeSummaries) {
  const findMatchGroups = createSearchIndex(placeSummaries);

  return function searchPlaces(queryText, { origin, category, impactTags } = {}) {
    const placeFilter = createPlaceFilter(category, impactTags ?? []);
    if (placeFilter === null && normalizeText(queryText) === '') return [];

    return findMatchGroups(queryText, placeFilter).flatMap((matches) => {
      const places = matches.map((match) => match.entry.record);
      return origin ? sortByDistance(places, origin) : sortByNameLength(places);
    });
  };
}
