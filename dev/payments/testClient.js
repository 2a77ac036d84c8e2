import { createHttpPaymentGateway } from '../../functions/bookings/httpPaymentGateway.js';
import { toMinorUnits } from '../../functions/domain/money.js';
import { PAYMENT_KEYS, TEST_CARDS } from './testCards.js';

/** Returns the production gateway, pointed at the fake service at `serviceUrl`. */
export function createTestGateway(serviceUrl, options) {
  return createHttpPaymentGateway({ serviceUrl, secretKey: PAYMENT_KEYS.secretKey, ...options });
}

/** Resolves to a token that pays `{ amount, currency }`, as the app obtains one. */
export async function createTestToken(
  serviceUrl,
  { amount, currency },
  number = TEST_CARDS.success,
) {
  const response = await fetch(`${serviceUrl}/v1/tokens`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${PAYMENT_KEYS.publicKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ card: { number }, amount: toMinorUnits(amount, currency), currency }),
  });
  const token = await response.json();
  return token.id;
}
