import { execFileSync } from 'node:child_process';
import { flattenObject } from 'es-toolkit';
import { cloneDeep, set } from 'es-toolkit/compat';
import { CALLABLES } from '../../functions/callables.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { callHandler } from '../support/server/callHandler.js';
import {
  buildDonation,
  buildPlaceContent,
  createModerator,
  createVoter,
  exhaustQuota,
} from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const OVERSIZED_TEXT = 'A'.repeat(9_000_000);

const UUID = '3f2b8c1e-5a47-4d09-9c66-0e1f2a3b4c5d';
const BOOKING_REQUEST = {
  placeId: 'place',
  startDate: '2030-04-10',
  endDate: '2030-04-12',
  time: '19:30',
  partySize: 2,
  note: null,
};

/** `[expected access, well-formed input]` for every callable. */
const CONTRACTS = {
  acceptInvite: ['user', { code: 'ABCD2345' }],
  cancelBooking: ['user', { bookingId: UUID }],
  castVote: ['user', { placeId: 'place', decision: 'reject', reason: 'Closed.' }],
  checkPayment: ['user', { bookingId: UUID }],
  confirmVisit: ['user', { placeId: 'place', impactTags: ['organic'] }],
  createBooking: [
    'user',
    {
      ...BOOKING_REQUEST,
      bookingId: UUID,
      paymentToken: 'token',
      acceptedQuote: { amount: 76, currency: 'EUR', refundPercent: 100, refundNote: null },
    },
  ],
  createProfile: ['user', { displayName: 'Inès' }],
  decideBooking: ['moderator', { bookingId: UUID, decision: 'decline', reason: 'Full.' }],
  deleteDonation: ['moderator', { donationId: 'donation' }],
  editPlace: [
    'moderator',
    {
      placeId: 'place',
      content: buildPlaceContent(),
      photoUrls: ['/photos/photo'],
      inAppBooking: { priceFrom: 10, currency: 'EUR', refundPercent: 100, refundNote: null },
    },
  ],
  findDuplicatePlaces: ['user', { name: 'Sawah', category: 'ngo', town: 'Ubud', lat: 1, lng: 2 }],
  moderatePlace: ['moderator', { placeId: 'place', action: 'reject', reason: 'Closed.' }],
  previewInvite: ['guest', { code: 'ABCD2345' }],
  recordReferral: ['user', { ...BOOKING_REQUEST, referralId: UUID }],
  registerDeviceToken: ['user', { token: 'token', platform: 'ios', language: 'en' }],
  resolveReports: [
    'moderator',
    { placeId: 'place', reportIds: ['report'], resolution: 'upheld', reason: 'Closed.' },
  ],
  saveDonation: ['moderator', { donationId: 'donation', donation: buildDonation() }],
  setBlock: ['user', { userId: 'user', isBlocked: true }],
  setModeratorRole: ['moderator', { email: 'user@example.org', isModerator: true }],
  unregisterDeviceToken: ['guest', { token: 'token' }],
  uploadPhoto: ['user', { photoId: 'photo', base64: 'AAAA' }],
  withdrawPlace: ['user', { placeId: 'place' }],
};

const context = createIsolatedContext();
const callableNames = Object.keys(CONTRACTS);
const findNames = (...accessLevels) =>
  callableNames.filter((name) => accessLevels.includes(CONTRACTS[name][0]));
let voter;
let moderator;
beforeAll(async () => {
  [voter, moderator] = await Promise.all([createVoter(context), createModerator(context)]);
});

function callWithValidInput(user, name) {
  return callHandler(context, user, name, CONTRACTS[name][1]);
}

test('every callable has a contract here', () => {
  expect(callableNames.toSorted()).toEqual(Object.keys(CALLABLES).sort());
});

test.each(findNames('user', 'moderator'))('%s refuses a guest', async (name) => {
  await expect(callWithValidInput(null, name)).rejects.toMatchObject({
    code: 'unauthenticated',
    details: { reason: 'signInRequired' },
  });
});

test.each(findNames('moderator'))('%s refuses a voter', async (name) => {
  await expect(callWithValidInput(voter, name)).rejects.toMatchObject({
    code: 'permission-denied',
    details: { reason: 'moderatorRequired' },
  });
});

test.each(callableNames)('%s refuses input that is not an object with its fields', async (name) => {
  for (const input of [null, 'text', [], {}]) {
    await expect(callHandler(context, moderator, name, input)).rejects.toHaveProperty(
      'code',
      'invalid-argument',
    );
  }
});

test.each(callableNames)('%s names each malformed or oversized field', async (name) => {
  const [, validInput] = CONTRACTS[name];
  expect(CALLABLES[name].inputSchema.safeParse(validInput).error).toBeUndefined();

  for (const field of Object.keys(flattenObject(validInput))) {
    for (const value of [OVERSIZED_TEXT, { unexpected: true }, Number.MAX_VALUE]) {
      const input = set(cloneDeep(validInput), field, value);
      await expect(callHandler(context, moderator, name, input)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { field, reason: expect.stringMatching(/^\w+$/) },
      });
    }
  }
});

test.each([
  'acceptInvite',
  'cancelBooking',
  'confirmVisit',
  'createBooking',
  'decideBooking',
  'findDuplicatePlaces',
  'moderatePlace',
  'resolveReports',
  'setBlock',
])('%s has a daily limit', async (name) => {
  const user = await createModerator(context);
  await exhaustQuota(context, user, name, CALLABLES[name].dailyLimit);
  await expect(callWithValidInput(user, name)).rejects.toHaveProperty(
    'details.reason',
    'dailyLimitReached',
  );
});

describe('the entry points', () => {
  const functions = createFunctions({});
  const functionNames = Object.keys(functions).sort();

  test.each(functionNames.filter((name) => name.endsWith('Written')))(
    '%s ignores the deletion of a document that did not exist',
    async (name) => {
      const snapshot = await context.firestore.doc('places/missing').get();
      const event = { params: { id: snapshot.id }, data: { before: snapshot, after: snapshot } };
      expect(await functions[name].run(event)).toBeNull();
    },
  );

  test.each(['./functions/index.js', './dev/functions/index.js'])(
    '%s exports every function',
    (path) => {
      const script = `import('${path}').then((entry) => console.log(JSON.stringify(Object.keys(entry))))`;
      const output = execFileSync(process.execPath, ['--eval', script], { env: process.env });
      expect(JSON.parse(output)).toEqual(functionNames);
    },
  );
});
