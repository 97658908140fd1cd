import { createId } from '../../../lib/createId';
import { listTiles } from '../../../lib/sheets/tilePyramid';
import { putFile } from './app';

/** Returns the one tile of level 0, which shows the whole sheet. */
export function getOverviewTile(sheet) {
  return listTiles(sheet, 0, [0, 0, sheet.widthPx, sheet.heightPx])[0];
}

/** Stores a plan and resolves to the source fields of each of its sheets, for insertSheet. */
export async function storePlan(page, fileName, bytes) {
  const extension = fileName.split('.').at(-1);
  const file = {
    fileUri: `sources/${createId()}.${extension}`,
    fileName,
    kind: extension === 'pdf' ? 'pdf' : 'image',
  };
  await putFile(page, file.fileUri, bytes);
  const { pages } = await requestEngine(page, 'openDocument', file);
  return pages.map((size, pageIndex) => ({ ...file, ...size, pageIndex }));
}

export function requestEngine(page, method, sheet, params = {}) {
  return page.evaluate(
    (args) => globalThis.tallyrod.services.sheetDocuments.request(...args),
    [method, sheet, params],
  );
}

/** Resolves to the bounding box, in sheet pixels, and the share of the dark pixels on a sheet. */
export function measureInk(page, sheet) {
  return page.evaluate(
    async ([target, tile]) => {
      const uri = await globalThis.tallyrod.services.sheetDocuments.getTileUri(target, tile);
      const context = new OffscreenCanvas(tile.width, tile.height).getContext('2d');
      context.drawImage(await createImageBitmap(await (await fetch(uri)).blob()), 0, 0);
      const { data } = context.getImageData(0, 0, tile.width, tile.height);
      let box = [Infinity, Infinity, 0, 0];
      let inkCount = 0;
      for (let index = 0; index < data.length / 4; index += 1) {
        if (data[index * 4 + 1] > 160) continue;
        const [x, y] = [index % tile.width, Math.floor(index / tile.width)];
        box = [
          Math.min(box[0], x),
          Math.min(box[1], y),
          Math.max(box[2], x + 1),
          Math.max(box[3], y + 1),
        ];
        inkCount += 1;
      }
      return {
        box: box.map((value) => value / tile.scale),
        inkFraction: inkCount / (data.length / 4),
      };
    },
    [sheet, getOverviewTile(sheet)],
  );
}
