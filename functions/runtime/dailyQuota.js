import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';
import { createRefusal } from './refusals.js';

/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function formatUtcDay(date) {
  return date.toISOString().slice(0, 10);
}

export function getQuotaRef(firestore, userId, quotaName, date) {
  return firestore.doc(`dailyQuotas/${userId}_${quotaName}_${formatUtcDay(date)}`);
}

/** Counts one use of `quotaName`, and throws once `userId` exceeds `dailyLimit` in a UTC day. */
export async function consumeDailyQuota({ firestore, userId }, quotaName, dailyLimit) {
  const now = new Date();
  const quotaRef = getQuotaRef(firestore, userId, quotaName, now);
  await quotaRef.set(
    { userId, useCount: FieldValue.increment(1), expiresAt: addDays(now, 2) },
    { merge: true },
  );
  const quota = await quotaRef.get();
  if (quota.get('useCount') > dailyLimit) {
    throw createRefusal(
      'resource-exhausted',
      'dailyLimitReached',
      `${quotaName} is limited to ${dailyLimit} uses per user and day.`,
    );
  }
}
