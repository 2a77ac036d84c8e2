import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema, getPairId } from '../domain/documentId.js';
import { createRefusal } from '../runtime/refusals.js';

/** Returns the references of a pair's documents in `collectionId`, in both directions. */
export function getMutualRefs(firestore, collectionId, firstUserId, secondUserId) {
  return [getPairId(firstUserId, secondUserId), getPairId(secondUserId, firstUserId)].map(
    (pairId) => firestore.collection(collectionId).doc(pairId),
  );
}

export const setBlock = {
  access: 'user',
  inputSchema: z.object({ userId: documentIdSchema, isBlocked: z.boolean() }),
  dailyLimit: 200,
  async handler({ firestore, userId: blockerId }, { userId: blockedId, isBlocked }) {
    if (blockerId === blockedId) {
      throw createRefusal('invalid-argument', 'ownAccount', 'userId is the caller.');
    }
    const blockRef = firestore.doc(`blocks/${getPairId(blockerId, blockedId)}`);
    if (!isBlocked) {
      await blockRef.delete();
      return;
    }
    await firestore.runTransaction(async (transaction) => {
      const blockedUser = await transaction.get(firestore.doc(`users/${blockedId}`));
      if (!blockedUser.exists) {
        throw createRefusal('not-found', 'userNotFound', `User ${blockedId} does not exist.`);
      }
      transaction.set(blockRef, { blockerId, blockedId, createdAt: FieldValue.serverTimestamp() });
      for (const followRef of getMutualRefs(firestore, 'follows', blockerId, blockedId)) {
        transaction.delete(followRef);
      }
    });
  },
};
