import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getPairId } from '../domain/documentId.js';
import { inviteCodeSchema, isNewAccount } from '../domain/invite.js';
import { createRefusal } from '../runtime/refusals.js';
import { getMutualRefs } from './blocks.js';

const inviteInputSchema = z.object({ code: inviteCodeSchema });

/** Returns the id of the user who owns `code`, or null. */
export async function findInviterId(firestore, code) {
  const invite = await firestore.doc(`invites/${code}`).get();
  return invite.get('inviterId') ?? null;
}

async function requireInviterId(firestore, code) {
  const inviterId = await findInviterId(firestore, code);
  if (!inviterId) throw createRefusal('not-found', 'inviteNotFound', `No invite has code=${code}.`);
  return inviterId;
}

function recordAcceptance(firestore, userId, inviterId) {
  const acceptanceRef = firestore.doc(`inviteAcceptances/${userId}`);
  const blockRefs = getMutualRefs(firestore, 'blocks', userId, inviterId);
  return firestore.runTransaction(async (transaction) => {
    const [acceptance, ...blocks] = await transaction.getAll(acceptanceRef, ...blockRefs);
    if (blocks.some((block) => block.exists)) {
      const message = `A block exists between ${userId} and the inviter.`;
      throw createRefusal('permission-denied', 'followBlocked', message);
    }
    // A repeated call succeeds without following again, so that it cannot cancel an Undo.
    if (acceptance.get('inviterId') === inviterId) return;
    if (acceptance.exists) {
      const message = `User ${userId} has accepted another invite.`;
      throw createRefusal('already-exists', 'inviteAlreadyAccepted', message);
    }
    const now = FieldValue.serverTimestamp();
    transaction.create(acceptanceRef, { inviterId, acceptedAt: now });
    transaction.set(firestore.doc(`follows/${getPairId(userId, inviterId)}`), {
      followerId: userId,
      followeeId: inviterId,
      createdAt: now,
    });
  });
}

export const previewInvite = {
  access: 'guest',
  inputSchema: inviteInputSchema,
  async handler({ firestore }, { code }) {
    return { inviterId: await requireInviterId(firestore, code) };
  },
};

export const acceptInvite = {
  access: 'user',
  inputSchema: inviteInputSchema,
  dailyLimit: 20,
  async handler({ auth, firestore, userId }, { code }) {
    const inviterId = await requireInviterId(firestore, code);
    if (inviterId === userId) {
      throw createRefusal('failed-precondition', 'ownInvite', 'code belongs to the caller.');
    }
    const { metadata } = await auth.getUser(userId);
    if (!isNewAccount(Date.parse(metadata.creationTime), Date.now())) {
      const message = `The account was created on ${metadata.creationTime} and is no longer new.`;
      throw createRefusal('failed-precondition', 'inviteNeedsNewAccount', message);
    }
    await recordAcceptance(firestore, userId, inviterId);
    return { inviterId };
  },
};
