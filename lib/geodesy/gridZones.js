import proj4 from 'proj4';
import STATE_PLANE_ZONES from '../../assets/generated/statePlaneZones.json';
import { AppError } from '../AppError';
import { METERS_PER_FOOT } from '../units/lengthUnits';

const METERS_PER_GRID_UNIT = { ftUS: 1200 / 3937, ft: METERS_PER_FOOT, m: 1 };
const UTM_ZONE_COUNT = 60;
const UTM_ZONE_DEGREES = 6;
const BOUNDS_MARGIN_DEGREES = 0.5;

function createUtmZone(number, hemisphere) {
  const west = -180 + (number - 1) * UTM_ZONE_DEGREES;
  const [south, north] = hemisphere === 'N' ? [0, 84] : [-80, 0];
  return {
    name: `UTM zone ${number}${hemisphere}`,
    definition: `+proj=utm +zone=${number} ${hemisphere === 'S' ? '+south ' : ''}+datum=WGS84 +units=m`,
    bounds: [west, south, west + UTM_ZONE_DEGREES, north],
    unit: 'm',
  };
}

/** NAD83 State Plane and UTM zones: { name, stateName?, definition, bounds, unit }. */
export const GRID_ZONES = [
  ...STATE_PLANE_ZONES,
  ...['N', 'S'].flatMap((hemisphere) =>
    Array.from({ length: UTM_ZONE_COUNT }, (_, index) => createUtmZone(index + 1, hemisphere)),
  ),
];

export const UNKNOWN_GRID_SYSTEM = { zoneName: null, unit: 'ftUS' };

export function findGridZone(name) {
  return GRID_ZONES.find((zone) => zone.name === name) ?? null;
}

function isWithinBounds([lng, lat], [west, south, east, north]) {
  const margin = BOUNDS_MARGIN_DEGREES;
  const [isPastWest, isBeforeEast] = [lng >= west - margin, lng <= east + margin];
  const isLongitudeInside = west < east ? isPastWest && isBeforeEast : isPastWest || isBeforeEast;
  return isLongitudeInside && lat >= south - margin && lat <= north + margin;
}

/** Returns [lng, lat]. unit is 'ftUS', 'ft' or 'm'. Throws when the point lies outside the zone. */
export function convertGridPoint({ northing, easting }, { zoneName, unit }) {
  const zone = findGridZone(zoneName);
  if (!zone) throw new AppError('gridZoneRequired', `zoneName ${zoneName} is not a grid zone`);
  const metersPerUnit = METERS_PER_GRID_UNIT[unit];
  const coord = proj4(zone.definition, 'WGS84', [
    easting * metersPerUnit,
    northing * metersPerUnit,
  ]);
  if (!isWithinBounds(coord, zone.bounds)) {
    throw new AppError(
      'outsideGridZone',
      `northing ${northing}, easting ${easting} ${unit} is outside ${zoneName}`,
      { zoneName },
    );
  }
  return coord;
}
