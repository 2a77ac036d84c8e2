import { handleFavouriteWritten } from '../../functions/favourites/favouriteTrigger.js';
import { handleAccountDeleted } from '../../functions/users/accountDeletion.js';
import { createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { createPaymentContext } from '../support/bookings/paymentContext.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, readDocument, searchDatabase } from '../support/server/documents.js';
import {
  createFavourite,
  createFollow,
  createInvite,
  createModerator,
  createPhoto,
  createPlace,
  createReport,
  createUser,
  createVoter,
} from '../support/server/factories.js';
import { callWithPlaceTrigger } from '../support/server/placeEvents.js';

const places = {};
let context;
let user;
let friend;
let pathsBeforeDeletion;

const findUserPaths = () => searchDatabase(context, [user.id, user.displayName, user.email]);

async function submitPlace(submitter) {
  const photoUrls = [await createPhoto(context, submitter.id)];
  return createPlace(context, { status: 'pending', submittedBy: submitter.id, photoUrls });
}

async function createRelations() {
  const blockedUser = await createUser(context);
  await callHandler(context, friend, 'acceptInvite', { code: await createInvite(context, user) });
  await callHandler(context, user, 'acceptInvite', { code: await createInvite(context, friend) });
  await createFollow(context, await createUser(context), user);
  await callHandler(context, user, 'setBlock', { userId: blockedUser.id, isBlocked: true });
  await callHandler(context, blockedUser, 'setBlock', { userId: user.id, isBlocked: true });
  await callHandler(context, user, 'registerDeviceToken', {
    token: 'token',
    platform: 'ios',
    language: 'en',
  });
}

async function createContributions() {
  places.published = await submitPlace(user);
  places.pending = await submitPlace(user);
  places.visited = await submitPlace(friend);
  places.voted = await submitPlace(friend);
  await callWithPlaceTrigger(context, friend, 'moderatePlace', {
    placeId: places.published.id,
    action: 'publish',
  });
  for (const place of [places.voted, places.visited]) {
    await callHandler(context, user, 'castVote', { placeId: place.id, decision: 'approve' });
  }
  const placeId = places.visited.id;
  await callWithPlaceTrigger(context, user, 'moderatePlace', { placeId, action: 'publish' });
  await handleFavouriteWritten(context, {
    after: await createFavourite(context, user, places.visited),
  });
  await callHandler(context, user, 'confirmVisit', { placeId, impactTags: ['organic'] });
  const report = await createReport(context, user, places.visited, { comment: 'First comment' });
  await callHandler(context, user, 'resolveReports', {
    placeId,
    reportIds: [report.id],
    resolution: 'dismissed',
  });
  await createReport(context, user, places.visited, { comment: 'Second comment' });
}

beforeAll(async () => {
  context = await createPaymentContext();
  friend = await createModerator(context);
  user = { ...(await createVoter(context)), role: 'moderator' };
  await callHandler(context, friend, 'setModeratorRole', { email: user.email, isModerator: true });
  user.avatarUrl = await createPhoto(context, user.id);
  await context.firestore.doc(`users/${user.id}`).update({ avatarUrl: user.avatarUrl });
  await createRelations();
  await createContributions();
  await createPaidBooking(context, { user, request: { note: `Write to ${user.email}` } });
  pathsBeforeDeletion = await findUserPaths();

  // Twice, because the event is delivered at least once.
  await handleAccountDeleted(context, { uid: user.id });
  await handleAccountDeleted(context, { uid: user.id });
});
afterAll(() => context.paymentService.stop());

test('the set-up covers every collection that can name a user', () => {
  const collectionIds = new Set(pathsBeforeDeletion.map((path) => path.split('/').at(-2)));
  expect([...collectionIds].sort()).toEqual([
    'auditLog',
    'blocks',
    'bookings',
    'dailyQuotas',
    'deviceTokens',
    'favourites',
    'feed',
    'follows',
    'inviteAcceptances',
    'invites',
    'notifications',
    'paymentAttempts',
    'photos',
    'places',
    'reports',
    'userSettings',
    'users',
    'visitConfirmations',
    'votes',
  ]);
});

test('only the tombstone has the user’s id, name or e-mail address', async () => {
  expect(await findUserPaths()).toEqual([`deletedUsers/${user.id}`]);
});

test('a published place stays with its photo and without its submitter', async () => {
  expect(await readDocument(context, `places/${places.published.id}`)).toMatchObject({
    status: 'published',
    submittedBy: null,
  });
  expect(await readDocument(context, places.published.photoUrls[0])).toMatchObject({
    ownerId: null,
  });
});

test('a pending place leaves the database and the moderators’ queue', async () => {
  expect(
    await searchDatabase(context, [
      `places/${places.pending.id}`,
      `reviewQueue/${places.pending.id}`,
    ]),
  ).toEqual([]);
});

test('the avatar and the photos of deleted places are deleted', async () => {
  expect(await readDocument(context, user.avatarUrl)).toBeUndefined();
  expect(await readDocument(context, places.pending.photoUrls[0])).toBeUndefined();
});

test('the vote on a pending place leaves its tally', async () => {
  expect(await readDocument(context, `reviewQueue/${places.voted.id}`)).toMatchObject({
    approvalCount: 0,
    voteCount: 0,
    signal: -1,
  });
});

test('the visit confirmation leaves the place’s summary', async () => {
  const { visitSummary } = await readDocument(context, `places/${places.visited.id}`);
  expect(visitSummary).toEqual({ travellerCount: 0, lastConfirmedAt: null, countsByTag: {} });
});

test('reports stay without their reporter and comment', async () => {
  const anonymousReport = { reason: 'closed', reporterId: null, comment: null };
  expect(await findDocuments(context, 'reports')).toMatchObject([anonymousReport, anonymousReport]);
});

test('a token that outlives the account cannot recreate data', async () => {
  await expect(
    callHandler(context, user, 'createProfile', { displayName: 'Again' }),
  ).rejects.toHaveProperty('details.reason', 'accountDeleted');
});
