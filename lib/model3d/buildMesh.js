import { Box3, ShapeUtils, Vector2, Vector3 } from 'three';
import { computeDistance, removeRepeatedPoints } from '../geometry/points';
import { computeSignedArea } from '../geometry/polygon';

// A mesh is { triangles, edges, bounds }. The first two are flat x, y, z coordinates in feet. x and z
// are the plan's x and y, and y is up. Triangles wind counterclockwise as seen from outside.
// The inner loops index their points, because spreading or destructuring is slow without a JIT.

const PIPE_SIDE_COUNT = 12;
/** A turn sharper than about 150° gets square ends, where a miter would make a long spike. */
const MIN_MITER_DENOMINATOR = 0.13;
/** A turn of less than about 20°, as along an arc, draws no vertical edge. */
const SMOOTH_TURN_COSINE = 0.94;

/** The [sine, cosine] of each corner of a pipe's section, from its crown. */
const PIPE_CORNERS = Array.from({ length: PIPE_SIDE_COUNT }, (_, side) => {
  const angle = (2 * Math.PI * side) / PIPE_SIDE_COUNT;
  return [Math.sin(angle), Math.cos(angle)];
});

function computeBounds(coordinates) {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  for (let axis = 0; axis < 3; axis += 1) {
    for (let index = axis; index < coordinates.length; index += 3) {
      const value = coordinates[index];
      if (value < min[axis]) min[axis] = value;
      if (value > max[axis]) max[axis] = value;
    }
  }
  return new Box3(new Vector3().fromArray(min), new Vector3().fromArray(max));
}

function createMeshBuilder() {
  const triangles = [];
  const edges = [];
  const addTriangle = (a, b, c) =>
    triangles.push(a[0], a[1], a[2], b[0], b[1], b[2], c[0], c[1], c[2]);
  return {
    addTriangle,
    addQuad(first, second, third, fourth) {
      addTriangle(first, second, third);
      addTriangle(first, third, fourth);
    },
    addEdge: (start, end) => edges.push(start[0], start[1], start[2], end[0], end[1], end[2]),
    build: () => ({
      triangles: new Float32Array(triangles),
      edges: new Float32Array(edges),
      bounds: computeBounds(edges),
    }),
  };
}

const toVertex = (point, elevation) => [point[0], elevation, point[1]];

/** The unit normal on the outer side of an edge of a ring with positive area. */
function getNormal(start, end) {
  const length = computeDistance(start, end);
  return [(end[1] - start[1]) / length, (start[0] - end[0]) / length];
}

const computeDot = (first, second) => first[0] * second[0] + first[1] * second[1];

/** Adds a vertical face with its bottom and top edges. */
function addSide(builder, start, end, bottom, top) {
  const startBottom = toVertex(start, bottom);
  const startTop = toVertex(start, top);
  const endBottom = toVertex(end, bottom);
  const endTop = toVertex(end, top);
  builder.addQuad(startBottom, startTop, endTop, endBottom);
  builder.addEdge(startBottom, endBottom);
  builder.addEdge(startTop, endTop);
}

function addCaps(builder, first, second, third, bottom, top) {
  builder.addTriangle(toVertex(first, bottom), toVertex(second, bottom), toVertex(third, bottom));
  builder.addTriangle(toVertex(first, top), toVertex(third, top), toVertex(second, top));
}

function addVerticalEdge(builder, point, bottom, top) {
  builder.addEdge(toVertex(point, bottom), toVertex(point, top));
}

