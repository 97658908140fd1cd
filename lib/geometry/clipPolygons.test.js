import fc from 'fast-check';
import { transformPoint } from './affine';
import { intersectPolygons, subtractPolygons } from './clipPolygons';
import { getBoxCorners } from './points';
import { computeMultiPolygonArea } from './polygon';

const getFraction = (max) => fc.integer({ min: 1, max: max * 997 }).map((value) => value / 997);

test('skewed rectangles that share edges are clipped to the expected area', () => {
  const property = fc.property(
    getFraction(6),
    getFraction(2000),
    getFraction(100),
    (angle, offset, left) => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const toPolygon = (box) => [
        getBoxCorners(box).map((point) =>
          transformPoint([cos, sin, -sin, cos, offset, offset], point),
        ),
      ];
      const cutouts = [
        toPolygon([left, 0, left + 50, 60]),
        toPolygon([left + 50, 0, left + 120, 40]),
      ];

      const room = subtractPolygons([toPolygon([0, 0, 300, 200])], cutouts);
      const shared = intersectPolygons(room, [toPolygon([left, 0, 400, 100])]);

      expect(
        Math.abs(computeMultiPolygonArea(shared) - ((300 - left) * 100 - 3000 - 2800)),
      ).toBeLessThan(2);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
