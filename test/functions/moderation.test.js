import { decodePlaceSummary, getShardId } from '../../functions/domain/placeIndex.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, readDocument } from '../support/server/documents.js';
import {
  buildDonation,
  createId,
  createModerator,
  createPhoto,
  createPlace,
  createReport,
  createUser,
} from '../support/server/factories.js';
import { callWithPlaceTrigger } from '../support/server/placeEvents.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const REASON = 'It has closed.';

const context = createIsolatedContext();
let moderator;
let submitter;
beforeAll(async () => {
  moderator = await createModerator(context);
});
beforeEach(async () => {
  submitter = await createUser(context, { publishedPlaceCount: 3 });
});

const createSubmission = (status, overrides) =>
  createPlace(context, { status, submittedBy: submitter.id, ...overrides });
const readPlace = (place) => readDocument(context, `places/${place.id}`);
const readAuditLog = (subjectId) => findDocuments(context, 'auditLog', { subjectId });

async function readSummary(place) {
  const shard = await readDocument(context, `placeIndexShards/${getShardId(place.id)}`);
  const text = shard?.summariesByPlaceId?.[place.id];
  return text && decodePlaceSummary(place.id, text);
}

async function readOutcome(place) {
  const { status, rejectReason } = await readPlace(place);
  const { publishedPlaceCount } = await readDocument(context, `users/${submitter.id}`);
  return {
    status,
    rejectReason,
    publishedPlaceCount,
    isIndexed: Boolean(await readSummary(place)),
  };
}

