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
