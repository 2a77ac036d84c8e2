import { addDays } from 'date-fns/addDays';
import { releaseUserBookings } from '../bookings/maintenance.js';
import { releaseUserPhotos } from '../photos/photoCleanup.js';
import { releaseUserPlaces } from '../places/placeDeletion.js';
import { anonymizeUserReports } from '../reports/reportArchive.js';
import { deleteMatches, updateMatches } from '../runtime/queries.js';
import { deleteUserConfirmations } from '../visits/visitConfirmations.js';
import { deleteUserVotes } from '../voting/votes.js';
import { getTombstoneRef } from './tombstones.js';

const COLLECTIONS_KEYED_BY_USER = ['users', 'userSettings', 'inviteAcceptances'];

/** `[collection, field]`: documents whose field is the user's id are deleted. */
const DELETED_REFERENCES = [
  ['deviceTokens', 'userId'],
  ['favourites', 'userId'],
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['invites', 'inviterId'],
  ['feed', 'ownerId'],
  ['feed', 'actorId'],
  ['notifications', 'userId'],
  ['notifications', 'actorId'],
  ['dailyQuotas', 'userId'],
];

/** `[collection, field]`: documents whose field is the user's id stay, with the field null. */
const CLEARED_REFERENCES = [
  ['inviteAcceptances', 'inviterId'],
  ['reports', 'resolvedBy'],
  ['auditLog', 'moderatorId'],
  ['auditLog', 'subjectId'],
];

/** Removes a deleted account's data. Each step is idempotent, so a failed run can be repeated. */
export async function handleAccountDeleted(context, { uid: userId }) {
  const { firestore } = context;
  await getTombstoneRef(firestore, userId).set({ expiresAt: addDays(new Date(), 1) });

  // Places go before the profile, because a status change updates the submitter's profile.
  await releaseUserPlaces(context, userId);
  await deleteUserVotes(context, userId);
  await deleteUserConfirmations(context, userId);
  await anonymizeUserReports(context, userId);

  for (const collectionId of COLLECTIONS_KEYED_BY_USER) {
    await firestore.collection(collectionId).doc(userId).delete();
  }
  for (const [collectionId, fieldName] of DELETED_REFERENCES) {
    await deleteMatches(firestore.collection(collectionId).where(fieldName, '==', userId));
  }
  for (const [collectionId, fieldName] of CLEARED_REFERENCES) {
    const references = firestore.collection(collectionId).where(fieldName, '==', userId);
    await updateMatches(references, { [fieldName]: null });
  }
  await releaseUserPhotos(context, userId);
  // Last, so that an outage of the payment service delays nothing else.
  await releaseUserBookings(context, userId);
}
