import { getTileBox, listTiles, selectLevel } from './tilePyramid';

const SHEET = { kind: 'pdf', widthPx: 2048, heightPx: 1536 };

test('the selected level has at least the requested density', () => {
  expect([0.5, 0.6, 4].map((density) => selectLevel(SHEET, density))).toEqual([0, 1, 3]);
});

test('an image is not rendered beyond its own resolution', () => {
  expect(selectLevel({ ...SHEET, kind: 'image' }, 30)).toBe(1);
});

test('only the tiles that meet the box are listed, cut at the edge of the sheet', () => {
  expect(listTiles(SHEET, 1, [1100, 1000, 9000, 9000]).map(getTileBox)).toEqual([
    [1024, 0, 2048, 1024],
    [1024, 1024, 2048, 1536],
  ]);
});
