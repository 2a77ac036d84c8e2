import { intersection } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema, getPairId } from '../domain/documentId.js';
import { IMPACT_TAGS } from '../domain/place.js';
import { processMatches } from '../runtime/queries.js';
import { createRefusal } from '../runtime/refusals.js';

/** Updates the place's anonymous summary when one traveller's tags go from `oldTags` to `newTags`. */
function writeSummaryChange(transaction, place, change) {
  const { oldTags, newTags, travellerChange, lastConfirmedAt } = change;
  const summary = place.get('visitSummary');
  const tagCounts = IMPACT_TAGS.map((tag) => [
    tag,
    (summary.countsByTag[tag] ?? 0) + Number(newTags.includes(tag)) - Number(oldTags.includes(tag)),
  ]);
  transaction.update(place.ref, {
    visitSummary: {
      travellerCount: summary.travellerCount + travellerChange,
      lastConfirmedAt,
      countsByTag: Object.fromEntries(tagCounts.filter(([, count]) => count > 0)),
    },
    unconfirmedSince: lastConfirmedAt ?? place.get('publishedAt'),
  });
}

/** Creates or renews the user's confirmation. Tags that the place does not claim are ignored. */
export function saveConfirmation({ firestore, userId }, { placeId, impactTags }, confirmedAt) {
  const confirmationRef = firestore.doc(`visitConfirmations/${getPairId(userId, placeId)}`);
  return firestore.runTransaction(async (transaction) => {
    const placeRef = firestore.doc(`places/${placeId}`);
    const [place, oldConfirmation] = await transaction.getAll(placeRef, confirmationRef);
    if (place.get('status') !== 'published') {
      const message = `Place ${placeId} is not published.`;
      throw createRefusal('failed-precondition', 'placeNotPublished', message);
    }
    if (place.get('submittedBy') === userId) {
      throw createRefusal(
        'permission-denied',
        'ownPlace',
        `The caller submitted place ${placeId}.`,
      );
    }
    const newTags = intersection(place.get('impactTags'), impactTags);
    transaction.set(confirmationRef, { userId, placeId, impactTags: newTags, confirmedAt });
    writeSummaryChange(transaction, place, {
      oldTags: oldConfirmation.get('impactTags') ?? [],
      newTags,
      travellerChange: oldConfirmation.exists ? 0 : 1,
      lastConfirmedAt: confirmedAt,
    });
  });
}

export const confirmVisit = {
  access: 'user',
  inputSchema: z.object({
    placeId: documentIdSchema,
    impactTags: z.array(z.enum(IMPACT_TAGS)).max(IMPACT_TAGS.length),
  }),
  dailyLimit: 100,
  handler: (context, input) => saveConfirmation(context, input, Timestamp.now()),
};

function deleteConfirmation(firestore, confirmationRef, placeId) {
  const latestTwo = firestore
    .collection('visitConfirmations')
    .where('placeId', '==', placeId)
    .orderBy('confirmedAt', 'desc')
    .limit(2);
  return firestore.runTransaction(async (transaction) => {
    const placeRef = firestore.doc(`places/${placeId}`);
    const [place, confirmation] = await transaction.getAll(placeRef, confirmationRef);
    const latest = await transaction.get(latestTwo);
    transaction.delete(confirmationRef);
    if (!place.exists || !confirmation.exists) return;

    const latestRemaining = latest.docs.find(({ id }) => id !== confirmation.id);
    writeSummaryChange(transaction, place, {
      oldTags: confirmation.get('impactTags'),
      newTags: [],
      travellerChange: -1,
      lastConfirmedAt: latestRemaining?.get('confirmedAt') ?? null,
    });
  });
}

export function deleteUserConfirmations({ firestore }, userId) {
  const ownConfirmations = firestore.collection('visitConfirmations').where('userId', '==', userId);
  return processMatches(ownConfirmations, (confirmation) =>
    deleteConfirmation(firestore, confirmation.ref, confirmation.get('placeId')),
  );
}
