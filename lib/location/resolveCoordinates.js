import { AppError } from '../AppError';
import { convertGridPoint } from '../geodesy/gridZones';
import { findGridPoint, parseLatLng } from './parseCoordinates';

export function hasCoordinates(text) {
  return Boolean(findGridPoint(text) ?? parseLatLng(text));
}

/** Returns the [lng, lat] of typed degrees, or of a northing and easting in gridSystem. */
export function resolveCoordinates(text, gridSystem) {
  const gridPoint = findGridPoint(text);
  if (gridPoint) return convertGridPoint(gridPoint, gridSystem);
  const latLng = parseLatLng(text);
  if (!latLng) throw new AppError('invalidCoordinates', `text "${text}" holds no coordinates`);
  return [latLng.lng, latLng.lat];
}
