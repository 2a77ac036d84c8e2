import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createReasonError } from '../common/firebase/errors';

const MAX_EDGE_PIXELS = 1600;
const MAX_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];
// iOS reports the result while the picker is still closing. Unmounting the Modal that presented it
// during that animation can freeze the app.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 600 : 0;

async function renderWithinMaxEdge(uri) {
  // The picker can report dimensions before EXIF rotation, so they are read from the decoded image.
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) <= MAX_EDGE_PIXELS) return image;
    const longEdge = image.width >= image.height ? 'width' : 'height';
    const resizedImage = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync();
    image.release();
    return resizedImage;
  } finally {
    context.release();
  }
}

/** Re-encodes every photo, since that is what removes its EXIF data, including the position. */
async function compressPhoto(uri) {
  const image = await renderWithinMaxEdge(uri);
  let savedPhoto;
  for (const quality of JPEG_QUALITIES) {
    savedPhoto = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    if (savedPhoto.base64.length * (3 / 4) < MAX_BYTE_COUNT) break;
  }
  image.release();
  return savedPhoto.uri;
}

async function compressPhotos({ canceled, assets }, limit) {
  const uris = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of canceled ? [] : assets.slice(0, limit)) {
    uris.push(await compressPhoto(asset.uri));
  }
  return uris;
}

async function processResult(result, limit) {
  const dismissal = new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
  try {
    return await compressPhotos(result, limit);
  } finally {
    await dismissal;
  }
}

export const photoPicker = {
  /** Opens the system picker, which needs no permission. */
  async pickPhotos({ limit }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return processResult(result, limit);
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      throw createReasonError('cameraDenied', 'The camera permission was denied');
    }
    return processResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
  },
};
