import { orderBy } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { STACKS } from '../../dev/stack/stacks.js';
import { getCommunitySignal } from '../../functions/domain/voting.js';
import {
  getReportQueuePage,
  getReviewQueuePage,
  getUnconfirmedPlacePage,
} from '../../moderation/services/queueService.js';
import { getUnvotedPlacePage } from '../../social/services/votingService.js';
import { callHandler } from '../support/server/callHandler.js';
import {
  createId,
  createPlace,
  createReport,
  createUser,
  createVoter,
} from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

let context;
let firebaseClient;
beforeEach(() => {
  context = createIsolatedContext();
  const firestore = getFirestore(
    initializeApp({ projectId: context.projectId }, context.projectId),
  );
  const { host, ports } = STACKS.test;
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });
  firebaseClient = { firestore };
});

const getIds = (items) => items.map(({ id }) => id);

test('the review queue keeps its order across pages while entries are decided', async () => {
  const { firestore } = context;
  const reviews = Array.from({ length: 210 }, (_, index) => {
    const tally = { approvalCount: index % 3, rejectionCount: index % 2 };
    const voteCount = tally.approvalCount + tally.rejectionCount;
    return {
      id: createId(),
      voteCount,
      signal: getCommunitySignal(tally) ?? -1,
      submittedAt: new Date(index % 5),
    };
  });
  const batch = firestore.batch();
  for (const review of reviews) {
    batch.set(firestore.doc(`reviewQueue/${review.id}`), review);
    batch.set(firestore.doc(`places/${review.id}`), { status: 'pending' });
  }
  await batch.commit();

  const listedIds = [];
  let cursor = null;
  do {
    const page = await getReviewQueuePage(firebaseClient, cursor);
    listedIds.push(...getIds(page.items));
    await firestore.doc(`reviewQueue/${listedIds.at(-1)}`).delete();
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedIds).toEqual(
    getIds(
      orderBy(
        reviews,
        ['signal', 'voteCount', 'submittedAt', 'id'],
        ['desc', 'desc', 'asc', 'asc'],
      ),
    ),
  );
});

test('a place with 3 open reports moves ahead of places that have waited longer', async () => {
  const places = [];
  for (const reportCount of [1, 2, 3]) {
    places.push(await createPlace(context));
    for (let index = 0; index < reportCount; index += 1) {
      await createReport(context, { id: createId() }, places.at(-1));
    }
  }

  const { items } = await getReportQueuePage(firebaseClient);

  expect(getIds(items)).toEqual(getIds([places[2], places[0], places[1]]));
});

test('a confirmed visit moves a place to the end of the unconfirmed list', async () => {
  const olderPlace = await createPlace(context);
  const newerPlace = await createPlace(context);
  await callHandler(context, await createUser(context), 'confirmVisit', {
    placeId: olderPlace.id,
    impactTags: [],
  });

  const { items } = await getUnconfirmedPlacePage(firebaseClient);

  expect(getIds(items)).toEqual([newerPlace.id, olderPlace.id]);
});

test('the voting queue leaves out published, own and voted places', async () => {
  const voter = await createVoter(context);
  await createPlace(context);
  await createPlace(context, { status: 'pending', submittedBy: voter.id });
  const votedPlace = await createPlace(context, { status: 'pending' });
  const unvotedPlace = await createPlace(context, { status: 'pending' });
  await callHandler(context, voter, 'castVote', { placeId: votedPlace.id, decision: 'approve' });

  const { items } = await getUnvotedPlacePage(firebaseClient, voter.id);

  expect(getIds(items)).toEqual([unvotedPlace.id]);
});
