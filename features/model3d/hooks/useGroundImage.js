import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { decodeImage } from '../../../components/sheetCanvas/skiaResources';
import { useServices } from '../../../contexts/ServicesContext';
import { computeBoundingBox } from '../../../lib/geometry/points';
import { getCropTile, getTileBox } from '../../../lib/sheets/tilePyramid';

const TEXTURE_SIZE = 1536;
/** The crop snaps to this fraction of the sheet, so that a small edit reuses the same image. */
const GRID_FRACTION = 1 / 12;

/** Returns the part of sheet around solids, in sheet pixels, or null where none of it is. */
function getCropBox(sheet, solids) {
  const step = sheet.widthPx * GRID_FRACTION;
  const [minX, minY, maxX, maxY] = computeBoundingBox(solids.flatMap(({ path }) => path)).map(
    (feet) => feet / sheet.scaleFtPerPx / step,
  );
  const box = [
    Math.max(0, (Math.floor(minX) - 1) * step),
    Math.max(0, (Math.floor(minY) - 1) * step),
    Math.min(sheet.widthPx, (Math.ceil(maxX) + 1) * step),
    Math.min(sheet.heightPx, (Math.ceil(maxY) + 1) * step),
  ];
  return box[0] < box[2] && box[1] < box[3] ? box : null;
}

async function loadGroundImage(sheetDocuments, sheet, cropBox, signal) {
  const tile = getCropTile(cropBox, TEXTURE_SIZE);
  const image = await decodeImage(await sheetDocuments.getTileUri(sheet, tile, { signal }));
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return { pixels, ...size, box: getTileBox(tile).map((px) => px * sheet.scaleFtPerPx) };
}

/** Returns the drawing under solids as { pixels, width, height, box }, or null until it loads. */
export function useGroundImage(sheet, solids) {
  const { sheetDocuments } = useServices();
  const [loaded, setLoaded] = useState(null);
  const cropJson = JSON.stringify(
    sheet?.scaleFtPerPx && solids.length > 0 ? getCropBox(sheet, solids) : null,
  );

  useEffect(() => {
    const cropBox = JSON.parse(cropJson);
    if (!cropBox) return undefined;
    const controller = new AbortController();
    // Without its source file, the model is shown with no ground.
    loadGroundImage(sheetDocuments, sheet, cropBox, controller.signal).then(
      (image) => !controller.signal.aborted && setLoaded({ sheet, image }),
      () => {},
    );
    return () => controller.abort();
  }, [sheetDocuments, sheet, cropJson]);

  return loaded && loaded.sheet === sheet ? loaded.image : null;
}
