import { createPaymentContext, readLedgers } from './paymentContext.js';

/**
 * Returns a context that is refilled before each test with an empty project and payment service.
 * Every test must end with the service's ledger equal to the bookings.
 */
export function setUpPaymentTests() {
  const context = {};

  beforeEach(async () => {
    Object.assign(context, await createPaymentContext());
  });

  afterEach(async () => {
    await context.paymentService.stop();
    const { servicePayments, bookingPayments } = await readLedgers(context);
    expect(bookingPayments).toEqual(servicePayments);
  });

  return context;
}
