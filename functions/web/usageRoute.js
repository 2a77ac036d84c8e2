import { FieldValue } from 'firebase-admin/firestore';
import { USAGE_EVENTS } from '../domain/usage.js';
import { formatUtcDay } from '../runtime/dailyQuota.js';

/** Counts an event by day. Nothing else in the request is read or stored. */
export function createUsageRoute(firestore) {
  return async (request, response) => {
    const eventName = request.body?.eventName;
    if (!USAGE_EVENTS.includes(eventName)) {
      response.status(400).json({ error: `eventName must be one of ${USAGE_EVENTS.join(', ')}.` });
      return;
    }
    const day = formatUtcDay(new Date());
    await firestore
      .doc(`usageCounts/${day}_${eventName}`)
      .set({ day, eventName, count: FieldValue.increment(1) }, { merge: true });
    response.sendStatus(204);
  };
}
