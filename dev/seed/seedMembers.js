import { subMonths } from 'date-fns/subMonths';

import { syncCount } from '../../functions/runtime/derivedFields.js';
import { buildProfile } from '../../functions/users/profiles.js';
import { setUserRole } from '../../functions/users/roles.js';
import { LOGINS } from '../logins.js';
import { MEMBERS } from './members.js';

async function seedMember({ auth, firestore }, { userId, displayName, bio }) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length === 0) {
    const login = Object.values(LOGINS).find((candidate) => candidate.userId === userId);
    await auth.createUser({
      uid: userId,
      displayName,
      email: login?.email ?? `${userId}@wendwell.test`,
      password: login?.password,
      emailVerified: true,
    });
  }

  const profileRef = firestore.doc(`users/${userId}`);
  if (!(await profileRef.get()).exists) {
    await profileRef.set({
      ...buildProfile({ displayName }),
      bio,
      createdAt: subMonths(new Date(), 6),
    });
  }
  const publishedPlaces = firestore
    .collection('places')
    .where('submittedBy', '==', userId)
    .where('status', '==', 'published');
  await syncCount(profileRef, 'publishedPlaceCount', publishedPlaces);
}

/** Creates each member's account and profile. Call it after their places exist. */
export async function seedMembers(services) {
  await Promise.all(MEMBERS.map((member) => seedMember(services, member)));
  await setUserRole(services, { userId: LOGINS.moderator.userId, role: 'moderator' });
}
