import { handleFavouriteWritten } from '../../functions/favourites/favouriteTrigger.js';
import { handlePlaceWritten } from '../../functions/places/placeTrigger.js';
import { createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { setUpPaymentTests } from '../support/bookings/setUpPaymentTests.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, readDocument, searchDatabase } from '../support/server/documents.js';
import {
  buildPlaceContent,
  createFavourite,
  createFollow,
  createId,
  createModerator,
  createPhoto,
  createPlace,
  createUser,
  createVoter,
} from '../support/server/factories.js';
import { callWithPlaceTrigger } from '../support/server/placeEvents.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const context = createIsolatedContext();
const readPlace = (place) => readDocument(context, `places/${place.id}`);
let user;
beforeEach(async () => {
  user = await createUser(context);
});

describe('the duplicate check', () => {
  let candidate = buildPlaceContent({ name: 'Café São João' });
  beforeEach(() => {
    candidate = { ...candidate, lat: candidate.lat + 1 };
  });
  const createNeighbour = (overrides) =>
    createPlace(context, { ...candidate, name: 'Cafe Sao Joao', ...overrides });
  const findMatches = async () =>
    (await callHandler(context, user, 'findDuplicatePlaces', candidate)).matches;

  test('names and links a published match', async () => {
    const place = await createNeighbour({ lat: candidate.lat + 0.0004 });
    expect(await findMatches()).toEqual([{ name: place.name, placeId: place.id }]);
  });

  test('reveals only the name of a pending match', async () => {
    const place = await createNeighbour({ status: 'pending' });
    expect(await findMatches()).toEqual([{ name: place.name, placeId: null }]);
  });

  test.each([
    ['a rejected place', { status: 'rejected' }],
    ['an unpublished place', { status: 'unpublished' }],
    ['another category', { category: 'restaurant' }],
    ['a place 66 m away', { lng: candidate.lng + 0.0006 }],
  ])('ignores %s', async (_, overrides) => {
    await createNeighbour(overrides);
    expect(await findMatches()).toEqual([]);
  });

  test('flags a submitted duplicate for moderators', async () => {
    const place = await createNeighbour();
    const submission = { ...candidate, status: 'pending', createdAt: place.createdAt };
    const { id } = await context.firestore.collection('places').add(submission);

    await handlePlaceWritten(context, { id, after: submission });

    expect(await readDocument(context, `reviewQueue/${id}`)).toMatchObject({
      duplicatePlaceIds: [place.id],
      signal: -1,
    });
  });
});

test('a place that is created as published notifies nobody', async () => {
  await createFollow(context, await createUser(context), user);
  const place = await createPlace(context, { submittedBy: user.id });
  await handlePlaceWritten(context, { id: place.id, after: place });
  expect(await findDocuments(context, 'notifications')).toEqual([]);
});

describe('unpublishing', () => {
  const paymentContext = setUpPaymentTests();

  test('declines the place’s open booking requests', async () => {
    const { place, bookingId } = await createPaidBooking(paymentContext);
    const moderator = await createModerator(paymentContext);
    await callWithPlaceTrigger(paymentContext, moderator, 'moderatePlace', {
      placeId: place.id,
      action: 'unpublish',
      reason: 'Closed.',
    });
    expect((await readDocument(paymentContext, `bookings/${bookingId}`)).status).toBe('declined');
  });
});

describe('withdrawPlace', () => {
  const withdrawPlace = (placeId) => callHandler(context, user, 'withdrawPlace', { placeId });

  test('deletes the place with its votes, queue entry, history and photos', async () => {
    const photoUrl = await createPhoto(context, user.id);
    const { id: placeId } = await createPlace(context, {
      status: 'pending',
      submittedBy: user.id,
      photoUrls: [photoUrl],
    });
    await callHandler(context, await createVoter(context), 'castVote', {
      placeId,
      decision: 'approve',
    });
    await context.firestore.collection('auditLog').add({ action: 'edit', subjectId: placeId });

    await callWithPlaceTrigger(context, user, 'withdrawPlace', { placeId });

    expect(await searchDatabase(context, [placeId, photoUrl.split('/').at(-1)])).toEqual([]);
  });

  test('keeps a photo that the rejected original still shows', async () => {
    const photoUrls = [await createPhoto(context, user.id)];
    await createPlace(context, { status: 'rejected', submittedBy: user.id, photoUrls });
    const place = await createPlace(context, {
      status: 'pending',
      submittedBy: user.id,
      photoUrls,
    });
    await callWithPlaceTrigger(context, user, 'withdrawPlace', { placeId: place.id });
    expect(await readDocument(context, photoUrls[0])).toMatchObject({ ownerId: user.id });
  });

  test('succeeds when it is repeated', async () => {
    await expect(withdrawPlace(createId())).resolves.toBeUndefined();
  });

  test('refuses another user’s place', async () => {
    const place = await createPlace(context, { status: 'pending', submittedBy: 'otherUser' });
    await expect(withdrawPlace(place.id)).rejects.toHaveProperty('details.reason', 'notSubmitter');
  });

  test('refuses a published place', async () => {
    const place = await createPlace(context, { submittedBy: user.id });
    await expect(withdrawPlace(place.id)).rejects.toHaveProperty(
      'details.reason',
      'placeNotPending',
    );
  });
});

describe('favouriteCount', () => {
  test('is exact after concurrent and repeated events', async () => {
    const place = await createPlace(context);
    const writes = Array.from({ length: 15 }, async () => {
      const event = { after: await createFavourite(context, { id: createId() }, place) };
      await Promise.all([
        handleFavouriteWritten(context, event),
        handleFavouriteWritten(context, event),
      ]);
    });
    await Promise.all(writes);
    expect((await readPlace(place)).favouriteCount).toBe(15);
  });

  test('is exact when a removal arrives before its addition', async () => {
    const place = await createPlace(context);
    const favourite = await createFavourite(context, user, place);
    await context.firestore.doc(`favourites/${favourite.id}`).delete();

    await handleFavouriteWritten(context, { before: favourite });
    await handleFavouriteWritten(context, { after: favourite });

    expect((await readPlace(place)).favouriteCount).toBe(0);
  });
});

describe('confirmVisit', () => {
  const confirmVisit = (traveller, place, impactTags = []) =>
    callHandler(context, traveller, 'confirmVisit', { placeId: place.id, impactTags });

  test('counts travellers per tag', async () => {
    const place = await createPlace(context);
    await confirmVisit(user, place, ['organic', 'local-owned']);
    await confirmVisit(await createUser(context), place, ['organic']);
    expect((await readPlace(place)).visitSummary).toMatchObject({
      travellerCount: 2,
      countsByTag: { organic: 2, 'local-owned': 1 },
    });
  });

  test('a renewal replaces the traveller’s tags and date', async () => {
    const place = await createPlace(context);
    await confirmVisit(user, place, ['organic']);
    await confirmVisit(user, place, ['local-owned']);

    const { confirmedAt } = await readDocument(
      context,
      `visitConfirmations/${user.id}_${place.id}`,
    );
    const { visitSummary, unconfirmedSince } = await readPlace(place);
    expect(visitSummary).toEqual({
      travellerCount: 1,
      lastConfirmedAt: confirmedAt,
      countsByTag: { 'local-owned': 1 },
    });
    expect(unconfirmedSince).toEqual(confirmedAt);
  });

  test('ignores repeated tags and tags that the place does not claim', async () => {
    const place = await createPlace(context);
    await confirmVisit(user, place, ['organic', 'organic', 'fair-trade']);
    expect((await readPlace(place)).visitSummary.countsByTag).toEqual({ organic: 1 });
  });

  test('refuses the submitter', async () => {
    const place = await createPlace(context, { submittedBy: user.id });
    await expect(confirmVisit(user, place)).rejects.toHaveProperty('details.reason', 'ownPlace');
  });

  test('refuses an unpublished place', async () => {
    const place = await createPlace(context, { status: 'unpublished' });
    await expect(confirmVisit(user, place)).rejects.toHaveProperty(
      'details.reason',
      'placeNotPublished',
    );
  });
});
