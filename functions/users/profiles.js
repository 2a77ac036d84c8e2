import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getSearchPrefixes, profileSchema, USER_LIMITS } from '../domain/user.js';
import { deleteUnreferencedPhotos } from '../photos/photoCleanup.js';
import { syncDerivedField } from '../runtime/derivedFields.js';
import { getTombstoneRef } from './tombstones.js';

const DEFAULT_DISPLAY_NAME = 'Traveller';

/** Returns the `users` document of a new account. */
export function buildProfile({ displayName }) {
  return {
    displayName,
    searchPrefixes: getSearchPrefixes(displayName),
    bio: null,
    avatarUrl: null,
    role: 'traveller',
    publishedPlaceCount: 0,
    followerCount: 0,
    followingCount: 0,
    createdAt: Timestamp.now(),
  };
}

/** The Auth trigger and the callable both call this, in either order and possibly repeatedly. */
function ensureProfile(firestore, userId, displayName) {
  const profileRef = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const [profile, tombstone] = await transaction.getAll(
      profileRef,
      getTombstoneRef(firestore, userId),
    );
    if (tombstone.exists) return;
    const newProfile = buildProfile({ displayName });
    if (!profile.exists) {
      transaction.create(profileRef, newProfile);
    } else if (profile.get('displayName') === DEFAULT_DISPLAY_NAME) {
      transaction.update(profileRef, { displayName, searchPrefixes: newProfile.searchPrefixes });
    }
  });
}

export function handleAccountCreated({ firestore }, { uid, displayName }) {
  const providerName = (displayName ?? '').slice(0, USER_LIMITS.displayNameMax).toWellFormed();
  const validName = profileSchema.shape.displayName.catch(DEFAULT_DISPLAY_NAME).parse(providerName);
  return ensureProfile(firestore, uid, validName);
}

export const createProfile = {
  access: 'user',
  inputSchema: z.object({ displayName: profileSchema.shape.displayName.nullable() }),
  async handler(context, { displayName }) {
    if (displayName) await ensureProfile(context.firestore, context.userId, displayName);
    else await handleAccountCreated(context, await context.auth.getUser(context.userId));
  },
};

export async function handleProfileUpdated({ firestore }, { id, before, after }) {
  if (before.displayName !== after.displayName) {
    await syncDerivedField(firestore.doc(`users/${id}`), 'searchPrefixes', (profile) =>
      getSearchPrefixes(profile.get('displayName')),
    );
  }
  if (before.avatarUrl && before.avatarUrl !== after.avatarUrl) {
    await deleteUnreferencedPhotos(firestore, [before.avatarUrl]);
  }
}
