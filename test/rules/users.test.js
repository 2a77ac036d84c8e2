import { deleteField, serverTimestamp } from 'firebase/firestore';
import { NOTIFICATION_TOPICS } from '../../functions/domain/notification.js';
import { profileSchema, USER_LIMITS } from '../../functions/domain/user.js';
import { createInvite, createPhoto, createUser } from '../support/server/factories.js';
import { EVERYONE, isAllowed, setUpRules, SIGNED_IN_USERS } from './setUpRules.js';

const { context, users, getClient, findAllowedUsers, createDeletedUser } = setUpRules();

describe('users', () => {
  const getProfileRef = (client) => client.doc(`users/${users.owner.id}`);
  const canUpdate = (fields) => isAllowed(getProfileRef(getClient(users.owner)).update(fields));

  test('everyone reads a profile', async () => {
    expect(await findAllowedUsers((client) => getProfileRef(client).get())).toEqual(EVERYONE);
  });

  test('only signed-in users list profiles', async () => {
    expect(await findAllowedUsers((client) => client.collection('users').get())).toEqual(
      SIGNED_IN_USERS,
    );
  });

  test('only the owner edits the name and bio, up to their limits', async () => {
    const fields = {
      displayName: 'é'.repeat(USER_LIMITS.displayNameMax),
      bio: '京'.repeat(USER_LIMITS.bioMax),
    };
    expect(await findAllowedUsers((client) => getProfileRef(client).update(fields))).toEqual([
      'owner',
    ]);
  });

  test.each([1, 20, 21, 41])('agrees with the form on a name of %i emoji', async (emojiCount) => {
    const displayName = '🌿'.repeat(emojiCount);
    expect(await canUpdate({ displayName })).toBe(profileSchema.safeParse({ displayName }).success);
  });

  test.each([
    ['role', { role: 'moderator' }],
    ['publishedPlaceCount', { publishedPlaceCount: 5 }],
    ['followerCount', { followerCount: 9 }],
    ['followingCount', { followingCount: 9 }],
    ['searchPrefixes', { searchPrefixes: ['a'] }],
    ['createdAt', { createdAt: serverTimestamp() }],
    ['an unknown field', { email: 'owner@example.org' }],
    ['a short name', { displayName: 'A' }],
    ['a blank name', { displayName: '   ' }],
    ['a removed name', { displayName: deleteField() }],
    ['an oversized name', { displayName: 'a'.repeat(USER_LIMITS.displayNameMax + 1) }],
    ['an oversized bio', { bio: 'a'.repeat(USER_LIMITS.bioMax + 1) }],
    ['a third-party avatar', { avatarUrl: 'https://example.org/photos/a' }],
  ])('refuses an update with %s', async (_, fields) => {
    expect(await canUpdate(fields)).toBe(false);
  });

  test('accepts an avatar that the owner uploaded', async () => {
    expect(await canUpdate({ avatarUrl: await createPhoto(context, users.owner.id) })).toBe(true);
  });

  test('refuses an avatar that another user uploaded', async () => {
    expect(await canUpdate({ avatarUrl: await createPhoto(context, users.voter.id) })).toBe(false);
  });

  test('no client creates a profile', async () => {
    const profileRef = getClient({ id: 'newUser', role: 'traveller' }).doc('users/newUser');
    expect(await isAllowed(profileRef.set({ displayName: 'New user' }))).toBe(false);
  });

  test('no client deletes a profile', async () => {
    expect(await findAllowedUsers((client) => getProfileRef(client).delete())).toEqual([]);
  });
});

describe('userSettings', () => {
  const getSettingsRef = (client, user = users.owner) => client.doc(`userSettings/${user.id}`);

  test('only the owner reads settings', async () => {
    expect(await findAllowedUsers((client) => getSettingsRef(client).get())).toEqual(['owner']);
  });

  test('only the owner writes settings', async () => {
    const settings = {
      disabledNotificationTopics: NOTIFICATION_TOPICS,
      notificationsReadAt: serverTimestamp(),
    };
    expect(await findAllowedUsers((client) => getSettingsRef(client).set(settings))).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['an unknown field', { isPremium: true }],
    ['an unknown topic', { disabledNotificationTopics: ['news'] }],
    ['an oversized topic list', { disabledNotificationTopics: Array(4).fill('bookings') }],
    ['a read time that is not a timestamp', { notificationsReadAt: 'today' }],
    ['an invite code without its invite', { inviteCode: 'ZZZZZZZZ' }],
  ])('refuses %s', async (_, settings) => {
    expect(await isAllowed(getSettingsRef(getClient(users.owner)).set(settings))).toBe(false);
  });

  test('refuses settings from a deleted account', async () => {
    const user = await createDeletedUser();
    expect(await isAllowed(getSettingsRef(getClient(user), user).set({}))).toBe(false);
  });
});

describe('invites', () => {
  function saveInvite(client, inviter, inviteCode, overrides) {
    const invite = { inviterId: inviter.id, createdAt: serverTimestamp(), ...overrides };
    return client
      .batch()
      .set(client.doc(`invites/${inviteCode}`), invite)
      .set(client.doc(`userSettings/${inviter.id}`), { inviteCode }, { merge: true })
      .commit();
  }

  test('only the owner creates their invite', async () => {
    expect(await findAllowedUsers((client) => saveInvite(client, users.owner, 'ABCD2345'))).toEqual(
      ['owner'],
    );
  });

  test('only the owner reads their invite', async () => {
    const code = await createInvite(context, users.owner);
    expect(await findAllowedUsers((client) => client.doc(`invites/${code}`).get())).toEqual([
      'owner',
    ]);
  });

  test('refuses a second code for one user', async () => {
    const user = await createUser(context);
    await createInvite(context, user);
    expect(await isAllowed(saveInvite(getClient(user), user, 'BCDE3456'))).toBe(false);
  });

  test('refuses a code that belongs to another user', async () => {
    const code = await createInvite(context, users.voter);
    const user = await createUser(context);
    expect(await isAllowed(saveInvite(getClient(user), user, code))).toBe(false);
  });

  test.each([
    ['a malformed code', 'abc', {}],
    ['an unknown field', 'CDEF4567', { acceptedBy: 'user' }],
  ])('refuses %s', async (_, code, overrides) => {
    const user = await createUser(context);
    expect(await isAllowed(saveInvite(getClient(user), user, code, overrides))).toBe(false);
  });
});
