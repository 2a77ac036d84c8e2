import { serverTimestamp } from 'firebase/firestore';
import { getGeohash } from '../../functions/domain/geo.js';
import { CATEGORIES, IMPACT_TAGS, PLACE_LIMITS } from '../../functions/domain/place.js';
import {
  buildPlaceContent,
  createId,
  createPhoto,
  createPlace,
} from '../support/server/factories.js';
import { EVERYONE, isAllowed, setUpRules } from './setUpRules.js';

const SERVER_OWNED_FIELDS = {
  status: 'published',
  bookingMode: 'in_app',
  priceFrom: 10,
  currency: 'EUR',
  refundPercent: 100,
  refundNote: 'None',
  favouriteCount: 9,
  visitSummary: { travellerCount: 9 },
  timeZone: 'UTC',
  isImported: true,
  rejectReason: null,
  createdAt: new Date(0),
  updatedAt: serverTimestamp(),
  publishedAt: serverTimestamp(),
  unconfirmedSince: serverTimestamp(),
};

const INVALID_FIELDS = [
  ['name', 'a'.repeat(PLACE_LIMITS.nameMin - 1)],
  ['name', 'a'.repeat(PLACE_LIMITS.nameMax + 1)],
  ['description', 'a'.repeat(PLACE_LIMITS.descriptionMin - 1)],
  ['description', 'a'.repeat(PLACE_LIMITS.descriptionMax + 1)],
  ['address', ''],
  ['address', 'a'.repeat(PLACE_LIMITS.addressMax + 1)],
  ['town', 'a'.repeat(PLACE_LIMITS.townMax + 1)],
  ['category', 'casino'],
  ['impactTags', ['certified']],
  ['impactTags', ['organic', 'organic']],
  ['lat', 91],
  ['lat', NaN],
  ['lng', '10'],
  ['geohash', 'a'.repeat(13)],
  ['countryCode', 'Indonesia'],
  ['website', 'javascript:alert(1)'],
  ['website', 'https://example.org/'.padEnd(PLACE_LIMITS.urlMax + 1, 'a')],
  ['bookingMode', 'partner_link'],
  ['photoUrls', []],
  ['photoUrls', ['/photos/missing']],
  ['photoUrls', ['https://example.org/photo.jpg']],
  ['unknownField', true],
];

const { context, users, getClient, findAllowedUsers, createDeletedUser } = setUpRules();

describe('reading places', () => {
  test.each([
    ['published', EVERYONE],
    ['pending', ['voter', 'moderator', 'owner']],
    ['rejected', ['moderator', 'owner']],
    ['unpublished', ['moderator', 'owner']],
  ])('a %s place is readable by %j', async (status, expectedUsers) => {
    const place = await createPlace(context, { status, submittedBy: users.owner.id });
    expect(await findAllowedUsers((client) => client.doc(`places/${place.id}`).get())).toEqual(
      expectedUsers,
    );
  });

  test.each([
    ['published', EVERYONE],
    ['pending', ['voter', 'moderator']],
    ['unpublished', ['moderator']],
  ])('%s places are listed by %j', async (status, expectedUsers) => {
    const listPlaces = (client) => client.collection('places').where('status', '==', status).get();
    expect(await findAllowedUsers(listPlaces)).toEqual(expectedUsers);
  });

  test('a submitter lists their own places of every status', async () => {
    const listPlaces = (client) =>
      client.collection('places').where('submittedBy', '==', users.owner.id).get();
    expect(await findAllowedUsers(listPlaces)).toEqual(['moderator', 'owner']);
  });

  test('everyone can tell that a place does not exist', async () => {
    expect(await findAllowedUsers((client) => client.doc('places/missing').get())).toEqual(
      EVERYONE,
    );
  });
});

describe('writing places', () => {
  let photoUrls;
  beforeAll(async () => {
    const uploads = Array.from({ length: PLACE_LIMITS.photoMax + 1 }, () =>
      createPhoto(context, users.owner.id),
    );
    photoUrls = await Promise.all(uploads);
  });

  function submitPlace(client, overrides) {
    const content = buildPlaceContent();
    return client.doc(`places/${createId()}`).set({
      ...content,
      geohash: getGeohash(content),
      photoUrls: [photoUrls[0]],
      bookingMode: 'none',
      status: 'pending',
      submittedBy: users.owner.id,
      createdAt: serverTimestamp(),
      ...overrides,
    });
  }
  const canSubmit = (overrides) => isAllowed(submitPlace(getClient(users.owner), overrides));

  test('only the named submitter creates a place', async () => {
    expect(await findAllowedUsers(submitPlace)).toEqual(['owner']);
  });

  test.each(CATEGORIES)('accepts a %s with every field at its limit', async (category) => {
    const url = 'https://example.org/'.padEnd(PLACE_LIMITS.urlMax, 'a');
    const fields = {
      category,
      name: 'é'.repeat(PLACE_LIMITS.nameMax),
      description: '京'.repeat(PLACE_LIMITS.descriptionMax),
      address: 'a'.repeat(PLACE_LIMITS.addressMax),
      town: 'a'.repeat(PLACE_LIMITS.townMax),
      impactTags: IMPACT_TAGS,
      website: url,
      partnerUrl: url,
      bookingMode: 'partner_link',
      photoUrls: photoUrls.slice(0, PLACE_LIMITS.photoMax),
    };
    expect(await canSubmit(fields)).toBe(true);
  });

  test.each(Object.entries(SERVER_OWNED_FIELDS))(
    'refuses the server-owned %s',
    async (fieldName, value) => {
      expect(await canSubmit({ [fieldName]: value })).toBe(false);
    },
  );

  test.each(INVALID_FIELDS)('refuses an invalid %s (case %#)', async (fieldName, value) => {
    expect(await canSubmit({ [fieldName]: value })).toBe(false);
  });

  test('refuses more photos than the limit', async () => {
    expect(await canSubmit({ photoUrls })).toBe(false);
  });

  test.each([0, 1, 2, 3, 4, 5])('refuses a photo of another user at index %i', async (index) => {
    const otherPhotoUrl = await createPhoto(context, users.otherUser.id);
    const mixedUrls = photoUrls.slice(0, PLACE_LIMITS.photoMax).with(index, otherPhotoUrl);
    expect(await canSubmit({ photoUrls: mixedUrls })).toBe(false);
  });

  test('refuses a place from a deleted account', async () => {
    const user = await createDeletedUser();
    const fields = { submittedBy: user.id, photoUrls: [await createPhoto(context, user.id)] };
    expect(await isAllowed(submitPlace(getClient(user), fields))).toBe(false);
  });

  test.each([
    ['edits', (placeRef) => placeRef.update({ name: 'Another name' })],
    ['publishes', (placeRef) => placeRef.update({ status: 'published' })],
    ['deletes', (placeRef) => placeRef.delete()],
  ])('no client %s a pending place', async (_, writePlace) => {
    const place = await createPlace(context, { status: 'pending', submittedBy: users.owner.id });
    expect(
      await findAllowedUsers((client) => writePlace(client.doc(`places/${place.id}`))),
    ).toEqual([]);
  });
});
