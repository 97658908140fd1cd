/** A FileStore in memory. bytesByUri holds every file by URI, and may be shared between fakes. */
export function createMemoryFileStore(bytesByUri = new Map(), rootUri = 'memory://files/') {
  const modifiedAtByKey = new Map();

  function toBytes({ sourceUri, base64, bytes, text }) {
    if (sourceUri) {
      if (!bytesByUri.has(sourceUri)) throw new Error(`sourceUri ${sourceUri} does not exist`);
      return bytesByUri.get(sourceUri);
    }
    if (base64) return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return bytes ?? new TextEncoder().encode(text);
  }

  return {
    async put(key, content) {
      bytesByUri.set(rootUri + key, toBytes(content));
      modifiedAtByKey.set(key, Date.now());
    },
    get: async (key) => bytesByUri.get(rootUri + key) ?? null,
    getUri: async (key) => (bytesByUri.has(rootUri + key) ? rootUri + key : null),
    delete: async (key) => void bytesByUri.delete(rootUri + key),
    async list(directoryKey) {
      const uriPrefix = directoryKey ? `${rootUri}${directoryKey}/` : rootUri;
      return [...bytesByUri]
        .filter(([uri]) => uri.startsWith(uriPrefix))
        .map(([uri, bytes]) => {
          const key = uri.slice(rootUri.length);
          return { key, size: bytes.length, modifiedAt: modifiedAtByKey.get(key) ?? 0 };
        });
    },
  };
}
