import { Router } from 'express';

import { requireKey } from './requireKey.js';
import { PAYMENT_KEYS } from './testCards.js';

/**
 * The routes that the functions call. Each of `faults` is `{ operation, kind, idempotencyKey? }` and
 * applies to the next matching request: 'refuse' answers 503 and does nothing, 'stall' does nothing
 * and never answers, and 'dropReply' does the work and then closes the connection.
 */
export function createChargeRoutes(ledger, faults) {
  const router = Router();

  function takeFaultKind(operation, idempotencyKey) {
    const index = faults.findIndex(
      (fault) =>
        fault.operation === operation &&
        (fault.idempotencyKey ?? idempotencyKey) === idempotencyKey,
    );
    return index === -1 ? null : faults.splice(index, 1)[0].kind;
  }

  function queueLostReplyFaults(request, response, next) {
    const token = ledger.state.tokens[request.body.token];
    if (token?.cardKind === 'lostReply' && token.status === 'ready') {
      const idempotencyKey = request.get('Idempotency-Key');
      faults.push(
        { operation: 'createCharge', kind: 'dropReply', idempotencyKey },
        { operation: 'lookUpCharge', kind: 'refuse', idempotencyKey },
        { operation: 'lookUpCharge', kind: 'refuse', idempotencyKey },
      );
    }
    next();
  }

  function createHandler(operation) {
    return (request, response) => {
      const idempotencyKey = request.get('Idempotency-Key');
      if (!idempotencyKey) return response.sendStatus(400);
      const faultKind = takeFaultKind(operation, idempotencyKey);
      if (faultKind === 'refuse') return response.sendStatus(503);
      if (faultKind === 'stall') return undefined;

      const result = ledger[operation](idempotencyKey, request.body);
      if (faultKind === 'dropReply') return request.socket.destroy();
      return result ? response.json(result) : response.sendStatus(422);
    };
  }

  router.use(requireKey(PAYMENT_KEYS.secretKey));
  router.post('/v1/charges', queueLostReplyFaults, createHandler('createCharge'));
  router.post('/v1/charges/lookup', createHandler('lookUpCharge'));
  router.post('/v1/refunds', createHandler('createRefund'));
  return router;
}
