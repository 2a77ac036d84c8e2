import { addMinutes } from 'date-fns/addMinutes';

import { TEST_CARDS } from '../../dev/payments/testCards.js';
import { createTestGateway } from '../../dev/payments/testClient.js';
import { settleBookings } from '../../functions/bookings/maintenance.js';
import { handleAccountDeleted } from '../../functions/users/accountDeletion.js';
import {
  createPaidBooking,
  getPlaceDate,
  prepareCheckout,
} from '../support/bookings/bookingFixtures.js';
import { setUpPaymentTests } from '../support/bookings/setUpPaymentTests.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments, searchDatabase } from '../support/server/documents.js';
import { createUser } from '../support/server/factories.js';

jest.mock('firebase-functions/logger');

const context = setUpPaymentTests();

const listBookings = () => findDocuments(context, 'bookings');
const listPayments = () => context.paymentService.ledger.listPayments();
const injectFault = (operation, kind) => context.paymentService.faults.push({ operation, kind });
const runScheduledFunction = () => settleBookings(context, addMinutes(new Date(), 5));
const updatePlace = ({ id }, fields) => context.firestore.doc(`places/${id}`).update(fields);

/** Leaves a charge that succeeded without the server knowing it. */
async function createUnknownCharge(options) {
  injectFault('createCharge', 'dropReply');
  injectFault('lookUpCharge', 'refuse');
  return createPaidBooking(context, options);
}

describe('createBooking', () => {
  test('stores a requested booking with the terms of the place', async () => {
    const { user } = await createPaidBooking(context, { place: { refundPercent: 80 } });

    expect(await listBookings()).toMatchObject([
      {
        userId: user.id,
        status: 'requested',
        amount: 76,
        currency: 'EUR',
        refundPercent: 80,
        time: null,
      },
    ]);
  });

  test.each([
    [1500, 'JPY', 2, 3000],
    [19.99, 'EUR', 1, 1999],
    [1.1, 'JOD', 3, 3300],
  ])('charges %d %s for %d as %d minor units', async (priceFrom, currency, partySize, amount) => {
    await createPaidBooking(context, {
      place: { category: 'restaurant', priceFrom, currency },
      request: { partySize },
    });

    expect(listPayments()).toMatchObject([{ amount, currency }]);
  });

  test('creates no booking for a declined card', async () => {
    const checkout = await prepareCheckout(context, { cardNumber: TEST_CARDS.decline });

    expect(await checkout.submit()).toEqual({ outcome: 'notCharged' });
    expect(await listBookings()).toEqual([]);
  });

  test.each([
    [{ priceFrom: 39 }, 'quoteChanged'],
    [{ currency: 'USD' }, 'quoteChanged'],
    [{ refundPercent: 0 }, 'quoteChanged'],
    [{ bookingMode: 'none' }, 'placeNotBookable'],
    [{ status: 'unpublished' }, 'placeNotBookable'],
  ])('charges nothing after the place changed to %j', async (fields, reason) => {
    const checkout = await prepareCheckout(context);
    await updatePlace(checkout.place, fields);

    await expect(checkout.submit()).rejects.toMatchObject({ details: { reason } });
    expect(listPayments()).toEqual([]);
  });

  test.each([
    ['startDateInPast', { startDate: getPlaceDate(-1) }],
    ['startDateTooFar', { startDate: '2090-01-01', endDate: '2099-01-01' }],
    ['stayTooLong', { endDate: getPlaceDate(45) }],
    ['partySizeInvalid', { partySize: 21 }],
    ['bookingNoteTooLong', { note: 'a'.repeat(301) }],
  ])('refuses with %s before payment', async (reason, overrides) => {
    const checkout = await prepareCheckout(context);

    await expect(checkout.submit(overrides)).rejects.toMatchObject({ details: { reason } });
    expect(listPayments()).toEqual([]);
  });

  test('refuses when no payment service is configured', async () => {
    const checkout = await prepareCheckout({ ...context, paymentGateway: createTestGateway('') });

    await expect(checkout.submit()).rejects.toMatchObject({
      details: { reason: 'placeNotBookable' },
    });
  });
});

