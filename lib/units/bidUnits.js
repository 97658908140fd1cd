import { AppError } from '../AppError';
import { METERS_PER_FOOT } from './lengthUnits';

const FEET_PER_METER = 1 / METERS_PER_FOOT;
const CUBIC_FEET_PER_GALLON = 231 / 1728;
const POUNDS_PER_KILOGRAM = 1 / 0.45359237;

/**
 * Rows of [unit, dimension, size, other spellings]. Sizes are in feet, square feet, cubic feet or
 * pounds. A null size converts to no other unit: a working day has no fixed number of hours.
 * Spellings with two meanings are absent (SYS is a system in Minnesota and square yards in Indiana).
 */
const UNIT_TABLE = [
  [
    'LF',
    'length',
    1,
    'ft feet foot linft lft lnft linearft linealft linearfoot linearfeet linealfoot linealfeet',
  ],
  ['VF', 'length', 1, 'vlf vft vertft verticalfoot verticalfeet'],
  ['IN', 'length', 1 / 12, 'inch inches'],
  ['YD', 'length', 3, 'yard yards yds ly linyd'],
  ['STA', 'length', 100, 'station stations roadsta rdst'],
  ['MI', 'length', 5280, 'mile miles'],
  ['m', 'length', FEET_PER_METER, 'lm linm lfm lfdm meter meters metre metres'],
  ['km', 'length', 1000 * FEET_PER_METER, 'kilometer kilometers kilometre kilometres'],
  ['SF', 'area', 1, 'sft sqft ft2 sqfeet squarefoot squarefeet'],
  ['SY', 'area', 9, 'syd sqyd sqyds yd2 squareyard squareyards'],
  ['SQ', 'area', 100, 'square squares csf'],
  ['MSF', 'area', 1000, ''],
  ['AC', 'area', 43560, 'acre acres'],
  [
    'm²',
    'area',
    FEET_PER_METER ** 2,
    'sqm sm qm squaremeter squaremeters squaremetre squaremetres',
  ],
  ['ha', 'area', 10000 * FEET_PER_METER ** 2, 'hectare hectares'],
  ['CF', 'volume', 1, 'cft cuft ft3 cubicfoot cubicfeet'],
  ['CY', 'volume', 27, 'cyd cuyd cuyds yd3 cubicyard cubicyards'],
  ['GAL', 'volume', CUBIC_FEET_PER_GALLON, 'gallon gallons gals'],
  ['MGAL', 'volume', 1000 * CUBIC_FEET_PER_GALLON, 'mgallon kgal'],
  ['m³', 'volume', FEET_PER_METER ** 3, 'cum cbm cubicmeter cubicmeters cubicmetre cubicmetres'],
  ['L', 'volume', FEET_PER_METER ** 3 / 1000, 'liter liters litre litres'],
  ['EA', 'count', 1, 'each pc pcs piece pieces nr no st stk stck stück'],
  ['LB', 'weight', 1, 'lbs pound pounds'],
  ['CWT', 'weight', 100, ''],
  ['TON', 'weight', 2000, 'tons tn'],
  ['kg', 'weight', POUNDS_PER_KILOGRAM, 'kilogram kilograms'],
  ['tonne', 'weight', 1000 * POUNDS_PER_KILOGRAM, 'tonnes metricton'],
  ['HR', 'time', null, 'h hrs hour hours std'],
  ['DAY', 'time', null, 'days'],
  ['WK', 'time', null, 'wks week weeks'],
  ['MO', 'time', null, 'mos mth month months'],
  ['LS', 'lumpSum', 1, 'lsum lumpsum lump psch pauschal'],
  ['DLR', null, null, '$ dol dollar dollars'],
];

function getSpellingKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.^_-]/g, '');
}

const DEFINITIONS = new Map(
  UNIT_TABLE.flatMap(([unit, dimension, size, spellings]) =>
    [unit, ...spellings.split(' ').filter(Boolean)].map((spelling) => [
      getSpellingKey(spelling),
      { unit, dimension, size },
    ]),
  ),
);

function findDefinition(text) {
  return DEFINITIONS.get(getSpellingKey(text));
}

export function isKnownUnit(text) {
  return findDefinition(text) !== undefined;
}

/** Returns the canonical spelling of text ("CU YD" gives "CY"). An unknown unit is kept as typed. */
export function normalizeUnit(text) {
  return findDefinition(text)?.unit ?? text.trim();
}

/** Returns 'length', 'area', 'volume', 'count', 'weight', 'time', 'lumpSum' or null. */
export function getUnitDimension(unit) {
  return findDefinition(unit)?.dimension ?? null;
}

export function isSameUnit(firstUnit, secondUnit) {
  return getSpellingKey(normalizeUnit(firstUnit)) === getSpellingKey(normalizeUnit(secondUnit));
}

export function canConvertUnit(fromUnit, toUnit) {
  if (isSameUnit(fromUnit, toUnit)) return true;
  const from = findDefinition(fromUnit);
  return Boolean(from?.size) && from.dimension === getUnitDimension(toUnit);
}

/** Converts value from fromUnit to toUnit, unrounded. Units may have any known spelling. */
export function convertQuantity(value, fromUnit, toUnit) {
  if (isSameUnit(fromUnit, toUnit)) return value;
  if (!canConvertUnit(fromUnit, toUnit)) {
    throw new AppError(
      'unitsNotConvertible',
      `fromUnit "${fromUnit}" does not convert to toUnit "${toUnit}"`,
      { fromUnit, toUnit },
    );
  }
  return (value * findDefinition(fromUnit).size) / findDefinition(toUnit).size;
}
