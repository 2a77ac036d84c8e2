import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';
import { deleteAbandonedPhotos } from '../../functions/photos/photoCleanup.js';
import { getPhotoId, PHOTO_GRACE_DAYS, readPhoto } from '../../functions/photos/photoStore.js';
import { DAILY_PHOTO_LIMIT } from '../../functions/photos/uploadPhoto.js';
import { callHandler } from '../support/server/callHandler.js';
import {
  buildImage,
  createId,
  createPhoto,
  createPlace,
  createUser,
  exhaustQuota,
} from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

const context = createIsolatedContext();
let user;
beforeEach(async () => {
  user = await createUser(context);
});

async function uploadPhoto(bytes, photoId = createId()) {
  const { photoUrl } = await callHandler(context, user, 'uploadPhoto', {
    photoId,
    base64: bytes.toString('base64'),
  });
  return photoUrl;
}
const readBytes = (photoUrl, variant = 'full') =>
  readPhoto(context.firestore, getPhotoId(photoUrl), variant);
const readMetadata = async (photoUrl, variant) =>
  sharp(await readBytes(photoUrl, variant)).metadata();
const createJpeg = (width, height) => buildImage(width, height).jpeg().toBuffer();

describe('uploadPhoto', () => {
  test('stores a 4000x3000 photo with orientation 6 upright, with a thumbnail', async () => {
    const photoUrl = await uploadPhoto(
      await buildImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await readMetadata(photoUrl)).toMatchObject({ width: 1200, height: 1600 });
    expect(await readMetadata(photoUrl, 'thumbnail')).toMatchObject({ width: 360, height: 480 });
  });

  test('removes GPS tags from a photo that needs no resizing', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const bytes = await buildImage(800, 600).withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect(await sharp(bytes).metadata()).toHaveProperty('exif');

    const photoUrl = await uploadPhoto(bytes);

    expect(await readMetadata(photoUrl)).not.toHaveProperty('exif');
    expect(await readMetadata(photoUrl, 'thumbnail')).not.toHaveProperty('exif');
  });

  test('keeps even pure noise under 900 KB', async () => {
    const noise = sharp(randomBytes(1600 * 1600 * 3), {
      raw: { width: 1600, height: 1600, channels: 3 },
    });
    const photoUrl = await uploadPhoto(await noise.threshold().jpeg({ quality: 90 }).toBuffer());
    expect((await readBytes(photoUrl)).length).toBeLessThan(900_000);
  });

  test.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
    const photoUrl = await uploadPhoto(await buildImage().toFormat(format).toBuffer());
    expect((await readMetadata(photoUrl)).format).toBe('jpeg');
  });

  test.each([
    ['an empty file', ''],
    ['text', 'not a photo'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_, text) => {
    await expect(uploadPhoto(Buffer.from(text))).rejects.toHaveProperty(
      'details.reason',
      'photoInvalid',
    );
  });

  test('refuses an oversized file', async () => {
    await expect(uploadPhoto(Buffer.alloc(7_000_000))).rejects.toHaveProperty(
      'details.reason',
      'photoTooLarge',
    );
  });

  test('a repeated photoId keeps the first photo', async () => {
    const photoUrl = await uploadPhoto(await createJpeg(10, 10));
    expect(await uploadPhoto(await createJpeg(20, 20), getPhotoId(photoUrl))).toBe(photoUrl);
    expect((await readMetadata(photoUrl)).width).toBe(10);
  });

  test('refuses the photoId of another user', async () => {
    const photoId = getPhotoId(await createPhoto(context, 'otherUser'));
    await expect(uploadPhoto(await createJpeg(), photoId)).rejects.toHaveProperty(
      'details.reason',
      'photoIdTaken',
    );
  });

  test('refuses a new photo beyond the daily limit', async () => {
    await exhaustQuota(context, user, 'uploadPhoto', DAILY_PHOTO_LIMIT);
    await expect(uploadPhoto(await createJpeg())).rejects.toHaveProperty(
      'details.reason',
      'dailyLimitReached',
    );
  });

  test('a retry does not count towards the daily limit', async () => {
    const photoUrl = await createPhoto(context, user.id);
    await exhaustQuota(context, user, 'uploadPhoto', DAILY_PHOTO_LIMIT);
    expect(await uploadPhoto(await createJpeg(), getPhotoId(photoUrl))).toBe(photoUrl);
  });
});

describe('deleteAbandonedPhotos', () => {
  const afterGracePeriod = addDays(new Date(), PHOTO_GRACE_DAYS + 1);

  test('deletes an unreferenced photo after the grace period', async () => {
    const photoUrl = await createPhoto(context);
    await deleteAbandonedPhotos(context, afterGracePeriod);
    expect([await readBytes(photoUrl), await readBytes(photoUrl, 'thumbnail')]).toEqual([
      null,
      null,
    ]);
  });

  test('keeps a recent upload', async () => {
    const photoUrl = await createPhoto(context);
    await deleteAbandonedPhotos(context);
    expect(await readBytes(photoUrl)).not.toBeNull();
  });

  test.each([
    [
      'a rejected place',
      (photoUrl) => createPlace(context, { status: 'rejected', photoUrls: [photoUrl] }),
    ],
    ['a profile', (avatarUrl) => createUser(context, { avatarUrl })],
  ])('keeps the photo of %s', async (_, createReference) => {
    const photoUrl = await createPhoto(context);
    await createReference(photoUrl);
    await deleteAbandonedPhotos(context, afterGracePeriod);
    expect(await readBytes(photoUrl)).not.toBeNull();
  });
});