describe('a fault during payment', () => {
  test('a double tap charges once', async () => {
    const checkout = await prepareCheckout(context);

    const results = await Promise.all([checkout.submit(), checkout.submit()]);

    expect(results).toEqual([{ outcome: 'booked' }, { outcome: 'booked' }]);
    expect(listPayments()).toHaveLength(1);
  });

  test('a lost reply to the charge is looked up and booked', async () => {
    const checkout = await prepareCheckout(context);
    injectFault('createCharge', 'dropReply');

    expect(await checkout.submit()).toEqual({ outcome: 'booked' });
  });

  test('a charge that the service never received is reported as not charged', async () => {
    const checkout = await prepareCheckout(context);
    injectFault('createCharge', 'refuse');

    expect(await checkout.submit()).toEqual({ outcome: 'notCharged' });
  });

  test('a service that never answers leaves the outcome unknown', async () => {
    const paymentGateway = createTestGateway(context.paymentServiceUrl, { timeoutMs: 100 });
    const checkout = await prepareCheckout({ ...context, paymentGateway });
    injectFault('createCharge', 'stall');
    injectFault('lookUpCharge', 'stall');

    expect(await checkout.submit()).toEqual({ outcome: 'unknown' });
  });

  test('a failed write after the charge is completed by the scheduled function', async () => {
    const checkout = await prepareCheckout(context);
    const { createCharge } = context.paymentGateway;
    const transactionSpy = jest.spyOn(context.firestore, 'runTransaction');
    context.paymentGateway.createCharge = (charge) => {
      transactionSpy.mockRejectedValue(new Error('Injected write failure'));
      return createCharge(charge);
    };
    expect(await checkout.submit()).toEqual({ outcome: 'unknown' });
    transactionSpy.mockRestore();

    await runScheduledFunction();

    expect(await listBookings()).toMatchObject([{ status: 'requested' }]);
  });

  test('a place unpublished before the charge is known gets a declined, refunded booking', async () => {
    const { place } = await createUnknownCharge();
    await updatePlace(place, { status: 'unpublished' });

    await runScheduledFunction();

    expect(await listBookings()).toMatchObject([
      { status: 'declined', refundStatus: 'refunded', refundAmount: 76 },
    ]);
  });

  test('an account deleted before the charge is known is refunded anonymously', async () => {
    const { user } = await createUnknownCharge({ request: { note: 'Nut allergy' } });
    await handleAccountDeleted(context, { uid: user.id });

    await runScheduledFunction();

    expect(listPayments()).toMatchObject([{ refundedAmount: 7600 }]);
    expect(await searchDatabase(context, [user.id, 'Nut allergy'])).toEqual([
      `deletedUsers/${user.id}`,
    ]);
  });

  test('the scheduled function leaves an attempt alone while it may be under way', async () => {
    const checkout = await createUnknownCharge();

    await settleBookings(context);

    expect(await listBookings()).toEqual([]);
    await checkout.call('checkPayment');
  });
});

describe('checkPayment', () => {
  test('books a charge whose reply was lost', async () => {
    const checkout = await createUnknownCharge();

    expect(await checkout.call('checkPayment')).toEqual({ outcome: 'booked' });
  });

  test('keeps a delayed createBooking from charging after "not charged"', async () => {
    const checkout = await prepareCheckout(context);
    expect(await checkout.call('checkPayment')).toEqual({ outcome: 'notCharged' });

    await checkout.submit();

    expect(listPayments()).toEqual([]);
  });

  test('keeps a charge in transit from succeeding after "not charged"', async () => {
    const checkout = await prepareCheckout(context);
    const { createCharge } = context.paymentGateway;
    context.paymentGateway.createCharge = async (charge) => {
      await checkout.call('checkPayment');
      return createCharge(charge);
    };

    expect(await checkout.submit()).toEqual({ outcome: 'notCharged' });
    expect(listPayments()).toEqual([]);
  });

  test("refuses another user's payment", async () => {
    const { bookingId } = await createPaidBooking(context);

    const checkPromise = callHandler(context, await createUser(context), 'checkPayment', {
      bookingId,
    });

    await expect(checkPromise).rejects.toMatchObject({ details: { reason: 'bookingNotFound' } });
  });
});
