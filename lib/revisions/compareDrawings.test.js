import { transformPoint } from '../geometry/affine';
import { doesTouchChangedInk } from './changedInk';
import { compareDrawings } from './compareDrawings';

const WALLS = [
  [30, 20, 140, 22],
  [30, 20, 32, 100],
  [30, 98, 140, 100],
  [138, 20, 140, 100],
  [70, 20, 72, 61],
  [95, 47, 140, 49],
  [30, 73, 57, 75],
];
const TITLE_BLOCK = [
  [186, 10, 188, 140],
  [186, 120, 198, 122],
];

/** A page of black boxes. Its render method handles matrices that only scale and translate. */
function createPage(boxes, scale = 1) {
  function render({ matrix, width, height }) {
    const darkness = new Uint8Array(width * height);
    for (const box of boxes) {
      const toPixel = (point) =>
        transformPoint(
          matrix,
          point.map((value) => value * scale),
        ).map(Math.round);
      const [[minX, minY], [maxX, maxY]] = [toPixel(box.slice(0, 2)), toPixel(box.slice(2))];
      for (let y = minY; y < maxY; y += 1)
        darkness.fill(255, y * width + minX, y * width + Math.min(width, maxX));
    }
    return { width, height, darkness };
  }
  return { widthPx: 200 * scale, heightPx: 150 * scale, render };
}

const shiftBoxes = (boxes, [x, y]) =>
  boxes.map((box) => box.map((value, index) => value + (index % 2 ? y : x)));
const closeTo = (values) => values.map((value) => expect.closeTo(value, 0));

test('a drawing that moved under a fixed title block is registered and has no regions', async () => {
  const newPage = createPage([...shiftBoxes(WALLS, [20, -7]), ...TITLE_BLOCK]);

  const result = await compareDrawings(createPage([...WALLS, ...TITLE_BLOCK]), newPage);

  expect(result).toMatchObject({
    alignment: 'automatic',
    regions: [],
    matrix: closeTo([1, 0, 0, 1, 20, -7]),
  });
});

test('a half-size reissue is scaled onto the new page', async () => {
  const result = await compareDrawings(createPage(WALLS, 2), createPage(WALLS));

  expect(result).toMatchObject({
    alignment: 'automatic',
    regions: [],
    matrix: [0.5, 0, 0, 0.5, 0, 0],
  });
});

test('added and removed ink become separate regions, the largest first', async () => {
  const { regions } = await compareDrawings(
    createPage([...WALLS, [40, 30, 46, 36]]),
    createPage([...WALLS, [100, 70, 120, 90]]),
  );

  expect(regions).toEqual([
    { kind: 'added', box: [100, 70, 120, 90] },
    { kind: 'removed', box: [40, 30, 46, 36] },
  ]);
});

test('unrelated drawings fail to align', async () => {
  const { alignment } = await compareDrawings(createPage(WALLS), createPage([[80, 60, 90, 70]]));

  expect(alignment).toBe('failed');
});

describe('a takeoff and an added L-shaped wall', () => {
  const ring = [
    [80, 58],
    [90, 58],
    [90, 68],
    [80, 68],
  ];
  const room = [
    [34, 24],
    [134, 24],
    [134, 96],
    [34, 96],
  ];
  const surround = [
    [74, 52],
    [130, 52],
    [130, 94],
    [74, 94],
  ];
  let changedInk;
  beforeAll(async () => {
    ({ changedInk } = await compareDrawings(
      createPage(WALLS),
      createPage([...WALLS, [84, 56, 86, 90], [84, 88, 124, 90]]),
    ));
  });

  test.each([
    [
      'a length across the wall',
      true,
      {
        type: 'length',
        points: [
          [76, 70],
          [100, 70],
        ],
      },
    ],
    [
      'a length inside only its bounding box',
      false,
      {
        type: 'length',
        points: [
          [100, 60],
          [120, 75],
        ],
      },
    ],
    [
      'a count beside the wall',
      true,
      {
        type: 'count',
        points: [
          [10, 10],
          [89, 70],
        ],
      },
    ],
    ['a count away from it', false, { type: 'count', points: [[110, 65]] }],
    ['an area whose edge crosses it', true, { type: 'area', points: ring }],
    ['an area around it', true, { type: 'area', points: room }],
    ['an area whose cutout holds it', false, { type: 'area', points: room, cutouts: [surround] }],
  ])('%s: touches is %s', (_, expected, measurement) => {
    expect(doesTouchChangedInk({ cutouts: [], ...measurement }, changedInk)).toBe(expected);
  });
});
