export const moderationKeys = {
  all: ['moderation'],
  counts: ['moderation', 'counts'],
  list: (listName) => ['moderation', 'list', listName],
  placePart: (placeId, partName) => ['moderation', 'place', placeId, partName],
};
