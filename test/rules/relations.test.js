import { serverTimestamp } from 'firebase/firestore';
import { REPORT_LIMITS, REPORT_REASONS } from '../../functions/domain/report.js';
import { callHandler } from '../support/server/callHandler.js';
import {
  createFavourite,
  createFollow,
  createPlace,
  createReport,
  createUser,
} from '../support/server/factories.js';
import { isAllowed, setUpRules, SIGNED_IN_USERS } from './setUpRules.js';

const { context, users, getClient, findAllowedUsers, createDeletedUser } = setUpRules();

const RELATIONS = {
  favourites: {
    createTarget: createPlace,
    buildFields: (userId, placeId) => ({ userId, placeId }),
  },
  follows: {
    createTarget: createUser,
    buildFields: (followerId, followeeId) => ({ followerId, followeeId }),
  },
  reports: {
    createTarget: createPlace,
    buildFields: (reporterId, placeId) => ({
      reporterId,
      placeId,
      reason: 'closed',
      comment: null,
      status: 'open',
    }),
  },
};

function saveRelation(client, collectionId, target, { user = users.owner, ...overrides } = {}) {
  return client.doc(`${collectionId}/${user.id}_${target.id}`).set({
    ...RELATIONS[collectionId].buildFields(user.id, target.id),
    createdAt: serverTimestamp(),
    ...overrides,
  });
}

function canSave(collectionId, target, options = {}) {
  return isAllowed(
    saveRelation(getClient(options.user ?? users.owner), collectionId, target, options),
  );
}

describe.each(Object.keys(RELATIONS))('creating %s', (collectionId) => {
  const createTarget = () => RELATIONS[collectionId].createTarget(context);

  test('only the owner creates one', async () => {
    const target = await createTarget();
    expect(await findAllowedUsers((client) => saveRelation(client, collectionId, target))).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['an unknown field', { note: 'text' }],
    ['a chosen createdAt', { createdAt: new Date(0) }],
  ])('refuses %s', async (_, overrides) => {
    expect(await canSave(collectionId, await createTarget(), overrides)).toBe(false);
  });

  test('refuses a target that does not exist', async () => {
    expect(await canSave(collectionId, { id: 'missing' })).toBe(false);
  });

  test('refuses an id that does not match the fields', async () => {
    const fields = RELATIONS[collectionId].buildFields(users.owner.id, (await createTarget()).id);
    expect(await canSave(collectionId, await createTarget(), fields)).toBe(false);
  });

  test('refuses a deleted account', async () => {
    expect(
      await canSave(collectionId, await createTarget(), { user: await createDeletedUser() }),
    ).toBe(false);
  });
});

describe.each([
  ['favourites', createFavourite],
  ['follows', createFollow],
])('stored %s', (collectionId, createRelation) => {
  let target;
  let relation;
  beforeEach(async () => {
    target = await RELATIONS[collectionId].createTarget(context);
    relation = await createRelation(context, users.owner, target);
  });

  test('signed-in users list them', async () => {
    expect(await findAllowedUsers((client) => client.collection(collectionId).get())).toEqual(
      SIGNED_IN_USERS,
    );
  });

  test('a repeated write succeeds', async () => {
    expect(await canSave(collectionId, target)).toBe(true);
  });

  test('only the owner deletes one', async () => {
    expect(
      await findAllowedUsers((client) => client.doc(`${collectionId}/${relation.id}`).delete()),
    ).toEqual(['owner']);
  });

  test('a repeated delete succeeds', async () => {
    const missingRef = getClient(users.owner).doc(`${collectionId}/${users.owner.id}_missing`);
    expect(await isAllowed(missingRef.delete())).toBe(true);
  });
});

test.each(['favourites', 'reports'])('%s need a published place', async (collectionId) => {
  expect(await canSave(collectionId, await createPlace(context, { status: 'pending' }))).toBe(
    false,
  );
});

describe('follows', () => {
  test('refuses following oneself', async () => {
    expect(await canSave('follows', users.owner)).toBe(false);
  });

  test('refuses a follow in either direction across a block', async () => {
    const blocker = await createUser(context);
    await callHandler(context, blocker, 'setBlock', { userId: users.owner.id, isBlocked: true });

    expect(await canSave('follows', blocker)).toBe(false);
    expect(await canSave('follows', users.owner, { user: blocker })).toBe(false);
  });
});

describe('reports', () => {
  test.each(REPORT_REASONS)('accepts reason=%s with the longest comment', async (reason) => {
    const comment = 'é'.repeat(REPORT_LIMITS.commentMax);
    expect(await canSave('reports', await createPlace(context), { reason, comment })).toBe(true);
  });

  test.each([
    ['an unknown reason', { reason: 'boring' }],
    ['an oversized comment', { comment: 'a'.repeat(REPORT_LIMITS.commentMax + 1) }],
    ['a resolved status', { status: 'upheld' }],
    ['resolvedBy', { resolvedBy: 'moderator' }],
    ['resolvedAt', { resolvedAt: serverTimestamp() }],
  ])('refuses %s', async (_, overrides) => {
    expect(await canSave('reports', await createPlace(context), overrides)).toBe(false);
  });

  test('refuses a report on the reporter’s own place', async () => {
    expect(
      await canSave('reports', await createPlace(context, { submittedBy: users.owner.id })),
    ).toBe(false);
  });

  test('refuses a second open report on one place', async () => {
    const place = await createPlace(context);
    await createReport(context, users.owner, place);
    expect(await canSave('reports', place)).toBe(false);
  });

  test('accepts a new report once the first is dismissed', async () => {
    const place = await createPlace(context);
    const report = await createReport(context, users.owner, place);
    await callHandler(context, users.moderator, 'resolveReports', {
      placeId: place.id,
      reportIds: [report.id],
      resolution: 'dismissed',
    });
    expect(await canSave('reports', place)).toBe(true);
  });

  test.each([
    ['get', ['moderator', 'owner']],
    ['delete', []],
  ])('allows %s for %j', async (methodName, expectedUsers) => {
    const report = await createReport(context, users.owner, await createPlace(context));
    expect(
      await findAllowedUsers((client) => client.doc(`reports/${report.id}`)[methodName]()),
    ).toEqual(expectedUsers);
  });
});
