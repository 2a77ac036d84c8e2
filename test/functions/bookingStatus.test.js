import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import { declinePlaceRequests, settleBookings } from '../../functions/bookings/maintenance.js';
import { getAnswerDeadline } from '../../functions/bookings/paymentAttempts.js';
import { handleAccountDeleted } from '../../functions/users/accountDeletion.js';
import { buildBookingRequest, createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { setUpPaymentTests } from '../support/bookings/setUpPaymentTests.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, readDocument, searchDatabase } from '../support/server/documents.js';
import { createModerator, createPlace, createUser } from '../support/server/factories.js';

jest.mock('firebase-functions/logger');

const context = setUpPaymentTests();

const readBooking = ({ bookingId }) => readDocument(context, `bookings/${bookingId}`);
const getRefundedAmount = () => context.paymentService.ledger.listPayments()[0].refundedAmount;

async function decideBooking({ bookingId }, decision) {
  return callHandler(context, await createModerator(context), 'decideBooking', {
    bookingId,
    decision,
  });
}

describe('cancelBooking', () => {
  test.each([
    [100, 7600],
    [50, 3800],
    [0, 0],
  ])(
    'refunds under the stored terms of %d%%, whatever the place says now',
    async (refundPercent, expected) => {
      const checkout = await createPaidBooking(context, { place: { refundPercent } });
      await context.firestore.doc(`places/${checkout.place.id}`).update({ refundPercent: 10 });

      await checkout.call('cancelBooking');

      expect(getRefundedAmount()).toBe(expected);
    },
  );

  test('refunds once when it is repeated', async () => {
    const checkout = await createPaidBooking(context, { place: { refundPercent: 50 } });

    await checkout.call('cancelBooking');
    await checkout.call('cancelBooking');

    expect(getRefundedAmount()).toBe(3800);
  });

  test('refuses a confirmed booking', async () => {
    const checkout = await createPaidBooking(context);
    await decideBooking(checkout, 'confirm');

    await expect(checkout.call('cancelBooking')).rejects.toMatchObject({
      details: { reason: 'bookingAlreadyAnswered' },
    });
  });

  test("refuses another user's booking", async () => {
    const { bookingId } = await createPaidBooking(context);

    const cancelPromise = callHandler(context, await createUser(context), 'cancelBooking', {
      bookingId,
    });

    await expect(cancelPromise).rejects.toMatchObject({ details: { reason: 'bookingNotFound' } });
  });

  test('racing a confirmation lets exactly one succeed, and refunds only if it won', async () => {
    const checkout = await createPaidBooking(context);
    const moderator = await createModerator(context);

    const [cancellation, confirmation] = await Promise.allSettled([
      checkout.call('cancelBooking'),
      callHandler(context, moderator, 'decideBooking', {
        bookingId: checkout.bookingId,
        decision: 'confirm',
      }),
    ]);

    expect(cancellation.status).not.toBe(confirmation.status);
    expect(getRefundedAmount()).toBe(cancellation.status === 'fulfilled' ? 7600 : 0);
  });

  test.each(['refuse', 'dropReply'])(
    'retries a refund after the fault "%s" and pays it once',
    async (kind) => {
      const checkout = await createPaidBooking(context, { place: { refundPercent: 50 } });
      context.paymentService.faults.push({ operation: 'createRefund', kind });
      await checkout.call('cancelBooking');
      expect(await readBooking(checkout)).toMatchObject({
        status: 'cancelled',
        refundStatus: 'pending',
      });

      await settleBookings(context);

      expect(getRefundedAmount()).toBe(3800);
    },
  );
});

describe('decideBooking', () => {
  test('a decline refunds in full, whatever the terms', async () => {
    const checkout = await createPaidBooking(context, { place: { refundPercent: 0 } });

    await decideBooking(checkout, 'decline');

    expect(getRefundedAmount()).toBe(7600);
  });

  test.each([
    ['confirm', ['bookingConfirmed', 'bookingRequested']],
    ['decline', ['bookingDeclined', 'bookingRequested', 'paymentRefunded']],
  ])('"%s" notifies the traveller of each change', async (decision, expectedKinds) => {
    const checkout = await createPaidBooking(context);

    await decideBooking(checkout, decision);

    const notifications = await findDocuments(context, 'notifications', {
      userId: checkout.user.id,
    });
    expect(notifications.map(({ kind }) => kind).sort()).toEqual(expectedKinds);
  });

  test('an overdue request is declined instead of confirmed', async () => {
    const checkout = await createPaidBooking(context);
    await context.firestore
      .doc(`bookings/${checkout.bookingId}`)
      .update({ answerDueAt: new Date(0) });

    await expect(decideBooking(checkout, 'confirm')).rejects.toMatchObject({
      details: { status: 'declined' },
    });
  });
});

describe('an unanswered request', () => {
  test.each([
    [71, { status: 'requested', refundAmount: null }],
    [
      73,
      { status: 'declined', declineCause: 'expired', refundAmount: 76, refundStatus: 'refunded' },
    ],
  ])('after %d hours is %j', async (hourCount, expected) => {
    const checkout = await createPaidBooking(context, { place: { refundPercent: 0 } });

    await settleBookings(context, addHours(new Date(), hourCount));

    expect(await readBooking(checkout)).toMatchObject(expected);
  });

  test.each([
    ['21:00', '2030-06-13T02:00:00.000Z'],
    [null, '2030-06-13T04:59:00.000Z'],
  ])('with time %s is due at its start in the time zone of the place', (time, expected) => {
    const booking = { startDate: '2030-06-12', time, timeZone: 'America/Lima' };

    expect(getAnswerDeadline(booking, new Date('2030-06-12T12:00Z')).toISOString()).toBe(expected);
  });

  test('is declined and refunded when its place is unpublished', async () => {
    const checkout = await createPaidBooking(context, { place: { refundPercent: 0 } });
    await context.firestore.doc(`places/${checkout.place.id}`).update({ status: 'unpublished' });

    await declinePlaceRequests(context, checkout.place.id);

    expect(await readBooking(checkout)).toMatchObject({
      declineCause: 'placeUnavailable',
      refundAmount: 76,
    });
  });
});

describe('account deletion', () => {
  test('cancels and refunds an open request', async () => {
    const checkout = await createPaidBooking(context);

    await handleAccountDeleted(context, { uid: checkout.user.id });

    expect(await readBooking(checkout)).toMatchObject({
      status: 'cancelled',
      refundStatus: 'refunded',
    });
  });

  test("keeps a confirmed booking without the user's id or note", async () => {
    const checkout = await createPaidBooking(context, { request: { note: 'Nut allergy' } });
    const userId = checkout.user.id;
    await decideBooking(checkout, 'confirm');

    await handleAccountDeleted(context, { uid: userId });

    expect(await readBooking(checkout)).toMatchObject({ status: 'confirmed', amount: 76 });
    expect(await searchDatabase(context, [userId, 'Nut allergy'])).toEqual([
      `deletedUsers/${userId}`,
    ]);
  });
});

describe('recordReferral', () => {
  async function prepareReferral(placeFields) {
    const user = await createUser(context);
    const place = await createPlace(context, placeFields);
    const input = { ...buildBookingRequest(), placeId: place.id, referralId: randomUUID() };
    return () => callHandler(context, user, 'recordReferral', input);
  }

  test('records one unpaid, referred booking however often it is retried', async () => {
    const recordReferral = await prepareReferral({
      bookingMode: 'partner_link',
      partnerUrl: 'https://example.com/book',
    });

    await recordReferral();
    await recordReferral();

    expect(await findDocuments(context, 'bookings')).toMatchObject([
      { status: 'referred', amount: null },
    ]);
  });

  test('refuses a place without a partner link', async () => {
    const recordReferral = await prepareReferral({});

    await expect(recordReferral()).rejects.toMatchObject({
      details: { reason: 'placeNotBookable' },
    });
  });
});
