import fc from 'fast-check';
import { Vector3 } from 'three';
import { getBoxCorners } from '../geometry/points';
import { isSimplePolygon } from '../geometry/polygon';
import { computeQuantity } from '../takeoff/quantities';
import { buildMesh } from './buildMesh';
import { createMeshBatcher } from './createMeshBatcher';
import { createSolid, getSolidQuantities } from './solid';

const SHEET = { id: 'A', name: 'A', scaleFtPerPx: 0.5, scaleRegions: [] };

function buildSolid(kind, shape, sizes, id = 'element') {
  const measurement = { cutouts: [], multiplier: 1, manualQty: null, ...shape };
  return createSolid(
    { id, kind, baseElevationFt: 3, ...sizes },
    { ...measurement, computedQty: computeQuantity(measurement, SHEET.scaleFtPerPx) },
    SHEET,
  );
}

/** By the divergence theorem, so it also checks that the mesh is closed and faces outward. */
function computeMeshVolume({ triangles }) {
  let volume = 0;
  for (let offset = 0; offset < triangles.length; offset += 9) {
    const [first, second, third] = [0, 3, 6].map((step) =>
      new Vector3().fromArray(triangles, offset + step),
    );
    volume += first.dot(second.cross(third)) / 6;
  }
  return volume;
}

function expectVolumesToAgree(solid) {
  expect(computeMeshVolume(buildMesh(solid, 0)) / getSolidQuantities(solid).volume).toBeCloseTo(
    1,
    3,
  );
}

const sizes = fc.record({
  height: fc.integer({ min: 1, max: 30 }),
  thickness: fc.constantFrom(0.25, 0.5, 1.5),
});
const paths = fc.uniqueArray(fc.tuple(fc.nat(200), fc.nat(200)), {
  minLength: 3,
  maxLength: 8,
  selector: String,
});

test('the mesh of a wall has its reported volume, open or closed and with arcs', () => {
  fc.assert(
    fc.property(
      paths,
      sizes,
      fc.boolean(),
      fc.constantFrom([], [1]),
      (points, size, isClosed, arcIndexes) => {
        expectVolumesToAgree(
          buildSolid(
            'wall',
            { type: 'length', points: isClosed ? [...points, points[0]] : points, arcIndexes },
            size,
          ),
        );
      },
    ),
    { seed: 9, numRuns: 300 },
  );
});

test('the mesh of a slab has its reported volume, with cutouts', () => {
  const cutouts = fc.array(
    fc.tuple(fc.nat(180), fc.nat(180)).map(([x, y]) => getBoxCorners([x, y, x + 20, y + 15])),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(paths.filter(isSimplePolygon), cutouts, sizes, (points, holes, size) => {
      const solid = buildSolid('slab', { type: 'area', points, cutouts: holes }, size);
      fc.pre(solid.takeoffQty > 10);
      expectVolumesToAgree(solid);
    }),
    { seed: 9, numRuns: 300 },
  );
});

test('the mesh of a pipe is a closed twelve-sided prism', () => {
  const solid = buildSolid(
    'pipe',
    {
      type: 'pipe',
      points: [
        [0, 0],
        [20, 0],
      ],
    },
    { diameter: 2 },
  );

  expect(computeMeshVolume(buildMesh(solid, 0))).toBeCloseTo(30, 3);
});

test('an edit rebuilds only the batch that holds its element', () => {
  const buildWall = (index, height) =>
    buildSolid(
      'wall',
      {
        type: 'length',
        points: [
          [0, index],
          [9, index],
        ],
      },
      { height, thickness: 0.5 },
      `wall${index}`,
    );
  const solids = Array.from({ length: 130 }, (_, index) => buildWall(index, 9));
  const listBatches = createMeshBatcher();
  const batches = listBatches(solids, () => null);

  const nextBatches = listBatches(solids.with(70, buildWall(70, 12)), () => null);

  expect(nextBatches.map((batch, index) => batch === batches[index])).toEqual([true, false, true]);
});
