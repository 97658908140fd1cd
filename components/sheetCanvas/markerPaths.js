const createCircle = (radius) =>
  `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const SQUARE = 'M-7 -7H7V7H-7Z';
const TRIANGLE = 'M0 -9L9 7H-9Z';
const DIAMOND = 'M0 -10L10 0L0 10L-10 0Z';
const CROSS = 'M-7 -7L7 7M7 -7L-7 7';
const PLUS = 'M-7 0H7M0 -7V7';

/** SVG paths in screen points. A hollow marker is white inside, and a solid one is its color. */
export const MARKER_SHAPES = {
  handle: { svgPath: createCircle(6.5), style: 'hollow' },
  dot: { svgPath: createCircle(4), style: 'solid' },
  circle: { svgPath: createCircle(8), style: 'solid' },
  square: { svgPath: SQUARE, style: 'solid' },
  triangle: { svgPath: TRIANGLE, style: 'solid' },
  diamond: { svgPath: DIAMOND, style: 'solid' },
  cross: { svgPath: CROSS, style: 'line' },
  plus: { svgPath: PLUS, style: 'line' },
  check: { svgPath: 'M-7 0L-2 6L8 -7', style: 'line' },
};

/** The marker for each kind of snap, as CAD programs draw them. */
export const SNAP_SHAPES = {
  endpoint: { svgPath: SQUARE },
  intersection: { svgPath: CROSS },
  midpoint: { svgPath: TRIANGLE },
  line: { svgPath: 'M-7 -7H7L-7 7H7Z' },
  measurement: { svgPath: createCircle(8) },
  angle: { svgPath: DIAMOND },
};
