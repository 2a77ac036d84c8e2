import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { getPairId } from '../../../functions/domain/documentId.js';
import { getGeohash } from '../../../functions/domain/geo.js';
import { createInviteCode, INVITE_CODE_LENGTH } from '../../../functions/domain/invite.js';
import { savePhoto } from '../../../functions/photos/photoStore.js';
import { getDerivedPlaceFields } from '../../../functions/placeIndex/getDerivedPlaceFields.js';
import { writePlaceIndex } from '../../../functions/placeIndex/writePlaceIndex.js';
import { getPublicationFields } from '../../../functions/places/publicationFields.js';
import { syncReportQueue } from '../../../functions/reports/reportQueue.js';
import { getQuotaRef } from '../../../functions/runtime/dailyQuota.js';
import { buildProfile } from '../../../functions/users/profiles.js';
import { enqueueForReview } from '../../../functions/voting/reviewQueue.js';

// Each factory takes a context from serverContext.js and returns `{ id, ...fields }`.

export function createId() {
  return randomBytes(8).toString('hex');
}

/** Creates an account with its profile. The result also has `email` and `password`. */
export async function createUser({ auth, firestore }, overrides = {}) {
  const id = `user${createId()}`;
  const displayName = overrides.displayName ?? `Member ${createId()}`;
  const profile = { ...buildProfile({ displayName }), ...overrides };
  const credentials = { email: `${createId()}@wendwell.test`, password: 'test-password' };
  // The profile goes first, so that the Auth trigger finds it and leaves it alone.
  await firestore.doc(`users/${id}`).set(profile);
  await auth.createUser({ uid: id, ...credentials });
  if (profile.role === 'moderator') await auth.setCustomUserClaims(id, { role: 'moderator' });
  return { id, ...credentials, ...profile };
}

export function createVoter(context, overrides) {
  return createUser(context, { publishedPlaceCount: 5, ...overrides });
}

export function createModerator(context, overrides) {
  return createUser(context, { role: 'moderator', ...overrides });
}

/** Returns a sharp pipeline for a plain image. */
export function buildImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'seagreen' } });
}

/** Stores a photo and returns its URL path. */
export async function createPhoto({ firestore }, ownerId = null) {
  const bytes = await buildImage().jpeg().toBuffer();
  return savePhoto(firestore, { photoId: createId(), ownerId, bytes });
}

/** Returns valid input for placeContentSchema, with a unique name. */
export function buildPlaceContent(overrides) {
  return {
    name: `Homestay ${createId()}`,
    category: 'accommodation',
    description: 'Four rooms run by a farming family, who keep the terraces in rice.',
    impactTags: ['local-owned', 'organic'],
    lat: -8.5069,
    lng: 115.2625,
    address: 'Jalan Subak 4',
    town: 'Ubud',
    countryCode: 'ID',
    website: null,
    partnerUrl: null,
    ...overrides,
  };
}

/** Creates a place, published and without a submitter by default, with its index or queue entry. */
export async function createPlace({ firestore }, overrides = {}) {
  const id = createId();
  const now = Timestamp.now();
  const content = buildPlaceContent(overrides);
  const wasPublished = !['pending', 'rejected'].includes(overrides.status);
  const fields = {
    geohash: getGeohash(content),
    bookingMode: 'none',
    photoUrls: [],
    submittedBy: null,
    createdAt: now,
    ...(wasPublished && {
      ...getPublicationFields(overrides.publishedAt ?? now),
      ...getDerivedPlaceFields(content),
      updatedAt: now,
    }),
    ...content,
  };
  const place = { id, ...fields };
  const batch = firestore.batch().set(firestore.doc(`places/${id}`), fields);
  if (place.status === 'published') writePlaceIndex(firestore, batch, [place]);
  await batch.commit();
  if (place.status === 'pending') await enqueueForReview(firestore, place);
  return place;
}

async function createDocument({ firestore }, collectionId, id, fields) {
  await firestore.collection(collectionId).doc(id).set(fields);
  return { id, ...fields };
}

export function createFavourite(context, user, place) {
  const fields = { userId: user.id, placeId: place.id, createdAt: Timestamp.now() };
  return createDocument(context, 'favourites', getPairId(user.id, place.id), fields);
}

export function createFollow(context, follower, followee) {
  const fields = { followerId: follower.id, followeeId: followee.id, createdAt: Timestamp.now() };
  return createDocument(context, 'follows', getPairId(follower.id, followee.id), fields);
}

export async function createReport(context, reporter, place, overrides) {
  const report = await createDocument(context, 'reports', getPairId(reporter.id, place.id), {
    placeId: place.id,
    reporterId: reporter.id,
    reason: 'closed',
    comment: null,
    status: 'open',
    createdAt: Timestamp.now(),
    ...overrides,
  });
  await syncReportQueue(context.firestore, place.id);
  return report;
}

/** Gives `inviter` an invite code and returns it. */
export async function createInvite(context, inviter) {
  const inviteCode = createInviteCode(randomBytes(INVITE_CODE_LENGTH));
  const invite = { inviterId: inviter.id, createdAt: Timestamp.now() };
  await createDocument(context, 'invites', inviteCode, invite);
  await createDocument(context, 'userSettings', inviter.id, { inviteCode });
  return inviteCode;
}

export function buildDonation(overrides) {
  return {
    projectName: 'Village water filters',
    countryCode: 'KH',
    amount: 3900,
    currency: 'EUR',
    period: '2026-Q4',
    note: null,
    ...overrides,
  };
}

/** Uses up a daily limit, for tomorrow too, in case the test runs across midnight. */
export async function exhaustQuota(context, user, quotaName, dailyLimit) {
  for (const date of [new Date(), addHours(new Date(), 1)]) {
    await getQuotaRef(context.firestore, user.id, quotaName, date).set({ useCount: dailyLimit });
  }
}

/** Creates `followerCount` follows of `followee`, from user ids that have no account. */
export async function createFollowers({ firestore }, followee, followerCount) {
  for (const followerIds of chunk(Array.from({ length: followerCount }, createId), 500)) {
    const batch = firestore.batch();
    for (const followerId of followerIds) {
      const follow = { followerId, followeeId: followee.id, createdAt: Timestamp.now() };
      batch.set(firestore.doc(`follows/${getPairId(followerId, followee.id)}`), follow);
    }
    await batch.commit();
  }
}
