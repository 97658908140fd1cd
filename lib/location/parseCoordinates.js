const SEXAGESIMAL = String.raw`-?\d{1,3}\s?[°\s-]\s?\d{1,2}(?:\.\d+)?(?:\s?['\s-]\s?\d{1,2}(?:\.\d+)?(?![\d°])\s?"?|\s?')`;
const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?\s?°?`;
/** On a plan, fewer decimals are an elevation or a dimension. */
const PRECISE_DECIMAL = String.raw`[-+]?\d{1,3}\.\d{4,}\s?°?`;
const LATITUDE_LABEL = String.raw`LAT(?:ITUDE)?[.:=\s]*`;
const LONGITUDE_LABEL = String.raw`(?:LON(?:G(?:ITUDE)?)?|LNG)[.:=\s]*`;
const LONGITUDE_FIRST = new RegExp(
  String.raw`(${LONGITUDE_LABEL}[^L]*?\d[^L]*?)[\s,;]*(${LATITUDE_LABEL}.*)`,
);

const GRID_NUMBER = String.raw`(\d{1,2},\d{3},\d{3}|\d{2,3},\d{3}|\d{5,8})(\.\d+)?`;
const GRID_UNIT = String.raw`\s?(?:'|US ?FT|FT|M)?`;
const GRID_SEPARATOR = String.raw`[\s,;/]*`;

/** Both angles have one form, so that a bearing followed by its distance never matches. */
function createPairPattern(angle) {
  return new RegExp(
    String.raw`(?:^|[^\w.'-])(${LATITUDE_LABEL})?(?:([NS])\s?)?(${angle})\s?([NS](?![A-Z]))?([\s,;/]*)` +
      String.raw`(?:${LONGITUDE_LABEL})?(?:([EW])\s?)?(${angle})(?![\d']|\.\d)\s?([EW]\b)?`,
  );
}

const SEXAGESIMAL_PAIR = createPairPattern(SEXAGESIMAL);
const PRECISE_DECIMAL_PAIR = createPairPattern(PRECISE_DECIMAL);
const TYPED_DECIMAL_PAIR = new RegExp(
  String.raw`^([NS])?\s?(${DECIMAL})\s?([NS])?[\s,;]+([EW])?\s?(${DECIMAL})\s?([EW])?$`,
);

function createGridPatterns(northing, easting) {
  return [
    { pattern: new RegExp(northing + GRID_SEPARATOR + easting), isNorthingFirst: true },
    { pattern: new RegExp(easting + GRID_SEPARATOR + northing), isNorthingFirst: false },
  ];
}

const GRID_PATTERNS = [
  ...createGridPatterns(
    String.raw`\b(?:N|NORTH(?:ING)?|Y)[.:=\s]*${GRID_NUMBER}${GRID_UNIT}`,
    String.raw`\b(?:E|EAST(?:ING)?|X)[.:=\s]*${GRID_NUMBER}${GRID_UNIT}`,
  ),
  ...createGridPatterns(
    String.raw`\b${GRID_NUMBER}${GRID_UNIT}\s?N\b`,
    String.raw`\b${GRID_NUMBER}${GRID_UNIT}\s?E\b`,
  ),
];

function normalizeSymbols(text) {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns signed degrees, or NaN when the minutes or seconds are out of range. */
function toDegrees(angleText, hemisphere) {
  const [degrees, minutes = 0, seconds = 0] = angleText.match(/\d+(\.\d+)?/g).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const isNegative = angleText.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function toLatLng(latText, latHemisphere, lngText, lngHemisphere) {
  const [lat, lng] = [toDegrees(latText, latHemisphere), toDegrees(lngText, lngHemisphere)];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns the { lat, lng } that appears anywhere in text, or null. */
export function findLatLng(text) {
  const normalizedText = normalizeSymbols(text).replace(LONGITUDE_FIRST, '$2, $1');
  const decimalMatch = normalizedText.match(PRECISE_DECIMAL_PAIR);
  const match = decimalMatch ?? normalizedText.match(SEXAGESIMAL_PAIR);
  if (!match) return null;
  const [, label, latPrefix, latText, latSuffix, separator, lngPrefix, lngText, lngSuffix] = match;
  const hasHemispheres = (latPrefix ?? latSuffix) && (lngPrefix ?? lngSuffix);
  const isPlainPair = decimalMatch && (separator.includes(',') || lngText.startsWith('-'));
  if (!label && !hasHemispheres && !isPlainPair) return null;
  return toLatLng(latText, latPrefix ?? latSuffix, lngText, lngPrefix ?? lngSuffix);
}

/** Like findLatLng, and also accepts a bare pair with few decimals, such as "40, -100". */
export function parseLatLng(text) {
  const match = normalizeSymbols(text).match(TYPED_DECIMAL_PAIR);
  if (!match) return findLatLng(text);
  const [, latPrefix, latText, latSuffix, lngPrefix, lngText, lngSuffix] = match;
  return toLatLng(latText, latPrefix ?? latSuffix, lngText, lngPrefix ?? lngSuffix);
}

/** Returns the State Plane or UTM { northing, easting } that appears in text, or null. */
export function findGridPoint(text) {
  const normalizedText = normalizeSymbols(text);
  for (const { pattern, isNorthingFirst } of GRID_PATTERNS) {
    const match = normalizedText.match(pattern);
    if (!match) continue;
    const [first, second] = [1, 3].map((index) =>
      Number(match[index].replace(/,/g, '') + (match[index + 1] ?? '')),
    );
    return isNorthingFirst
      ? { northing: first, easting: second }
      : { northing: second, easting: first };
  }
  return null;
}
