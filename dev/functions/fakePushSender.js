import { FieldValue, getFirestore } from 'firebase-admin/firestore';

/** Queues messages in Firestore, where dev/push-fake.js picks them up. */
export const fakePushSender = {
  async send(messages) {
    const firestore = getFirestore();
    const batch = firestore.batch();
    for (const { token, title, body, data } of messages) {
      const messageRef = firestore.collection('devPushMessages').doc();
      batch.create(messageRef, {
        token,
        title,
        body,
        data,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
    return { invalidTokens: [] };
  },
};
