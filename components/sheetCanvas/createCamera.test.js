import { makeMutable } from 'react-native-reanimated';
import { createCamera } from './createCamera';

const LAYERS = [{ sheet: { widthPx: 1000, heightPx: 1000 } }];

function createFittedCamera() {
  const camera = createCamera({
    viewport: { scale: makeMutable(1), x: makeMutable(0), y: makeMutable(0) },
    bounds: makeMutable(null),
  });
  camera.setLayers(LAYERS);
  camera.setSize({ width: 424, height: 824 });
  return camera;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a bar that changes only the height leaves the drawing where it is', () => {
  const camera = createFittedCamera();
  const [left, top] = camera.getView().box;

  camera.setSize({ width: 424, height: 724 });

  expect(camera.getView().box.slice(0, 2)).toEqual([left, top]);
});

test('a rotation that arrives as two layouts fits the final size', () => {
  const camera = createFittedCamera();

  camera.setSize({ width: 824, height: 424 });
  camera.setSize({ width: 824, height: 324 });

  expect(camera.getView().scale).toBeCloseTo(0.3);
});
