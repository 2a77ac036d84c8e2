const objectUrlsByPath = new Map();

const openCache = () => caches.open('preview-files');
const getCacheUrl = (path) => new URL(`/files/${path}`, window.location.origin).href;

async function readBlob(path) {
  const response = await (await openCache()).match(getCacheUrl(path));
  return response?.blob() ?? null;
}

async function downloadFile(url, path) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} returned ${response.status}`);
  const blob = await response.blob();
  await (await openCache()).put(getCacheUrl(path), new Response(blob));
  objectUrlsByPath.delete(path);
  return blob.size;
}

/** Stores files with the Cache API, so that they survive a reload. */
export const files = {
  downloadFile,

  async copyFile(uri, path) {
    await downloadFile(uri, path);
  },

  async readBase64(path) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`No file exists at ${path}`);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },

  async removeFile(path) {
    await (await openCache()).delete(getCacheUrl(path));
  },

  async removeDirectory(path) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      url.startsWith(`${getCacheUrl(path)}/`),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
