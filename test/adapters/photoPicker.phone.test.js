import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { photoPicker } from '../../adapters/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A saved file's URI states its size and quality, and its byte count is pixels × quality × density. */
function mockLibraryPhoto({ width, height, density = 0.3 }) {
  let scale = 1;
  const context = {
    release() {},
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    renderAsync: async () => ({
      width: width * scale,
      height: height * scale,
      release() {},
      saveAsync: async ({ compress }) => ({
        uri: `${width * scale}x${height * scale}@${compress}`,
        base64: { length: (width * height * scale ** 2 * compress * density * 4) / 3 },
      }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'original' }],
  });
}

test.each([
  ['a landscape photo is resized by its width', { width: 4000, height: 3000 }, '1600x1200@0.8'],
  ['a portrait photo is resized by its height', { width: 3000, height: 4000 }, '1200x1600@0.8'],
  ['a small photo is re-encoded at its own size', { width: 800, height: 600 }, '800x600@0.8'],
  [
    'a detailed photo loses quality until it is under 1 MB',
    { width: 1600, height: 1200, density: 1 },
    '1600x1200@0.4',
  ],
])('%s', async (_description, photo, expectedUri) => {
  mockLibraryPhoto(photo);

  expect(await photoPicker.pickPhotos({ limit: 6 })).toEqual([expectedUri]);
});

test('the library opens without a permission request', async () => {
  mockLibraryPhoto({ width: 800, height: 600 });

  await photoPicker.pickPhotos({ limit: 1 });

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('cancelling gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos({ limit: 6 })).toEqual([]);
});

test("on iOS the result waits for the picker's closing animation", async () => {
  jest.useFakeTimers();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResult = jest.fn();

  photoPicker.pickPhotos({ limit: 6 }).then(onResult);
  await jest.advanceTimersByTimeAsync(500);
  jest.useRealTimers();

  expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('a denied camera permission is named in the error', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ reason: 'cameraDenied' });
});
