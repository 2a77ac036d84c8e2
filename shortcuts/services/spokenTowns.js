// iOS allows an app 1,000 phrases, and each town makes one phrase in each of three shortcuts.
const MAX_TOWN_COUNT = 300;

/** Returns the towns that Siri recognises inside a phrase: those with the most places. */
export function getSpokenTownNames(summaries) {
  const placeCountsByTown = new Map();
  summaries.forEach(({ town }) => {
    if (town) placeCountsByTown.set(town, (placeCountsByTown.get(town) ?? 0) + 1);
  });
  return [...placeCountsByTown]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_TOWN_COUNT)
    .map(([town]) => town);
}
