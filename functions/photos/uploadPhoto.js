import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { consumeDailyQuota } from '../runtime/dailyQuota.js';
import { getPhotoRef, savePhoto } from './photoStore.js';

const MAX_BASE64_LENGTH = 8_000_000;
export const DAILY_PHOTO_LIMIT = 100;

export const uploadPhoto = {
  access: 'user',
  inputSchema: z.object({
    photoId: documentIdSchema,
    base64: z.string('photoInvalid').max(MAX_BASE64_LENGTH, 'photoTooLarge'),
  }),
  // Decoded images are large, so few are held in one instance at a time.
  options: { memory: '512MiB', concurrency: 4 },
  async handler(context, { photoId, base64 }) {
    const { firestore, userId } = context;
    // Retries on a poor connection must not use up the quota.
    const storedPhoto = await getPhotoRef(firestore, photoId).get();
    if (!storedPhoto.exists) await consumeDailyQuota(context, 'uploadPhoto', DAILY_PHOTO_LIMIT);

    const bytes = Buffer.from(base64, 'base64');
    return { photoUrl: await savePhoto(firestore, { photoId, ownerId: userId, bytes }) };
  },
};
