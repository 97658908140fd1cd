import { PDFDocument } from 'pdf-lib';
import { BYTES_PER_MB } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { IDENTITY_MATRIX } from '../../lib/geometry/affine';
import { extractPages } from './extractPages';
import { listContentGroups, readHiddenGroupNames, writeContentGroups } from './optionalContent';

/** The app holds the finished file in memory, as base64, while it writes it. */
const MAX_EXPORT_MB = 100;

function getMediaBounds(page) {
  const { x, y, width, height } = page.getMediaBox();
  return { left: x, bottom: y, right: x + width, top: y + height };
}

/**
 * Embeds the page of each of layers in output as a form XObject. Resolves to a Map from the layer
 * to { formRef, sheetMatrix }. It awaits finishStep() twice for each layer.
 */
export async function embedDrawings(output, layers, finishStep) {
  const drawingsByLayer = new Map();
  const contentGroups = [];
  let byteLength = 0;
  for (const uri of new Set(layers.map(({ source }) => source.uri))) {
    // One import and one embedding for each file copies the fonts and images that pages share once.
    const fileLayers = layers.filter(({ source }) => source.uri === uri);
    const { bytes, sheetMatrices } = await extractPages(
      fileLayers[0].source,
      fileLayers.map(({ pageIndex }) => pageIndex),
      finishStep,
    );
    byteLength += bytes.length;
    if (byteLength > MAX_EXPORT_MB * BYTES_PER_MB)
      throw new AppError('pdfExportTooLarge', `byteLength ${byteLength} > ${MAX_EXPORT_MB} MB`, {
        maxSizeMb: MAX_EXPORT_MB,
      });

    const pages = (await PDFDocument.load(bytes)).getPages();
    // pdf-lib refuses to embed a page without a content stream, and this gives it an empty one.
    for (const page of pages.filter(({ node }) => !node.Contents())) page.pushOperators();
    const forms = await output.embedPages(
      pages,
      pages.map(getMediaBounds),
      pages.map(() => IDENTITY_MATRIX),
    );
    for (const [index, form] of forms.entries()) {
      await form.embed();
      drawingsByLayer.set(fileLayers[index], {
        formRef: form.ref,
        sheetMatrix: sheetMatrices[index],
      });
      await finishStep();
    }

    const newGroups = listContentGroups(output).filter(
      ({ ref }) => !contentGroups.some((group) => group.ref === ref),
    );
    const hiddenNames =
      newGroups.length > 0 ? await readHiddenGroupNames(fileLayers[0].source) : [];
    contentGroups.push(
      ...newGroups.map(({ ref, name }) => ({ ref, isHidden: hiddenNames.includes(name) })),
    );
  }
  writeContentGroups(output, contentGroups);
  return drawingsByLayer;
}
