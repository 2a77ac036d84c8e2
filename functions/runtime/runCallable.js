import { getTombstoneRef } from '../users/tombstones.js';
import { consumeDailyQuota } from './dailyQuota.js';
import { createRefusal } from './refusals.js';

async function checkAccess(firestore, access, caller) {
  if (access === 'guest') return;
  if (!caller) {
    throw createRefusal('unauthenticated', 'signInRequired', 'The request has no ID token.');
  }
  const [tombstone, profile] = await firestore.getAll(
    getTombstoneRef(firestore, caller.uid),
    firestore.doc(`users/${caller.uid}`),
  );
  if (tombstone.exists) {
    throw createRefusal('unauthenticated', 'accountDeleted', `User ${caller.uid} was deleted.`);
  }
  // The claim outlives its revocation by up to an hour, so users.role must agree.
  const isModerator = caller.token.role === 'moderator' && profile.get('role') === 'moderator';
  if (access !== 'user' && !isModerator) {
    throw createRefusal(
      'permission-denied',
      'moderatorRequired',
      `User ${caller.uid} does not have role=moderator.`,
    );
  }
}

function parseInput(inputSchema, data) {
  const result = inputSchema.safeParse(data, { error: () => 'invalidInput' });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  throw createRefusal(
    'invalid-argument',
    issue.message,
    `Invalid ${field || 'input'}: ${issue.code} (${issue.message}).`,
    { field },
  );
}

/**
 * Checks a request's access, input and daily limit, then runs the callable's handler.
 * `callable` is `{ name, access: 'guest' | 'user' | 'moderator', inputSchema, dailyLimit?, handler }`.
 */
export async function runCallable(services, callable, request) {
  await checkAccess(services.firestore, callable.access, request.auth);
  const input = parseInput(callable.inputSchema, request.data);
  const context = { ...services, userId: request.auth?.uid ?? null };
  if (callable.dailyLimit) await consumeDailyQuota(context, callable.name, callable.dailyLimit);
  return callable.handler(context, input);
}
