import { handlePlaceWritten } from '../../functions/places/placeTrigger.js';
import { callHandler } from '../support/server/callHandler.js';
import { readDocument } from '../support/server/documents.js';
import {
  createModerator,
  createPlace,
  createUser,
  createVoter,
} from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const APPROVAL = { decision: 'approve' };
const REJECTION = { decision: 'reject', reason: 'A chain owns it.' };

const context = createIsolatedContext();
let voter;
let place;
beforeEach(async () => {
  voter = await createVoter(context);
  place = await createPlace(context, { status: 'pending' });
});

const castVote = (user, vote) =>
  callHandler(context, user, 'castVote', { placeId: place.id, ...vote });
const readTally = () => readDocument(context, `reviewQueue/${place.id}`);

test('a repeated approval counts once', async () => {
  await castVote(voter, APPROVAL);
  await castVote(voter, APPROVAL);
  expect(await readTally()).toMatchObject({
    approvalCount: 1,
    rejectionCount: 0,
    voteCount: 1,
    signal: 1,
  });
});

test('a changed vote moves to the other side of the tally', async () => {
  await castVote(voter, APPROVAL);
  await castVote(voter, REJECTION);
  expect(await readTally()).toMatchObject({
    approvalCount: 0,
    rejectionCount: 1,
    voteCount: 1,
    signal: 0,
  });
});

test('50 concurrent votes give an exact tally', async () => {
  const voters = await Promise.all(Array.from({ length: 50 }, () => createVoter(context)));
  await Promise.all(
    voters.map((user, index) => castVote(user, index % 5 === 0 ? REJECTION : APPROVAL)),
  );
  expect(await readTally()).toMatchObject({
    approvalCount: 40,
    rejectionCount: 10,
    voteCount: 50,
    signal: 0.8,
  });
});

test('a vote that precedes the place’s trigger stays in the tally', async () => {
  await context.firestore.doc(`reviewQueue/${place.id}`).delete();
  await castVote(voter, APPROVAL);
  await handlePlaceWritten(context, { id: place.id, after: place });
  expect(await readTally()).toMatchObject({
    approvalCount: 1,
    signal: 1,
    submittedAt: place.createdAt,
  });
});

test('a late trigger does not queue a decided place again', async () => {
  await callHandler(context, await createModerator(context), 'moderatePlace', {
    placeId: place.id,
    action: 'publish',
  });
  await handlePlaceWritten(context, { id: place.id, after: place });
  expect(await readTally()).toBeUndefined();
});

test('refuses a user with 4 published places', async () => {
  const user = await createUser(context, { publishedPlaceCount: 4 });
  await expect(castVote(user, APPROVAL)).rejects.toHaveProperty(
    'details.reason',
    'notEligibleToVote',
  );
});

test('refuses the voter’s own place', async () => {
  place = await createPlace(context, { status: 'pending', submittedBy: voter.id });
  await expect(castVote(voter, APPROVAL)).rejects.toHaveProperty('details.reason', 'ownPlace');
});

test.each(['published', 'rejected', 'unpublished'])(
  'refuses a place with status=%s',
  async (status) => {
    place = await createPlace(context, { status });
    await expect(castVote(voter, APPROVAL)).rejects.toHaveProperty(
      'details.reason',
      'votingClosed',
    );
  },
);

test.each([undefined, '  '])('refuses a rejection with reason=%j', async (reason) => {
  await expect(castVote(voter, { decision: 'reject', reason })).rejects.toHaveProperty(
    'details.reason',
    'reasonRequired',
  );
});
