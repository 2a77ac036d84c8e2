import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Callers store relative paths, because iOS moves the documents directory on each app update.
const getFile = (path) => new File(Paths.document, path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async copyFile(uri, path) {
    await new File(uri).copy(prepareDestination(path), { overwrite: true });
  },

  async downloadFile(url, path) {
    // Android leaves a partial file when a download fails, so it goes to the cache first.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()));
    const byteCount = download.size;
    await download.move(prepareDestination(path), { overwrite: true });
    return byteCount;
  },

  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  readBase64: async (path) => getFile(path).base64(),
  removeFile: async (path) => deleteIfPresent(getFile(path)),
  removeDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
