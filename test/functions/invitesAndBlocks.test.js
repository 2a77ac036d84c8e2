import { subDays } from 'date-fns/subDays';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments } from '../support/server/documents.js';
import { createFollow, createId, createInvite, createUser } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const context = createIsolatedContext();
let inviter;
let newUser;
let inviteCode;
beforeEach(async () => {
  [inviter, newUser] = await Promise.all([createUser(context), createUser(context)]);
  inviteCode = await createInvite(context, inviter);
});

const acceptInvite = (user, code = inviteCode) =>
  callHandler(context, user, 'acceptInvite', { code });
const readFollows = (user) => findDocuments(context, 'follows', { followerId: user.id });
const setBlock = (user, isBlocked) =>
  callHandler(context, inviter, 'setBlock', { userId: user.id, isBlocked });

describe('invites', () => {
  test('a guest can see who sent an invite', async () => {
    expect(await callHandler(context, null, 'previewInvite', { code: inviteCode })).toEqual({
      inviterId: inviter.id,
    });
  });

  test('accepting a typed code follows the inviter', async () => {
    await acceptInvite(newUser, ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase());
    expect(await readFollows(newUser)).toMatchObject([{ followeeId: inviter.id }]);
  });

  test('several new users accept one code', async () => {
    await acceptInvite(newUser);
    expect(await acceptInvite(await createUser(context))).toEqual({ inviterId: inviter.id });
  });

  test('a retry after Undo does not follow again', async () => {
    await acceptInvite(newUser);
    await context.firestore.doc(`follows/${newUser.id}_${inviter.id}`).delete();
    await acceptInvite(newUser);
    expect(await readFollows(newUser)).toEqual([]);
  });

  test('refuses a second invite', async () => {
    await acceptInvite(newUser, await createInvite(context, await createUser(context)));
    await expect(acceptInvite(newUser)).rejects.toHaveProperty(
      'details.reason',
      'inviteAlreadyAccepted',
    );
  });

  test('refuses the user’s own code', async () => {
    await expect(acceptInvite(inviter)).rejects.toHaveProperty('details.reason', 'ownInvite');
  });

  test('refuses an unknown code', async () => {
    await expect(acceptInvite(newUser, '22222222')).rejects.toHaveProperty(
      'details.reason',
      'inviteNotFound',
    );
  });

  test('refuses an account that is 8 days old', async () => {
    const uid = createId();
    await context.auth.importUsers([
      { uid, metadata: { creationTime: subDays(new Date(), 8).toUTCString() } },
    ]);
    await expect(acceptInvite({ id: uid })).rejects.toHaveProperty(
      'details.reason',
      'inviteNeedsNewAccount',
    );
  });
});

describe('blocks', () => {
  test('a block ends follows in both directions', async () => {
    await createFollow(context, inviter, newUser);
    await createFollow(context, newUser, inviter);
    await setBlock(newUser, true);
    expect([await readFollows(inviter), await readFollows(newUser)]).toEqual([[], []]);
  });

  test('a blocked user cannot follow by invite', async () => {
    await setBlock(newUser, true);
    await expect(acceptInvite(newUser)).rejects.toHaveProperty('details.reason', 'followBlocked');
  });

  test('unblocking allows following again', async () => {
    await setBlock(newUser, true);
    await setBlock(newUser, false);
    expect(await acceptInvite(newUser)).toEqual({ inviterId: inviter.id });
  });

  test('refuses blocking oneself', async () => {
    await expect(setBlock(inviter, true)).rejects.toHaveProperty('details.reason', 'ownAccount');
  });
});
