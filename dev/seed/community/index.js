import { seedDonations } from './seedDonations.js';
import { seedReports, seedSubmissions } from './seedReviews.js';
import {
  seedFavourites,
  seedFollows,
  seedNotifications,
  seedVisitConfirmations,
} from './seedSocial.js';

/** Adds the members' activity, once per database. Needs the members and the featured places. */
export async function seedCommunity(context) {
  const markerRef = context.firestore.doc('devSeeds/community');
  if ((await markerRef.get()).exists) return;

  // Following backfills the feed, so favourites go first.
  await seedFavourites(context);
  await Promise.all([
    seedFollows(context),
    seedVisitConfirmations(context),
    seedNotifications(context),
    seedSubmissions(context),
    seedReports(context),
    seedDonations(context),
  ]);
  await markerRef.set({ seededAt: new Date() });
}
