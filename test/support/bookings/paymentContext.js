import { sortBy } from 'es-toolkit';

import { startFakePaymentService } from '../../../dev/payments/fakePaymentService.js';
import { createTestGateway } from '../../../dev/payments/testClient.js';
import { toMinorUnits } from '../../../functions/domain/money.js';
import { findDocuments } from '../server/documents.js';
import { createIsolatedContext, getStackContext } from '../server/serverContext.js';

function getPaymentFields(paymentServiceUrl) {
  return { paymentServiceUrl, paymentGateway: createTestGateway(paymentServiceUrl) };
}

/** Returns the running stack's context, with its payment service. */
export function getStackPaymentContext() {
  return { ...getStackContext(), ...getPaymentFields(process.env.FAKE_PAYMENT_SERVICE_URL) };
}

/** Returns the context of an empty project, with a `paymentService` of its own that the caller stops. */
export async function createPaymentContext() {
  const paymentService = await startFakePaymentService();
  return { ...createIsolatedContext(), ...getPaymentFields(paymentService.url), paymentService };
}

/** Returns the money moved according to the payment service, and according to the bookings. */
export async function readLedgers(context) {
  const bookings = await findDocuments(context, 'bookings');
  const paidBookings = bookings.filter(({ status }) => status !== 'referred');
  const bookingPayments = paidBookings.map(
    ({ paymentRef, amount, currency, refundStatus, refundAmount }) => ({
      id: paymentRef,
      amount: toMinorUnits(amount, currency),
      currency,
      refundedAmount: refundStatus === 'refunded' ? toMinorUnits(refundAmount, currency) : 0,
    }),
  );
  return {
    servicePayments: sortBy(context.paymentService.ledger.listPayments(), ['id']),
    bookingPayments: sortBy(bookingPayments, ['id']),
  };
}
