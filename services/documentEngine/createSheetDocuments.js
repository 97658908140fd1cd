import { AppError } from '../../lib/AppError';
import { getThumbnailTile, getTileName } from '../../lib/sheets/tilePyramid';

function getFileId(fileUri) {
  return fileUri.split('/').at(-1);
}

function getPasswordKey(fileUri) {
  return `documentPassword.${getFileId(fileUri)}`;
}

/**
 * The document engine in terms of sheets, with results cached on disk. A sheet needs fileUri, kind
 * and pageIndex. options are those of documentEngine.request.
 */
export function createSheetDocuments({ documentEngine, fileStore, secureStore, tileCache }) {
  const passwordsByFile = new Map();

  function getPassword(fileUri) {
    if (!passwordsByFile.has(fileUri))
      passwordsByFile.set(fileUri, secureStore.get(getPasswordKey(fileUri)));
    return passwordsByFile.get(fileUri);
  }

  /** Resolves to the { uri, kind, password } that engine requests take as `source`. */
  async function getSource({ fileUri, kind }) {
    const uri = await fileStore.getUri(fileUri);
    if (!uri) throw new AppError('fileNotFound', `fileStore has no key ${fileUri}`);
    return { uri, kind, password: await getPassword(fileUri) };
  }

  async function request(method, sheet, params, options) {
    return documentEngine.request(
      method,
      { source: await getSource(sheet), pageIndex: sheet.pageIndex, ...params },
      options,
    );
  }

  function getCacheKey(sheet, name) {
    return `${getFileId(sheet.fileUri)}/${sheet.pageIndex}_${name}`;
  }

  const getTileKey = (sheet, tile) => getCacheKey(sheet, `${getTileName(tile)}.png`);

  /** Resolves to the URI of a PNG of tile (see lib/sheets/tilePyramid). batch is as in renderTile. */
  async function getTileUri(sheet, tile, { batch, ...options } = {}) {
    const key = getTileKey(sheet, tile);
    const cachedUri = await tileCache.getUri(key);
    if (cachedUri) return cachedUri;
    const { pngBase64 } = await request('renderTile', sheet, { tile, batch }, options);
    // When the disk is full, the sheet is still drawn, without the cache.
    return tileCache.put(key, { base64: pngBase64 }).then(
      () => tileCache.getUri(key),
      () => `data:image/png;base64,${pngBase64}`,
    );
  }

  /** Resolves to the page's lines of text: [{ text, x, y, width, height, angle, fontSize }]. */
  async function getTextItems(sheet, options) {
    const key = getCacheKey(sheet, 'text.json');
    const cachedBytes = await tileCache.get(key);
    if (cachedBytes) return JSON.parse(new TextDecoder().decode(cachedBytes));
    const { textItems } = await request('extractText', sheet, {}, options);
    await tileCache.put(key, { text: JSON.stringify(textItems) }).catch(() => {});
    return textItems;
  }

  return {
    getSource,
    request,
    getTileUri,
    getTextItems,
    /** Resolves to null where getTileUri would have to render. */
    findCachedTileUri: (sheet, tile) => tileCache.getUri(getTileKey(sheet, tile)),
    getThumbnailUri: (sheet, options) => getTileUri(sheet, getThumbnailTile(sheet), options),

    async setPassword(fileUri, password) {
      await secureStore.set(getPasswordKey(fileUri), password);
      passwordsByFile.delete(fileUri);
    },

    /** Deletes a source file with its cached tiles and its password. */
    async deleteFile(fileUri) {
      const uri = await fileStore.getUri(fileUri);
      // The engine only frees memory here, so the deletion does not wait for it.
      if (uri) documentEngine.request('closeDocument', { source: { uri } }).catch(() => {});
      await tileCache.deleteDirectory(getFileId(fileUri));
      await secureStore.delete(getPasswordKey(fileUri));
      await fileStore.delete(fileUri);
    },
  };
}
