import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 12_000;

const chargeSchema = z.object({
  id: z.string(),
  status: z.enum(['succeeded', 'declined', 'voided', 'processing']),
});
const refundSchema = z.object({ id: z.string(), status: z.literal('succeeded') });

/**
 * Returns the PaymentGateway for the service described in docs/payments.md, or null without a
 * `serviceUrl`. A rejected promise means that the result is unknown, never that no money moved.
 */
export function createHttpPaymentGateway({
  serviceUrl,
  secretKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  if (!serviceUrl) return null;

  async function postJson(path, idempotencyKey, body, responseSchema) {
    const response = await fetch(serviceUrl.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${secretKey}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`POST ${path} returned HTTP ${response.status}.`);
    return responseSchema.parse(await response.json());
  }

  return {
    createCharge: ({ idempotencyKey, token, minorUnits, currency }) =>
      postJson(
        '/v1/charges',
        idempotencyKey,
        { token, amount: minorUnits, currency },
        chargeSchema,
      ),

    /** Voids a key that has no charge, so that a request still in transit cannot charge later. */
    lookUpCharge: ({ idempotencyKey }) =>
      postJson('/v1/charges/lookup', idempotencyKey, {}, chargeSchema),

    createRefund: ({ idempotencyKey, chargeId, minorUnits }) =>
      postJson('/v1/refunds', idempotencyKey, { chargeId, amount: minorUnits }, refundSchema),
  };
}
