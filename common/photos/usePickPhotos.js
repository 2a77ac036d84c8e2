import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useDependencies } from '../dependencies';
import { createReasonError } from '../firebase/errors';

/** The picker's output is in a cache that the system can purge, so it is copied to `directory`. */
async function storePhoto(files, uri, directory) {
  const id = randomUUID();
  const path = `${directory}/${id}.jpg`;
  try {
    await files.copyFile(uri, path);
  } catch (error) {
    throw createReasonError('storageFull', `Cannot copy a photo to ${path}: ${error.message}`);
  }
  return { id, path };
}

/** `mutate('camera' | 'library')` calls `onPicked` with 1 to `limit` photos, unless cancelled. */
export function usePickPhotos({ directory, limit, onPicked }) {
  const { photoPicker, files } = useDependencies();

  return useMutation({
    mutationFn: async (source) => {
      const uris = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos({ limit }));
      return Promise.all(uris.slice(0, limit).map((uri) => storePhoto(files, uri, directory)));
    },
    onSuccess: (photos) => {
      if (photos.length > 0) onPicked(photos);
    },
  });
}
