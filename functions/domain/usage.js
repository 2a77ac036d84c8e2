export const USAGE_EVENTS = [
  'appOpened',
  'placeViewed',
  'searchUsed',
  'favouriteAdded',
  'placeSubmitted',
  'placeShared',
  'bookingRequested',
  'voteCast',
  'areaSaved',
];
