import { createReasonError } from '../../common/firebase/errors';
import { withTimeout } from '../../common/firebase/withTimeout';

async function requestToken({ paymentServiceUrl, paymentPublicKey }, path, body) {
  const response = await fetch(paymentServiceUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${paymentPublicKey}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The payment service returned HTTP ${response.status}`);
  return response.json();
}

async function createAuthenticatedToken({ config, browser }, fields) {
  const body = { ...fields, returnUrl: browser.returnUrl };
  const token = await withTimeout(requestToken(config, '/v1/tokens', body));
  if (token.status !== 'requires_authentication') return token;

  await browser.openAuthSession(token.authenticationUrl, browser.returnUrl);
  return withTimeout(requestToken(config, `/v1/tokens/${encodeURIComponent(token.id)}`));
}

/**
 * Sends `card` straight to the payment service, shows the bank's 3-D Secure page if it asks, and
 * resolves to a single-use token. No money moves here, so every failure is a known non-charge.
 */
export async function createCardToken(dependencies, { card, minorUnits, currency }) {
  const fields = { card, amount: minorUnits, currency };
  const token = await createAuthenticatedToken(dependencies, fields).catch((error) => {
    throw createReasonError('cardNotChecked', `Card token request failed: ${error.message}`);
  });
  if (token.status !== 'ready') {
    throw createReasonError('cardNotApproved', `Card token has status=${token.status}`);
  }
  return token.id;
}
