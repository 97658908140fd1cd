import { PLACE_KINDS } from '../../lib/location/placeKinds';
import { getOverlayCorners } from '../../lib/placement/placementGeometry';
import { listLocationPins, listMapMeasures, listPlacedSheets } from './selectors';

/**
 * Returns the { coords, zoom? } that shows the measurement, pin or placement with id. Without one
 * it shows the site: a placed sheet, or else the newest pin or measurement. Null for an empty map.
 */
export function getMapFocus(project, id) {
  const targets = [
    ...listMapMeasures(project).map((measure) => ({ id: measure.id, coords: measure.coords })),
    ...listLocationPins(project).map((pin) => ({
      id: pin.id,
      coords: [[pin.lng, pin.lat]],
      zoom: PLACE_KINDS.coordinates.zoom,
    })),
    ...listPlacedSheets(project).map(({ sheet, placement }) => ({
      id: placement.id,
      coords: getOverlayCorners(placement, sheet),
    })),
  ];
  return targets.find((target) => target.id === id) ?? targets.at(-1) ?? null;
}
