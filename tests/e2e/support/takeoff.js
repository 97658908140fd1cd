import { tapButton } from './app';
import { tapCanvas } from './canvas';

/** The engine answers in order, so this request ends after the open viewer's own. */
export async function waitForDrawingSnaps(page, sheet) {
  await page.evaluate(async (source) => {
    await globalThis.tallyrod.services.sheetDocuments.request(
      'extractSegments',
      source,
      {},
      { onChunk() {} },
    );
  }, sheet);
}

export function getLiveQuantity(page) {
  return page.getByTestId('live-quantity').filter({ visible: true });
}

export async function tapPoints(page, points) {
  for (const point of points) await tapCanvas(page, point);
}

/** Draws and saves one shape with a tool of the sheet viewer, and leaves the tool. */
export async function drawShape(page, toolLabel, points) {
  await tapButton(page, toolLabel);
  await tapPoints(page, points);
  await tapButton(page, 'Done');
  await tapButton(page, 'Done');
}
