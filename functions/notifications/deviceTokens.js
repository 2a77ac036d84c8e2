import { hash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

const tokenSchema = z.string().min(1).max(4096);

/** The id is derived from the token, so a token belongs to one account at a time. */
export function getDeviceTokenRef(firestore, token) {
  return firestore.doc(`deviceTokens/${hash('sha256', token)}`);
}

export const registerDeviceToken = {
  access: 'user',
  inputSchema: z.object({
    token: tokenSchema,
    platform: z.enum(['ios', 'android']),
    language: z.enum(['en', 'fr']),
  }),
  dailyLimit: 200,
  async handler({ firestore, userId }, device) {
    const updatedAt = FieldValue.serverTimestamp();
    await getDeviceTokenRef(firestore, device.token).set({ ...device, userId, updatedAt });
  },
};

// Open to guests, so that a device that signed out while offline can still remove its token.
export const unregisterDeviceToken = {
  access: 'guest',
  inputSchema: z.object({ token: tokenSchema }),
  async handler({ firestore }, { token }) {
    await getDeviceTokenRef(firestore, token).delete();
  },
};
