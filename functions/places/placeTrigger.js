import { difference } from 'es-toolkit';
import { declinePlaceRequests } from '../bookings/maintenance.js';
import { fanOutActivity, retractActivity } from '../feed/fanOut.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { deleteUnreferencedPhotos } from '../photos/photoCleanup.js';
import { processMatches, readPages } from '../runtime/queries.js';
import { enqueueForReview } from '../voting/reviewQueue.js';
import { deletePlaceDependents } from './placeDeletion.js';

function notifySubmitter(context, place, kind, subjectId = place.id) {
  const userIds = place.submittedBy ? [place.submittedBy] : [];
  return notifyUsers(context, userIds, {
    kind,
    subjectId,
    placeId: place.id,
    placeName: place.name,
  });
}

async function notifyFollowers(context, placeId) {
  const { firestore } = context;
  // The event may be late, so the place is read again before followers are notified.
  const place = await firestore.doc(`places/${placeId}`).get();
  if (place.get('status') !== 'published' || !place.get('submittedBy')) return;

  const submitter = await firestore.doc(`users/${place.get('submittedBy')}`).get();
  const notification = {
    kind: 'followeePublished',
    subjectId: placeId,
    placeId,
    placeName: place.get('name'),
    actorId: submitter.id,
    actorName: submitter.get('displayName'),
  };
  const follows = firestore.collection('follows').where('followeeId', '==', submitter.id);
  for await (const page of readPages(follows)) {
    const followerIds = page.map((follow) => follow.get('followerId'));
    await notifyUsers(context, followerIds, notification);
  }
}

/** Applies `syncActivity` to the place's publication and to each of its favourites. */
async function syncPlaceActivities(context, { id: placeId, submittedBy }, syncActivity) {
  if (submittedBy)
    await syncActivity(context, { type: 'new_place', actorId: submittedBy, placeId });
  const favourites = context.firestore.collection('favourites').where('placeId', '==', placeId);
  await processMatches(favourites, (favourite) =>
    syncActivity(context, { type: 'new_favourite', actorId: favourite.get('userId'), placeId }),
  );
}

async function handleStatusChange(context, place, previousStatus) {
  if (place.status === 'rejected') {
    await notifySubmitter(context, place, 'placeRejected');
  } else if (place.status === 'unpublished') {
    // A place can be unpublished more than once, and each time is a new notification.
    const subjectId = `${place.id}-${place.updatedAt.toMillis()}`;
    await notifySubmitter(context, place, 'placeUnpublished', subjectId);
    await syncPlaceActivities(context, place, retractActivity);
    await declinePlaceRequests(context, place.id);
  } else if (previousStatus === 'pending') {
    await notifySubmitter(context, place, 'placePublished');
    await syncPlaceActivities(context, place, fanOutActivity);
    await notifyFollowers(context, place.id);
  } else {
    await syncPlaceActivities(context, place, fanOutActivity);
  }
}

/** Does nothing for a place that is created as published, so an import notifies nobody. */
export async function handlePlaceWritten(context, { id, before, after }) {
  if (!after) {
    await deletePlaceDependents(context, { id, ...before });
  } else if (!before) {
    if (after.status === 'pending') await enqueueForReview(context.firestore, { id, ...after });
  } else if (before.status !== after.status) {
    await handleStatusChange(context, { id, ...after }, before.status);
  } else {
    await deleteUnreferencedPhotos(
      context.firestore,
      difference(before.photoUrls, after.photoUrls),
    );
  }
}
