import { Geodesic } from 'geographiclib-geodesic';
import { METERS_PER_FOOT } from '../units/lengthUnits';

// A coordinate is [lng, lat] in WGS84 degrees, in GeoJSON's order.

const DEGREES_PER_RADIAN = 180 / Math.PI;

function measurePath(coords, isPolyline) {
  const path = Geodesic.WGS84.Polygon(isPolyline);
  for (const [lng, lat] of coords) path.AddPoint(lat, lng);
  return path.Compute(false, true);
}

/** Returns the length in feet of the geodesics through coords. */
export function computeGeodesicLength(coords) {
  return measurePath(coords, true).perimeter / METERS_PER_FOOT;
}

/** Returns the area in square feet of the polygon coords, in either direction. */
export function computeGeodesicArea(coords) {
  return Math.abs(measurePath(coords, false).area) / METERS_PER_FOOT ** 2;
}

/** Returns [east, north] in feet, in the azimuthal equidistant plane about origin. */
export function toLocalFeet([originLng, originLat], [lng, lat]) {
  const { s12: meters, azi1: azimuth } = Geodesic.WGS84.Inverse(originLat, originLng, lat, lng);
  const radians = azimuth / DEGREES_PER_RADIAN;
  const feet = meters / METERS_PER_FOOT;
  return [feet * Math.sin(radians), feet * Math.cos(radians)];
}

/** The inverse of toLocalFeet. */
export function fromLocalFeet([originLng, originLat], [east, north]) {
  const azimuth = Math.atan2(east, north) * DEGREES_PER_RADIAN;
  const { lon2, lat2 } = Geodesic.WGS84.Direct(
    originLat,
    originLng,
    azimuth,
    Math.hypot(east, north) * METERS_PER_FOOT,
  );
  return [lon2, lat2];
}