describe('moderatePlace', () => {
  const moderatePlace = (place, action, user = moderator) =>
    callHandler(context, user, 'moderatePlace', { placeId: place.id, action, reason: REASON });

  test.each([
    [
      'publish',
      'pending',
      { status: 'published', rejectReason: null, publishedPlaceCount: 4, isIndexed: true },
    ],
    [
      'reject',
      'pending',
      { status: 'rejected', rejectReason: REASON, publishedPlaceCount: 3, isIndexed: false },
    ],
    [
      'unpublish',
      'published',
      { status: 'unpublished', rejectReason: REASON, publishedPlaceCount: 2, isIndexed: false },
    ],
    [
      'restore',
      'unpublished',
      { status: 'published', rejectReason: null, publishedPlaceCount: 4, isIndexed: true },
    ],
  ])('%s from %s updates the place, the count and the index', async (action, status, expected) => {
    const place = await createSubmission(status);
    await moderatePlace(place, action);
    expect(await readOutcome(place)).toEqual(expected);
  });

  test.each([
    ['publish', 'rejected'],
    ['publish', 'unpublished'],
    ['reject', 'published'],
    ['reject', 'unpublished'],
    ['unpublish', 'pending'],
    ['unpublish', 'rejected'],
    ['restore', 'pending'],
    ['restore', 'rejected'],
  ])('refuses %s from %s', async (action, status) => {
    await expect(moderatePlace(await createSubmission(status), action)).rejects.toHaveProperty(
      'details.reason',
      'statusChanged',
    );
  });

  test('publishing sets the time zone and leaves the review queue', async () => {
    const place = await createSubmission('pending');
    await moderatePlace(place, 'publish');
    expect((await readPlace(place)).timeZone).toBe('Asia/Makassar');
    expect(await readDocument(context, `reviewQueue/${place.id}`)).toBeUndefined();
  });

  test('records who decided and why', async () => {
    const place = await createSubmission('pending');
    await moderatePlace(place, 'reject');
    expect(await readAuditLog(place.id)).toMatchObject([
      { action: 'reject', moderatorId: moderator.id, reason: REASON },
    ]);
  });

  test('a double tap publishes once', async () => {
    const place = await createSubmission('pending');
    await Promise.all([moderatePlace(place, 'publish'), moderatePlace(place, 'publish')]);
    expect((await readOutcome(place)).publishedPlaceCount).toBe(4);
    expect(await readAuditLog(place.id)).toHaveLength(1);
  });

  test('only one of two opposite decisions succeeds', async () => {
    const [place, colleague] = await Promise.all([
      createSubmission('pending'),
      createModerator(context),
    ]);
    const results = await Promise.allSettled([
      moderatePlace(place, 'publish'),
      moderatePlace(place, 'reject', colleague),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await readAuditLog(place.id)).toHaveLength(1);
  });

  test.each(['reject', 'unpublish'])('%s needs a reason', async (action) => {
    await expect(
      callHandler(context, moderator, 'moderatePlace', { placeId: 'any', action }),
    ).rejects.toHaveProperty('details.reason', 'reasonRequired');
  });

  test('refuses a withdrawn place', async () => {
    await expect(moderatePlace({ id: createId() }, 'publish')).rejects.toHaveProperty(
      'details.reason',
      'placeNotFound',
    );
  });
});

describe('editPlace', () => {
  const TERMS = { priceFrom: 19.99, currency: 'EUR', refundPercent: 50, refundNote: null };
  let place;
  beforeEach(async () => {
    place = await createSubmission('published', { photoUrls: [await createPhoto(context)] });
  });
  const editPlace = (overrides) =>
    callWithPlaceTrigger(context, moderator, 'editPlace', {
      placeId: place.id,
      content: place,
      photoUrls: place.photoUrls,
      inAppBooking: null,
      ...overrides,
    });

  test('a moved pin updates the time zone and the index', async () => {
    await editPlace({ content: { ...place, lat: -12.05, lng: -77.04 } });
    expect((await readPlace(place)).timeZone).toBe('America/Lima');
    expect(await readSummary(place)).toMatchObject({ lat: -12.05, lng: -77.04 });
  });

  test('a repeated edit is logged once, with its changed fields', async () => {
    await editPlace({ content: { ...place, name: 'New name' } });
    await editPlace({ content: { ...place, name: 'New name' } });
    expect(await readAuditLog(place.id)).toMatchObject([
      { action: 'edit', details: { changedFields: ['name'] } },
    ]);
  });

  test('turns in-app booking on', async () => {
    await editPlace({ inAppBooking: TERMS });
    expect(await readPlace(place)).toMatchObject({ bookingMode: 'in_app', ...TERMS });
  });

  test('turning in-app booking off removes the price', async () => {
    await editPlace({ inAppBooking: TERMS });
    await editPlace({ content: { ...place, partnerUrl: 'example.org/book' } });
    expect(await readPlace(place)).toMatchObject({ bookingMode: 'partner_link', priceFrom: null });
  });

  test('a removed photo is deleted', async () => {
    await editPlace({ photoUrls: [await createPhoto(context, moderator.id)] });
    expect(await readDocument(context, place.photoUrls[0])).toBeUndefined();
  });

  test('an imported place may stay without photos and an address', async () => {
    place = await createPlace(context, { isImported: true, address: '' });
    await editPlace({ content: { ...place, name: 'New name' } });
    expect((await readSummary(place)).name).toBe('New name');
  });

  test.each([
    ['photoRequired', { photoUrls: [] }],
    ['photoNotFound', { photoUrls: ['/photos/missing'] }],
    ['invalidInput', { photoUrls: ['https://example.org/photos/a'] }],
    ['amountTooPrecise', { inAppBooking: { ...TERMS, currency: 'JPY' } }],
    ['currencyRequired', { inAppBooking: { ...TERMS, currency: 'ABC' } }],
    ['refundPercentInvalid', { inAppBooking: { ...TERMS, refundPercent: 101 } }],
  ])('refuses with %s', async (reason, overrides) => {
    await expect(editPlace(overrides)).rejects.toHaveProperty('details.reason', reason);
  });
});

describe('reports', () => {
  let place;
  let report;
  beforeEach(async () => {
    place = await createSubmission('published');
    report = await addReport();
  });
  const addReport = () => createReport(context, { id: createId() }, place);
  const readQueueEntry = () => readDocument(context, `reportQueue/${place.id}`);
  const resolveReport = (resolution) =>
    callHandler(context, moderator, 'resolveReports', {
      placeId: place.id,
      reportIds: [report.id],
      resolution,
      reason: REASON,
    });

  test('the third open report makes the place urgent, and it stays published', async () => {
    await addReport();
    expect(await readQueueEntry()).toMatchObject({ openReportCount: 2, isUrgent: false });
    await addReport();
    expect(await readQueueEntry()).toMatchObject({ openReportCount: 3, isUrgent: true });
    expect((await readPlace(place)).status).toBe('published');
  });

  test('upholding twice unpublishes once', async () => {
    await resolveReport('upheld');
    expect(await resolveReport('upheld')).toEqual({ resolvedCount: 0 });
    expect(await readOutcome(place)).toEqual({
      status: 'unpublished',
      rejectReason: REASON,
      publishedPlaceCount: 2,
      isIndexed: false,
    });
  });

  test('dismissing resolves the report and keeps the place', async () => {
    await resolveReport('dismissed');
    expect(await findDocuments(context, 'reports', { placeId: place.id })).toMatchObject([
      { status: 'dismissed', resolvedBy: moderator.id },
    ]);
    expect(await readQueueEntry()).toBeUndefined();
    expect((await readPlace(place)).status).toBe('published');
  });

  test('a report that the moderator has not read stays open', async () => {
    await addReport();
    await resolveReport('dismissed');
    expect(await readQueueEntry()).toMatchObject({ openReportCount: 1 });
  });
});

describe('donations', () => {
  const saveDonation = (donationId, overrides) =>
    callHandler(context, moderator, 'saveDonation', {
      donationId,
      donation: buildDonation(overrides),
    });

  test('saving an id again edits its record', async () => {
    await saveDonation('edited', { projectName: 'Wells', amount: 10 });
    await saveDonation('edited', { projectName: 'Wells', amount: 12.5 });
    expect(await findDocuments(context, 'donations', { projectName: 'Wells' })).toMatchObject([
      { amount: 12.5 },
    ]);
  });

  test('a deleted record stays only in the audit log', async () => {
    await saveDonation('deleted');
    await callHandler(context, moderator, 'deleteDonation', { donationId: 'deleted' });
    expect(await readDocument(context, 'donations/deleted')).toBeUndefined();
    expect(await findDocuments(context, 'auditLog', { action: 'deleteDonation' })).toMatchObject([
      { details: buildDonation() },
    ]);
  });

  test.each([
    ['amountInvalid', { amount: -1 }],
    ['amountTooPrecise', { amount: 1.005 }],
    ['periodRequired', { period: '2026-Q5' }],
    ['countryRequired', { countryCode: 'ZZ' }],
  ])('refuses with %s', async (reason, overrides) => {
    await expect(saveDonation('invalid', overrides)).rejects.toHaveProperty(
      'details.reason',
      reason,
    );
  });
});
