/** What users turn on and off. Each topic is also the id of an Android notification channel. */
export const NOTIFICATION_TOPICS = ['following', 'submissions', 'bookings'];

export const TOPICS_BY_NOTIFICATION_KIND = {
  followeePublished: 'following',
  placePublished: 'submissions',
  placeRejected: 'submissions',
  placeUnpublished: 'submissions',
  bookingRequested: 'bookings',
  bookingConfirmed: 'bookings',
  bookingDeclined: 'bookings',
  bookingCancelled: 'bookings',
  paymentRefunded: 'bookings',
};
