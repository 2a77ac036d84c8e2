import { fanOutActivity, retractActivity } from '../feed/fanOut.js';
import { syncCount } from '../runtime/derivedFields.js';

export async function handleFavouriteWritten(context, { before, after }) {
  const { firestore } = context;
  const { userId, placeId } = after ?? before;
  const favourites = firestore.collection('favourites').where('placeId', '==', placeId);
  await syncCount(firestore.doc(`places/${placeId}`), 'favouriteCount', favourites);

  const activity = { type: 'new_favourite', actorId: userId, placeId };
  await (after ? fanOutActivity(context, activity) : retractActivity(context, activity));
}