function offsetPoint(point, direction, distance) {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

/** Returns the two corners of a wall segment at point, where neighborNormal may be undefined. */
function getWallEnd(point, normal, neighborNormal, halfThickness) {
  const denominator = neighborNormal ? 1 + computeDot(normal, neighborNormal) : 0;
  const isMitered = denominator >= MIN_MITER_DENOMINATOR;
  const direction = isMitered
    ? normal.map((value, axis) => (value + neighborNormal[axis]) / denominator)
    : normal;
  const outer = offsetPoint(point, direction, halfThickness);
  const inner = offsetPoint(point, direction, -halfThickness);
  return { outer, inner, isMitered, isSmooth: denominator - 1 > SMOOTH_TURN_COSINE };
}

/** The wall is centered on its path. A miter adds to one side what it takes from the other. */
function addWall(builder, { path, height, thickness, baseElevationFt: bottom }) {
  const points = removeRepeatedPoints(path);
  const top = bottom + height;
  const normals = points.slice(1).map((end, index) => getNormal(points[index], end));
  const isClosed = normals.length > 2 && computeDistance(points[0], points.at(-1)) === 0;
  const getNeighbor = (index) => (isClosed ? normals.at(index % normals.length) : normals[index]);
  normals.forEach((normal, index) => {
    const start = getWallEnd(points[index], normal, getNeighbor(index - 1), thickness / 2);
    const end = getWallEnd(points[index + 1], normal, getNeighbor(index + 1), thickness / 2);
    addCaps(builder, start.outer, end.outer, end.inner, bottom, top);
    addCaps(builder, start.outer, end.inner, start.inner, bottom, top);
    addSide(builder, start.outer, end.outer, bottom, top);
    addSide(builder, end.inner, start.inner, bottom, top);
    if (!start.isMitered) addSide(builder, start.inner, start.outer, bottom, top);
    if (!end.isMitered) addSide(builder, end.outer, end.inner, bottom, top);
    for (const { isSmooth, outer, inner } of [start, end]) {
      if (isSmooth) continue;
      addVerticalEdge(builder, outer, bottom, top);
      addVerticalEdge(builder, inner, bottom, top);
    }
  });
}

function orientRing(ring, isPositive) {
  return computeSignedArea(ring) > 0 === isPositive ? ring : [...ring].reverse();
}

/** The base elevation is the slab's top, so that walls at the same elevation stand on it. */
function addSlab(builder, { polygons, thickness, baseElevationFt: top }) {
  const bottom = top - thickness;
  for (const polygon of polygons) {
    const rings = polygon.map((ring, index) => orientRing(ring, index === 0));
    const [contour, ...holes] = rings.map((ring) => ring.map((point) => new Vector2(...point)));
    const points = rings.flat();
    for (const indexes of ShapeUtils.triangulateShape(contour, holes)) {
      const triangle = indexes.map((index) => points[index]);
      addCaps(builder, ...orientRing(triangle, true), bottom, top);
    }
    for (const ring of rings) {
      ring.forEach((start, index) => {
        const end = ring[(index + 1) % ring.length];
        addSide(builder, start, end, bottom, top);

        const isSmooth =
          computeDot(getNormal(ring.at(index - 1), start), getNormal(start, end)) >
          SMOOTH_TURN_COSINE;
        if (!isSmooth) addVerticalEdge(builder, start, bottom, top);
      });
    }
  }
}

/** Returns the elevation of the pipe's underside at each point of its path. */
export function listPipeElevations({ path, inverts, baseElevationFt }, invertDatum) {
  return path.map((_, index) => baseElevationFt + (inverts ? inverts[index] - invertDatum : 0));
}

function addPipe(builder, solid, invertDatum) {
  const { path } = solid;
  const radius = solid.diameter / 2;
  const elevations = listPipeElevations(solid, invertDatum);
  for (let index = 1; index < path.length; index += 1) {
    if (computeDistance(path[index - 1], path[index]) === 0) continue;
    const normal = getNormal(path[index - 1], path[index]);
    const [startRing, endRing] = [index - 1, index].map((pointIndex) =>
      PIPE_CORNERS.map((corner) =>
        toVertex(
          offsetPoint(path[pointIndex], normal, radius * corner[0]),
          elevations[pointIndex] + radius * (1 + corner[1]),
        ),
      ),
    );
    for (let side = 0; side < PIPE_SIDE_COUNT; side += 1) {
      const nextSide = (side + 1) % PIPE_SIDE_COUNT;
      builder.addQuad(startRing[side], endRing[side], endRing[nextSide], startRing[nextSide]);
      builder.addEdge(startRing[side], startRing[nextSide]);
      builder.addEdge(endRing[side], endRing[nextSide]);
    }
    for (let side = 1; side < PIPE_SIDE_COUNT - 1; side += 1) {
      builder.addTriangle(startRing[0], startRing[side], startRing[side + 1]);
      builder.addTriangle(endRing[0], endRing[side + 1], endRing[side]);
    }
    // The crown line keeps a pipe visible when it is thinner than a pixel.
    builder.addEdge(startRing[0], endRing[0]);
  }
}

const BUILDERS_BY_KIND = { wall: addWall, slab: addSlab, pipe: addPipe };

export function buildMesh(solid, invertDatum) {
  const builder = createMeshBuilder();
  BUILDERS_BY_KIND[solid.kind](builder, solid, invertDatum);
  return builder.build();
}
