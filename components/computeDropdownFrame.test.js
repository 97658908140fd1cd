import { computeDropdownFrame } from './computeDropdownFrame';

const BOUNDS = { left: 8, top: 8, right: 312, bottom: 560 };

function computeFrame(anchorY, contentHeight) {
  const anchor = { x: 200, y: anchorY, width: 100, height: 50 };
  return computeDropdownFrame({ anchor, bounds: BOUNDS, minWidth: 260, contentHeight });
}

test('a panel that fits below the anchor opens there', () => {
  expect(computeFrame(100, 200).top).toBe(154);
});

test('a panel that fits only above the anchor opens there', () => {
  expect(computeFrame(450, 200).top).toBe(246);
});

test('a panel that fits on neither side covers the anchor at full height', () => {
  expect(computeFrame(260, 380)).toMatchObject({ top: 180, maxHeight: 400 });
});

test('a panel wider than the anchor stays inside the right bound', () => {
  expect(computeFrame(100, 200)).toMatchObject({ left: 52, width: 260 });
});
