import { ShapeUtils, Vector2 } from 'three';
import { computeDistance, removeRepeatedPoints } from '../geometry/points';
import { computeSignedArea } from '../geometry/polygon';

// A mesh is { triangles, edges }: flat x, y, z coordinates in feet. x and z are the plan's x and y,
// and y is up. Triangles wind counterclockwise as seen from outside.

const PIPE_SIDE_COUNT = 12;
/** A turn sharper than about 150° gets square ends, where a miter would make a long spike. */
const MIN_MITER_DENOMINATOR = 0.13;
/** A turn of less than about 20°, as along an arc, draws no vertical edge. */
const SMOOTH_TURN_COSINE = 0.94;

function createMeshBuilder() {
  const triangles = [];
  const edges = [];
  const addTriangle = (first, second, third) => triangles.push(...first, ...second, ...third);
  return {
    addTriangle,
    addQuad(first, second, third, fourth) {
      addTriangle(first, second, third);
      addTriangle(first, third, fourth);
    },
    addEdge: (start, end) => edges.push(...start, ...end),
    build: () => ({ triangles: Float32Array.from(triangles), edges: Float32Array.from(edges) }),
  };
}

const lift = ([x, y], elevation) => [x, elevation, y];

/** The unit normal on the outer side of an edge of a ring with positive area. */
function getNormal(start, end) {
  const length = computeDistance(start, end);
  return [(end[1] - start[1]) / length, (start[0] - end[0]) / length];
}

const computeDot = (first, second) => first[0] * second[0] + first[1] * second[1];

function addSide(builder, start, end, bottom, top) {
  builder.addQuad(lift(start, bottom), lift(start, top), lift(end, top), lift(end, bottom));
}

function addCaps(builder, [first, second, third], bottom, top) {
  builder.addTriangle(lift(first, bottom), lift(second, bottom), lift(third, bottom));
  builder.addTriangle(lift(first, top), lift(third, top), lift(second, top));
}

function addLevelEdges(builder, start, end, bottom, top) {
  for (const elevation of [bottom, top])
    builder.addEdge(lift(start, elevation), lift(end, elevation));
}

/** Returns the two corners of a wall segment at point, where neighborNormal may be undefined. */
function getWallEnd(point, normal, neighborNormal, halfThickness) {
  const denominator = neighborNormal ? 1 + computeDot(normal, neighborNormal) : 0;
  const isMitered = denominator >= MIN_MITER_DENOMINATOR;
  const direction = isMitered
    ? normal.map((value, axis) => (value + neighborNormal[axis]) / denominator)
    : normal;
  const [outer, inner] = [halfThickness, -halfThickness].map((distance) =>
    point.map((value, axis) => value + direction[axis] * distance),
  );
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
    addCaps(builder, [start.outer, end.outer, end.inner], bottom, top);
    addCaps(builder, [start.outer, end.inner, start.inner], bottom, top);
    const sides = [
      [start.outer, end.outer],
      [end.inner, start.inner],
      !start.isMitered && [start.inner, start.outer],
      !end.isMitered && [end.outer, end.inner],
    ];
    for (const side of sides.filter(Boolean)) {
      addSide(builder, ...side, bottom, top);
      addLevelEdges(builder, ...side, bottom, top);
    }
    for (const corner of [start, end]
      .filter(({ isSmooth }) => !isSmooth)
      .flatMap(({ outer, inner }) => [outer, inner])) {
      builder.addEdge(lift(corner, bottom), lift(corner, top));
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
      addCaps(
        builder,
        orientRing(
          indexes.map((index) => points[index]),
          true,
        ),
        bottom,
        top,
      );
    }
    for (const ring of rings) {
      ring.forEach((start, index) => {
        const end = ring[(index + 1) % ring.length];
        addSide(builder, start, end, bottom, top);
        addLevelEdges(builder, start, end, bottom, top);
        const isSmooth =
          computeDot(getNormal(ring.at(index - 1), start), getNormal(start, end)) >
          SMOOTH_TURN_COSINE;
        if (!isSmooth) builder.addEdge(lift(start, bottom), lift(start, top));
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
      Array.from({ length: PIPE_SIDE_COUNT }, (_, side) => {
        const angle = (2 * Math.PI * side) / PIPE_SIDE_COUNT;
        const planPoint = path[pointIndex].map(
          (value, axis) => value + normal[axis] * radius * Math.sin(angle),
        );
        return lift(planPoint, elevations[pointIndex] + radius * (1 + Math.cos(angle)));
      }),
    );
    for (let side = 0; side < PIPE_SIDE_COUNT; side += 1) {
      const nextSide = (side + 1) % PIPE_SIDE_COUNT;
      builder.addQuad(startRing[side], endRing[side], endRing[nextSide], startRing[nextSide]);
      builder.addTriangle(startRing[0], startRing[side], startRing[nextSide]);
      builder.addTriangle(endRing[0], endRing[nextSide], endRing[side]);
      for (const ring of [startRing, endRing]) builder.addEdge(ring[side], ring[nextSide]);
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
