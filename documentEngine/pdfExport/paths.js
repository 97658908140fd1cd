import { closePath, lineTo, moveTo, rgb } from 'pdf-lib';

export function parseHexColor(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(
    (start) => parseInt(hexColor.slice(start, start + 2), 16) / 255,
  );
  return rgb(red, green, blue);
}

/** Returns the operators of one subpath through points. */
export function tracePath([firstPoint, ...points], isClosed) {
  return [
    moveTo(...firstPoint),
    ...points.map((point) => lineTo(...point)),
    ...(isClosed ? [closePath()] : []),
  ];
}
