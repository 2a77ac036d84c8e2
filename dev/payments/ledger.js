import { randomUUID } from 'node:crypto';

import { findKey, sumBy } from 'es-toolkit';

import { TEST_CARDS } from './testCards.js';

function createId(prefix) {
  return `${prefix}_${randomUUID().replaceAll('-', '').slice(0, 16)}`;
}

/** The fake service's records and rules. `state` is plain JSON and holds no card number. */
export function createLedger(state = { tokens: {}, charges: {}, refunds: {} }) {
  function createToken({ card, amount, currency, returnUrl }) {
    const cardKind = findKey(TEST_CARDS, (number) => number === card.number) ?? 'decline';
    const status = cardKind === 'threeDSecure' ? 'requires_authentication' : 'ready';
    const token = { id: createId('tok'), cardKind, status, amount, currency, returnUrl };
    state.tokens[token.id] = token;
    return token;
  }

  function createCharge(idempotencyKey, { token: tokenId, amount, currency }) {
    if (!state.charges[idempotencyKey]) {
      const token = state.tokens[tokenId];
      const isApproved =
        token?.status === 'ready' &&
        token.cardKind !== 'decline' &&
        token.amount === amount &&
        token.currency === currency;
      if (token) token.status = 'used';
      const status = isApproved ? 'succeeded' : 'declined';
      state.charges[idempotencyKey] = { id: createId('ch'), status, amount, currency };
    }
    return state.charges[idempotencyKey];
  }

  function lookUpCharge(idempotencyKey) {
    state.charges[idempotencyKey] ??= { id: createId('ch'), status: 'voided' };
    return state.charges[idempotencyKey];
  }

  /** Returns `{ id, amount, currency, refundedAmount }` for each successful charge. */
  function listPayments() {
    const refunds = Object.values(state.refunds);
    return Object.values(state.charges)
      .filter((charge) => charge.status === 'succeeded')
      .map(({ id, amount, currency }) => {
        const refundedAmount = sumBy(refunds, (refund) =>
          refund.chargeId === id ? refund.amount : 0,
        );
        return { id, amount, currency, refundedAmount };
      });
  }

  /** Returns null when `amount` is more than what remains of the charge. */
  function createRefund(idempotencyKey, { chargeId, amount }) {
    if (!state.refunds[idempotencyKey]) {
      const payment = listPayments().find(({ id }) => id === chargeId);
      if (!payment || !(amount > 0 && amount <= payment.amount - payment.refundedAmount))
        return null;
      state.refunds[idempotencyKey] = { id: createId('re'), status: 'succeeded', chargeId, amount };
    }
    return state.refunds[idempotencyKey];
  }

  return { state, createToken, createCharge, lookUpCharge, createRefund, listPayments };
}
