import { getDistanceKm, getEnclosingBounds } from '../../functions/domain/geo.js';
import { normalizeText } from '../../functions/domain/text.js';
import { createSearchIndex, isWholeNameMatch } from './searchIndex.js';

const MAX_RESULT_COUNT = 10;
/** Places with one town name are in different towns when they are farther apart than this. */
const MAX_TOWN_DIAMETER_KM = 80;

/** Returns one search record for each town name of each country, ignoring accents and case. */
function createTownRecords(placeSummaries) {
  const recordsByKey = new Map();
  const normalizedTowns = new Map();

  placeSummaries.forEach((place) => {
    const { town, countryCode } = place;
    if (!town) return;
    if (!normalizedTowns.has(town)) normalizedTowns.set(town, normalizeText(town));
    const key = countryCode + normalizedTowns.get(town);
    if (!recordsByKey.has(key))
      recordsByKey.set(key, { name: town, town: '', countryCode, places: [] });
    recordsByKey.get(key).places.push(place);
  });
  return Array.from(recordsByKey.values());
}

function splitByDistance(places) {
  const clusters = [];
  places.forEach((place) => {
    const nearCluster = clusters.find(
      (cluster) => getDistanceKm(cluster[0], place) <= MAX_TOWN_DIAMETER_KM,
    );
    if (nearCluster) nearCluster.push(place);
    else clusters.push([place]);
  });
  return clusters;
}

function getTowns(match) {
  const { name, countryCode, places } = match.entry.record;
  return splitByDistance(places).map((townPlaces) => ({
    town: name,
    countryCode,
    placeCount: townPlaces.length,
    bounds: getEnclosingBounds(townPlaces),
    isExactMatch: isWholeNameMatch(match) && !match.hasTypo,
  }));
}

/** Returns the towns of equally good `matches`, the one with most places first. */
function getLargestTowns(matches) {
  return matches
    .filter((match) => match.nameLength > 0 && (!match.hasInfix || isWholeNameMatch(match)))
    .sort((first, second) => second.entry.record.places.length - first.entry.record.places.length)
    .slice(0, MAX_RESULT_COUNT)
    .flatMap(getTowns)
    .sort((first, second) => second.placeCount - first.placeCount);
}

/**
 * Returns `searchTowns(queryText)`, which returns up to 10 of
 * `{ town, countryCode, placeCount, bounds, isExactMatch }`, best first. The query names a town and,
 * optionally, its country. `isExactMatch` is true when it spells out the whole town name.
 */
export function createTownSearch(placeSummaries) {
  const findMatchGroups = createSearchIndex(createTownRecords(placeSummaries));

  return function searchTowns(queryText) {
    return findMatchGroups(queryText).flatMap(getLargestTowns).slice(0, MAX_RESULT_COUNT);
  };
}
