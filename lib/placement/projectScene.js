import { projectToWorld, unprojectFromWorld } from '../geodesy/webMercator';
import { interpolatePoint } from '../geometry/points';

/**
 * Moves a scene from sheet pixels onto the overlay that has these corners. It interpolates as the
 * map does for the image, which keeps takeoffs on their ink and avoids a geodesic for each point.
 */
export function projectScene({ shapes, markers, labels }, { widthPx, heightPx }, corners) {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
    projectToWorld(corner, 0),
  );

  function toCoord([x, y]) {
    const top = interpolatePoint(topLeft, topRight, x / widthPx);
    const bottom = interpolatePoint(bottomLeft, bottomRight, x / widthPx);
    return unprojectFromWorld(interpolatePoint(top, bottom, y / heightPx), 0);
  }

  const projectItem = (item) => ({ ...item, point: toCoord(item.point) });
  return {
    shapes: shapes.map((shape) => ({
      ...shape,
      points: shape.points.map(toCoord),
      holes: shape.holes?.map((hole) => hole.map(toCoord)),
    })),
    markers: markers.map(projectItem),
    labels: labels.map(projectItem),
  };
}
