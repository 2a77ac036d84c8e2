import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getPeopleSearchKey } from '../../functions/domain/user.js';
import { handleAccountDeleted } from '../../functions/users/accountDeletion.js';
import { handleAccountCreated, handleProfileUpdated } from '../../functions/users/profiles.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, readDocument } from '../support/server/documents.js';
import { createId, createModerator, createPhoto, createUser } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const context = createIsolatedContext();
const readProfile = (userId) => readDocument(context, `users/${userId}`);

describe('profiles', () => {
  async function updateProfile(user, fields) {
    await context.firestore.doc(`users/${user.id}`).update(fields);
    await handleProfileUpdated(context, {
      id: user.id,
      before: user,
      after: { ...user, ...fields },
    });
  }

  test('a sign-up that was interrupted still gets a profile', async () => {
    const uid = createId();
    await handleAccountCreated(context, { uid });
    expect(await readProfile(uid)).toMatchObject({
      displayName: 'Traveller',
      role: 'traveller',
      publishedPlaceCount: 0,
    });
  });

  test('a provider’s long name is shortened to the limit', async () => {
    const uid = createId();
    await handleAccountCreated(context, { uid, displayName: 'a'.repeat(60) });
    expect((await readProfile(uid)).displayName).toBe('a'.repeat(40));
  });

  test('createProfile names the profile that the trigger made', async () => {
    const uid = createId();
    await handleAccountCreated(context, { uid });
    await callHandler(context, { id: uid }, 'createProfile', { displayName: ' Inès ' });
    expect((await readProfile(uid)).displayName).toBe('Inès');
  });

  test('a late trigger keeps the chosen name', async () => {
    const uid = createId();
    await callHandler(context, { id: uid }, 'createProfile', { displayName: 'Inès' });
    await handleAccountCreated(context, { uid });
    expect((await readProfile(uid)).displayName).toBe('Inès');
  });

  test('a late trigger does not recreate a deleted profile', async () => {
    const uid = createId();
    await handleAccountDeleted(context, { uid });
    await handleAccountCreated(context, { uid });
    expect(await readProfile(uid)).toBeUndefined();
  });

  test('people search follows a changed name', async () => {
    const user = await createUser(context, { displayName: 'Old Name' });
    await updateProfile(user, { displayName: 'Mara Kovač' });

    const { searchPrefixes } = await readProfile(user.id);
    expect(searchPrefixes).toContain(getPeopleSearchKey('kovac'));
    expect(searchPrefixes).not.toContain(getPeopleSearchKey('old'));
  });

  test('a removed avatar is deleted', async () => {
    const avatarUrl = await createPhoto(context);
    await updateProfile(await createUser(context, { avatarUrl }), { avatarUrl: null });
    expect(await readDocument(context, avatarUrl)).toBeUndefined();
  });
});

describe('the moderator role', () => {
  function runGrantModerator(...commandArguments) {
    const target = ['--emulator', '--project', context.projectId];
    return promisify(execFile)(
      process.execPath,
      ['scripts/grant-moderator.js', ...commandArguments, ...target],
      { env: process.env },
    );
  }

  async function readRoles(user) {
    const { customClaims } = await context.auth.getUser(user.id);
    return { claim: customClaims?.role, profile: (await readProfile(user.id)).role };
  }

  test('grant-moderator sets the claim and the profile', async () => {
    const user = await createUser(context);
    await runGrantModerator(user.email.toUpperCase());
    expect(await readRoles(user)).toEqual({ claim: 'moderator', profile: 'moderator' });
  });

  test('grant-moderator --revoke removes both', async () => {
    const moderator = await createModerator(context);
    await runGrantModerator(moderator.email, '--revoke');
    expect(await readRoles(moderator)).toEqual({ claim: undefined, profile: 'traveller' });
  });

  test('an unknown e-mail address is refused', async () => {
    const input = { email: 'unknown@example.org', isModerator: true };
    await expect(
      callHandler(context, await createModerator(context), 'setModeratorRole', input),
    ).rejects.toHaveProperty('details.reason', 'userNotFound');
  });

  test('a moderator cannot revoke their own role', async () => {
    const moderator = await createModerator(context);
    const input = { email: moderator.email, isModerator: false };
    await expect(callHandler(context, moderator, 'setModeratorRole', input)).rejects.toHaveProperty(
      'details.reason',
      'ownAccount',
    );
  });

  test('a grant records who made it', async () => {
    const [moderator, user] = await Promise.all([createModerator(context), createUser(context)]);
    await callHandler(context, moderator, 'setModeratorRole', {
      email: user.email,
      isModerator: true,
    });
    expect(await findDocuments(context, 'auditLog', { subjectId: user.id })).toMatchObject([
      { action: 'setRole', moderatorId: moderator.id },
    ]);
  });

  test('a revoked moderator cannot act with their old token', async () => {
    const [moderator, revokedUser] = await Promise.all([
      createModerator(context),
      createModerator(context),
    ]);
    await callHandler(context, moderator, 'setModeratorRole', {
      email: revokedUser.email,
      isModerator: false,
    });
    await expect(
      callHandler(context, revokedUser, 'deleteDonation', { donationId: 'any' }),
    ).rejects.toHaveProperty('details.reason', 'moderatorRequired');
  });
});
