/** An in-memory AsyncStorage. `values` is its content. */
export function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** An in-memory documents directory. `bytesByPath` is its content. */
export function createFakeFiles() {
  const bytesByPath = new Map();

  async function downloadFile(url, path) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} returned ${response.status}`);
    bytesByPath.set(path, Buffer.from(await response.arrayBuffer()));
    return bytesByPath.get(path).length;
  }

  return {
    bytesByPath,
    downloadFile,
    copyFile: async (uri, path) => void (await downloadFile(uri, path)),
    getUri: async (path) => (bytesByPath.has(path) ? `file:///documents/${path}` : null),
    removeFile: async (path) => void bytesByPath.delete(path),

    async readBase64(path) {
      if (!bytesByPath.has(path)) throw new Error(`No file exists at ${path}`);
      return bytesByPath.get(path).toString('base64');
    },

    async removeDirectory(directoryPath) {
      for (const path of bytesByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) bytesByPath.delete(path);
      }
    },
  };
}
