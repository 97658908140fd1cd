import { buildCalloutScene } from './markupScene';

const LONG_LABEL = {
  point: [100, 100],
  leaderPoint: null,
  text: 'Sawcut and remove the existing slab before trenching for the new drain',
};

test('a long note is wrapped into lines around its point', () => {
  expect(buildCalloutScene(LONG_LABEL).labels).toMatchObject([
    { text: 'Sawcut and remove the existing', offsetY: -25 },
    { text: 'slab before trenching for the', offsetY: 0 },
    { text: 'new drain', offsetY: 25 },
  ]);
});
