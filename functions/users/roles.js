import { z } from 'zod';
import { moderatorEmailSchema } from '../domain/moderation.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { createRefusal } from '../runtime/refusals.js';

/**
 * Sets `role` ('traveller' or 'moderator') as a claim and on the profile. The claim goes first,
 * because the app refreshes its ID token when it sees the profile change.
 */
export async function setUserRole(context, { userId, role }) {
  const { auth, firestore } = context;
  await auth.setCustomUserClaims(userId, role === 'moderator' ? { role } : null);
  const profileRef = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(profileRef);
    if (profile.get('role') === role) return;
    transaction.update(profileRef, { role });
    writeAuditEntry(context, transaction, {
      action: 'setRole',
      subjectId: userId,
      details: { role },
    });
  });
}

async function findAccount(auth, email) {
  const { users } = await auth.getUsers([{ email: email.toLowerCase() }]);
  if (users.length === 0) {
    throw createRefusal('not-found', 'userNotFound', `No account has the e-mail address ${email}.`);
  }
  return users[0];
}

export const setModeratorRole = {
  access: 'moderator',
  inputSchema: z.object({ email: moderatorEmailSchema, isModerator: z.boolean() }),
  dailyLimit: 100,
  async handler(context, { email, isModerator }) {
    const account = await findAccount(context.auth, email);
    if (account.uid === context.userId) {
      throw createRefusal('failed-precondition', 'ownAccount', 'email belongs to the caller.');
    }
    await setUserRole(context, {
      userId: account.uid,
      role: isModerator ? 'moderator' : 'traveller',
    });
  },
};
