import { expect, fillField, tapButton } from './app';
import { sendTouches } from './canvas';

/** Resolves to the page position of the map's center, displaced by [x, y] screen points. */
export async function getMapPoint(page, [x, y] = [0, 0]) {
  const map = page.getByTestId('map').filter({ visible: true }).last();
  // After a bar resizes the map, it keeps its old center until its layout event has rendered.
  await expect
    .poll(() =>
      map.evaluate((element) => element.offsetHeight - element.querySelector('svg').clientHeight),
    )
    .toBe(0);
  const frame = await map.boundingBox();
  return [frame.x + frame.width / 2 + x, frame.y + frame.height / 2 + y];
}

export async function tapMap(page, offset) {
  await sendTouches(page, [[await getMapPoint(page, offset)]]);
}

/** Centers the map on typed coordinates. */
export async function goToCoordinates(page, text) {
  const field = page.getByRole('textbox', { name: 'Town, ZIP code or coordinates' });
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toHaveValue('');
}

/** Types the map side of the active pair on the Align screen. */
export async function enterMapPoint(page, text) {
  await tapButton(page, 'Enter coordinates or use my position');
  await fillField(page, 'Coordinates', text);
  await tapButton(page, 'Use coordinates');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Returns the services that scanPlan takes. Each call runs in the page, without its options. */
export function createPageServices(page) {
  const forwardCall =
    (serviceName, methodName) =>
    (...args) =>
      page.evaluate(
        ([service, method, values]) => globalThis.tallyrod.services[service][method](...values),
        [serviceName, methodName, args.slice(0, -1)],
      );
  return {
    sheetDocuments: {
      request: forwardCall('sheetDocuments', 'request'),
      getTextItems: forwardCall('sheetDocuments', 'getTextItems'),
    },
    textRecognizer: { recognizeText: forwardCall('textRecognizer', 'recognizeText') },
  };
}
