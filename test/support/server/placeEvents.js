import { handlePlaceWritten } from '../../../functions/places/placeTrigger.js';
import { callHandler } from './callHandler.js';
import { readDocument } from './documents.js';

/** Runs a callable that writes `data.placeId`, and returns the trigger's event without handling it. */
export async function capturePlaceEvent(context, user, name, data) {
  const before = await readDocument(context, `places/${data.placeId}`);
  await callHandler(context, user, name, data);
  const after = await readDocument(context, `places/${data.placeId}`);
  return { id: data.placeId, before, after };
}

/** Runs a callable that writes `data.placeId`, then the trigger, as production would. */
export async function callWithPlaceTrigger(context, user, name, data) {
  const event = await capturePlaceEvent(context, user, name, data);
  await handlePlaceWritten(context, event);
  return event;
}
