import { expect } from '@playwright/test';

export function getCanvas(page) {
  return page.getByTestId('sheetCanvas').filter({ visible: true }).last();
}

/** Calls a method of the canvas's camera, which the test reaches through React's fiber tree. */
function callCamera(page, methodName, ...args) {
  return getCanvas(page).evaluate(
    (element, [name, values]) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (!fiber.memoizedProps?.controller) fiber = fiber.return;
      return fiber.memoizedProps.controller.camera[name](...values);
    },
    [methodName, args],
  );
}

/** Resolves to the visible { box, scale } once the canvas is laid out and has drawn its sheet. */
export async function readCanvasView(page) {
  await expect.poll(() => callCamera(page, 'getView')).not.toBeNull();
  await expect(page.getByLabel('Drawing the sheet').filter({ visible: true })).toHaveCount(0);
  return callCamera(page, 'getView');
}

export async function zoomCanvasTo(page, box) {
  await readCanvasView(page);
  await callCamera(page, 'zoomToBox', box);
}

async function toPagePoint(page, [x, y]) {
  const { box, scale } = await readCanvasView(page);
  if (x < box[0] || y < box[1] || x > box[2] || y > box[3])
    throw new Error(`point ${x}, ${y} is outside the visible box ${box}`);
  const frame = await getCanvas(page).boundingBox();
  return [frame.x + (x - box[0]) * scale, frame.y + (y - box[1]) * scale];
}

/** frames lists the page position of every finger at each step, from touch down to release. */
export async function sendTouches(page, frames, { holdMs = 0, beforeRelease } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  await dispatchTouch('touchStart', frames[0]);
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (const frame of frames.slice(1)) await dispatchTouch('touchMove', frame);
  await beforeRelease?.();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

/** Taps worldPoint, displaced by screenOffset in screen points. */
export async function tapCanvas(page, worldPoint, screenOffset = [0, 0]) {
  const [x, y] = await toPagePoint(page, worldPoint);
  await sendTouches(page, [[[x + screenOffset[0], y + screenOffset[1]]]]);
}

function interpolateFrames(startPoints, endPoints, stepCount = 5) {
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    startPoints.map((start, finger) =>
      start.map((value, axis) => value + ((endPoints[finger][axis] - value) * step) / stepCount),
    ),
  );
}

/** Drags one finger between world points. With holdMs above 250 it places a point by magnifier. */
export async function dragOnCanvas(page, startPoint, endPoint, options) {
  const [start, end] = [await toPagePoint(page, startPoint), await toPagePoint(page, endPoint)];
  await sendTouches(page, interpolateFrames([start], [end]), options);
}

/** Spreads two fingers around worldPoint by factor. */
export async function pinchCanvas(page, worldPoint, factor) {
  const [x, y] = await toPagePoint(page, worldPoint);
  const getFingers = (radius) => [
    [x - radius, y],
    [x + radius, y],
  ];
  await sendTouches(page, interpolateFrames(getFingers(30), getFingers(30 * factor)));
}
