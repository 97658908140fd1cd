import { readTitleBlock } from './readTitleBlock';

const SHEET = { widthPx: 2592, heightPx: 1728 };

function createItem(text, x, y, fontSize) {
  return {
    text,
    x,
    y,
    width: text.length * fontSize * 0.55,
    height: fontSize * 0.75,
    angle: 0,
    fontSize,
  };
}

test('reads the number and a title that wraps under its caption', () => {
  const textItems = [
    createItem('SHEET TITLE:', 2340, 1450, 12),
    createItem('Grading and', 2340, 1470, 20),
    createItem('Drainage', 2340, 1493, 20),
    createItem('C2.01', 2340, 1610, 50),
  ];

  expect(readTitleBlock(textItems, SHEET)).toEqual({
    number: 'C2.01',
    title: 'Grading and Drainage',
  });
});

test('a detail mark along the bottom edge is not the sheet number', () => {
  const textItems = [createItem('A-501', 900, 1650, 40), createItem('A-101', 2400, 1650, 24)];

  expect(readTitleBlock(textItems, SHEET).number).toBe('A-101');
});

test('a bare page number counts beside its caption', () => {
  expect(
    readTitleBlock([createItem('SHEET NO.', 2400, 60, 9), createItem('17', 2410, 74, 18)], SHEET)
      .number,
  ).toBe('17');
});

test('a sheet with only drawing text has no title block', () => {
  expect(readTitleBlock([createItem('W12', 800, 700, 30)], SHEET)).toBeNull();
});

test('a short rotated title is preferred to the longer project name before it', () => {
  const createRotatedItem = (text, x) => {
    const { width, height, fontSize } = createItem(text, 0, 0, 24);
    return { text, x, y: 1100 - width / 2, width: height, height: width, angle: -90, fontSize };
  };
  const textItems = [
    createRotatedItem('MILL CREEK MAINTENANCE SHOP', 2380),
    createRotatedItem('SIGNAGE', 2470),
    createItem('A-801', 2390, 1650, 36),
  ];

  expect(readTitleBlock(textItems, SHEET).title).toBe('SIGNAGE');
});
