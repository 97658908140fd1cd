import { isCancellationError } from '../../lib/cancellation';
import { getPageKey } from '../../lib/sheets/getPageKey';
import { getBoundingTile, getThumbnailTile, getTileName } from '../../lib/sheets/tilePyramid';
import { listLayerTiles } from './layers';

/** Decoded pixels kept beyond what is in view, for panning back and for the zoom transition. */
const MAX_SPARE_PIXEL_COUNT = 6 * 1024 * 1024;

/**
 * Keeps the decoded tiles that the current view needs. images is { decode(uri), release(image) }.
 * onChange receives { tilesByLayer, error }; a tile there is { tile, image, isMagnified }.
 */
export function createTileLoader({ sheetDocuments, images, pixelRatio, onChange }) {
  /** Ordered from least to most recently needed. */
  const entriesByKey = new Map();
  let neededByLayer = [];
  let lastRequest = null;

  const getEntryKey = (sheet, tile) => `${getPageKey(sheet)}/${getTileName(tile)}`;

  function listDrawnTiles({ pageKey, viewEntries, magnifierEntries }) {
    const isComplete = viewEntries.every((entry) => entry.image);
    const pageEntries = isComplete
      ? viewEntries
      : [...entriesByKey.values()].filter((entry) => entry.pageKey === pageKey);
    const toDrawnTiles = (entries, isMagnified) =>
      entries
        .filter((entry) => entry.image)
        .map(({ tile, image }) => ({ tile, image, isMagnified }));
    return [...toDrawnTiles(pageEntries, false), ...toDrawnTiles(magnifierEntries, true)].sort(
      (first, second) => first.tile.scale - second.tile.scale,
    );
  }

  function publishTiles() {
    const failedEntry = neededByLayer
      .flatMap((needed) => needed.viewEntries)
      .find((entry) => entry.error);
    onChange({
      tilesByLayer: neededByLayer.map(listDrawnTiles),
      error: failedEntry?.error ?? null,
    });
  }

  async function loadEntry(entry, uriPromise) {
    try {
      const uri = await uriPromise;
      const image = uri && (await images.decode(uri));
      if (entry.controller.signal.aborted) {
        if (image) images.release(image);
        return;
      }
      entry.image = image;
    } catch (error) {
      if (isCancellationError(error)) return;
      entry.error = error;
    }
    publishTiles();
  }

  function acquireEntry(sheet, tile, getUri) {
    const key = getEntryKey(sheet, tile);
    const existingEntry = entriesByKey.get(key);
    const entry = existingEntry ?? {
      key,
      pageKey: getPageKey(sheet),
      tile,
      controller: new AbortController(),
    };
    entriesByKey.delete(key);
    entriesByKey.set(key, entry);
    if (!existingEntry)
      loadEntry(
        entry,
        getUri(sheet, tile, { priority: 'visible', signal: entry.controller.signal }),
      );
    return entry;
  }

  function removeEntry(entry) {
    entriesByKey.delete(entry.key);
    entry.controller.abort();
    if (entry.image) images.release(entry.image);
  }

  function evictEntries(neededEntries) {
    let sparePixelCount = 0;
    for (const entry of [...entriesByKey.values()].reverse()) {
      if (neededEntries.has(entry)) continue;
      if (entry.image) sparePixelCount += entry.tile.width * entry.tile.height;
      if (!entry.image || sparePixelCount > MAX_SPARE_PIXEL_COUNT) removeEntry(entry);
    }
  }

  function acquireTiles(layer, view) {
    const tiles = view ? listLayerTiles(layer, view, pixelRatio) : [];
    const newTiles = tiles.filter((tile) => !entriesByKey.has(getEntryKey(layer.sheet, tile)));
    const getUri = (sheet, tile, options) => {
      const batch = getBoundingTile(newTiles.filter(({ scale }) => scale === tile.scale));
      return sheetDocuments.getTileUri(sheet, tile, { ...options, batch });
    };
    return tiles.map((tile) => acquireEntry(layer.sheet, tile, getUri));
  }

  /** view and magnifierView (or null) are { box, scale } in world pixels. */
  function update(layers, view, magnifierView) {
    lastRequest = [layers, view, magnifierView];
    // A single sheet starts from the thumbnail that its list has already rendered.
    const thumbnailEntries =
      layers.length === 1
        ? [
            acquireEntry(
              layers[0].sheet,
              getThumbnailTile(layers[0].sheet),
              sheetDocuments.findCachedTileUri,
            ),
          ]
        : [];
    neededByLayer = layers.map((layer) => ({
      pageKey: getPageKey(layer.sheet),
      viewEntries: acquireTiles(layer, view),
      magnifierEntries: acquireTiles(layer, magnifierView),
    }));
    const neededEntries = neededByLayer.flatMap((needed) => [
      ...needed.viewEntries,
      ...needed.magnifierEntries,
    ]);
    evictEntries(new Set([...thumbnailEntries, ...neededEntries]));
    publishTiles();
  }

  return {
    update,
    retry() {
      [...entriesByKey.values()].filter((entry) => entry.error).forEach(removeEntry);
      update(...lastRequest);
    },
    clear() {
      neededByLayer = [];
      [...entriesByKey.values()].forEach(removeEntry);
    },
  };
}
