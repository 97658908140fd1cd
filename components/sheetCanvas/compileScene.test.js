import { compileScene } from './compileScene';

const LABELS = ['Slab', 'Carpet'].map((text) => ({ point: [200, 200], text, maxRisePx: 80 }));

function compileLabels(scale) {
  return compileScene({ labels: LABELS }, { box: [0, 0, 400, 400], scale }, () => 40).labels;
}

test('the labels of two areas in one room are stacked', () => {
  expect(compileLabels(1)).toMatchObject([
    { text: 'Slab', offsetY: 0 },
    { text: 'Carpet', offsetY: -30 },
  ]);
});

test('a label is left out when its area is too small on screen to stack it', () => {
  expect(compileLabels(0.25)).toMatchObject([{ text: 'Slab' }]);
});
