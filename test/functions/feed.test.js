import { handleFavouriteWritten } from '../../functions/favourites/favouriteTrigger.js';
import { handlePlaceWritten } from '../../functions/places/placeTrigger.js';
import { PAGE_SIZE } from '../../functions/runtime/queries.js';
import { handleFollowWritten } from '../../functions/social/followTrigger.js';
import { findDocuments, readDocument } from '../support/server/documents.js';
import {
  createFavourite,
  createFollow,
  createFollowers,
  createModerator,
  createPlace,
  createUser,
} from '../support/server/factories.js';
import { callWithPlaceTrigger, capturePlaceEvent } from '../support/server/placeEvents.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const context = createIsolatedContext();
let moderator;
let follower;
let actor;
let follow;
beforeAll(async () => {
  moderator = await createModerator(context);
});
beforeEach(async () => {
  [follower, actor] = await Promise.all([createUser(context), createUser(context)]);
  follow = await createFollow(context, follower, actor);
});

const readFeed = () => findDocuments(context, 'feed', { ownerId: follower.id });
const submitPlace = () => createPlace(context, { status: 'pending', submittedBy: actor.id });
const moderatePlace = (place, action) =>
  callWithPlaceTrigger(context, moderator, 'moderatePlace', {
    placeId: place.id,
    action,
    reason: 'Closed.',
  });

async function addFavourite(place) {
  const favourite = await createFavourite(context, actor, place);
  await handleFavouriteWritten(context, { after: favourite });
  return favourite;
}

async function removeFavourite(favourite) {
  await context.firestore.doc(`favourites/${favourite.id}`).delete();
  await handleFavouriteWritten(context, { before: favourite });
}

async function removeFollow() {
  await context.firestore.doc(`follows/${follow.id}`).delete();
  await handleFollowWritten(context, { before: follow });
}

describe('publication', () => {
  test('gives a follower a new_place item and a notification', async () => {
    const place = await submitPlace();
    await moderatePlace(place, 'publish');

    expect(await readFeed()).toMatchObject([
      { type: 'new_place', actorId: actor.id, placeId: place.id },
    ]);
    expect(await findDocuments(context, 'notifications', { userId: follower.id })).toMatchObject([
      { kind: 'followeePublished', actorName: actor.displayName, placeName: place.name },
    ]);
  });

  test('the moderator’s call does no fan-out itself', async () => {
    await capturePlaceEvent(context, moderator, 'moderatePlace', {
      placeId: (await submitPlace()).id,
      action: 'publish',
    });
    expect(await readFeed()).toEqual([]);
  });

  test('a repeated fan-out over several pages reaches each follower once', async () => {
    await createFollowers(context, actor, PAGE_SIZE);
    const place = await submitPlace();
    await handlePlaceWritten(context, await moderatePlace(place, 'publish'));

    expect(await findDocuments(context, 'feed', { placeId: place.id })).toHaveLength(PAGE_SIZE + 1);
    expect(await findDocuments(context, 'notifications', { actorId: actor.id })).toHaveLength(
      PAGE_SIZE + 1,
    );
  });

  test('a late event adds no item for a place that was unpublished since', async () => {
    const place = await submitPlace();
    const publicationEvent = await moderatePlace(place, 'publish');
    await moderatePlace(place, 'unpublish');
    await handlePlaceWritten(context, publicationEvent);
    expect(await readFeed()).toEqual([]);
  });

  test('unpublishing removes items of both types, and restoring returns them', async () => {
    const place = await submitPlace();
    await moderatePlace(place, 'publish');
    await addFavourite(place);

    await moderatePlace(place, 'unpublish');
    expect(await readFeed()).toEqual([]);

    await moderatePlace(place, 'restore');
    expect(await readFeed()).toMatchObject([{ type: 'new_favourite' }, { type: 'new_place' }]);
  });
});

describe('favourites', () => {
  test('toggling makes one item', async () => {
    const place = await createPlace(context);
    await removeFavourite(await addFavourite(place));
    await addFavourite(place);
    expect(await readFeed()).toMatchObject([{ type: 'new_favourite', placeId: place.id }]);
  });

  test('unfavouriting removes the item', async () => {
    await removeFavourite(await addFavourite(await createPlace(context)));
    expect(await readFeed()).toEqual([]);
  });

  test('a late removal event keeps the item of a current favourite', async () => {
    const favourite = await addFavourite(await createPlace(context));
    await handleFavouriteWritten(context, { before: favourite });
    expect(await readFeed()).toHaveLength(1);
  });
});

describe('follows', () => {
  test('following adds recent items about published places only', async () => {
    const discovery = await createPlace(context, { submittedBy: actor.id });
    const savedPlace = await createPlace(context);
    await submitPlace();
    await createFavourite(context, actor, savedPlace);
    await createFavourite(context, actor, await createPlace(context, { status: 'unpublished' }));

    await handleFollowWritten(context, { after: follow });

    expect(await readFeed()).toMatchObject([
      { type: 'new_favourite', placeId: savedPlace.id },
      { type: 'new_place', placeId: discovery.id },
    ]);
  });

  test('a repeated event counts the follow once on both profiles', async () => {
    await handleFollowWritten(context, { after: follow });
    await handleFollowWritten(context, { after: follow });
    expect(await readDocument(context, `users/${actor.id}`)).toMatchObject({
      followerCount: 1,
      followingCount: 0,
    });
    expect(await readDocument(context, `users/${follower.id}`)).toMatchObject({
      followerCount: 0,
      followingCount: 1,
    });
  });

  test('unfollowing removes the items, and a late follow event does not return them', async () => {
    await addFavourite(await createPlace(context));
    await removeFollow();
    await handleFollowWritten(context, { after: follow });
    expect(await readFeed()).toEqual([]);
  });
});
