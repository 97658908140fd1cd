import { findGridPoint, findLatLng } from './parseCoordinates';
import { findLineAfter, listLinesBelow } from './textLayout';

/** A coordinate table can have thousands of rows, and any one of them locates the site. */
const MAX_PAIR_COUNT = 20;
const FIRST_HALF =
  /\b(LAT|LON|NORTHING|EASTING)|^[NSEXY][.:=\s]*\d[\d,]{4}|\d\s?[°º].*[NS]$|^[NS]\s?\d+\s?[°º][^EW]*$|\d\.\d{4,}\s?[NS]$/i;

function parseLines(lines) {
  const text = lines.map((line) => line.text).join(' ');
  const gridPoint = findGridPoint(text);
  if (gridPoint) return { kind: 'grid', text, lines, ...gridPoint };
  const latLng = findLatLng(text);
  return latLng && { kind: 'coordinates', text, lines, ...latLng };
}

/** A pair is on one line, or continues beside or below its first half. */
function readPair(lines, line) {
  const pair = parseLines([line]);
  if (pair || !FIRST_HALF.test(line.text)) return pair;
  return [findLineAfter(lines, line), ...listLinesBelow(lines, line, 1)]
    .filter((next) => next && !parseLines([next]))
    .map((next) => parseLines([line, next]))
    .find(Boolean);
}

/** Returns a page's coordinate pairs: { kind, text, lines } and { lat, lng } or { northing, easting }. */
export function readCoordinates(lines) {
  const pairs = [];
  const usedLines = new Set();
  for (const line of lines) {
    if (pairs.length === MAX_PAIR_COUNT) break;
    const pair = !usedLines.has(line) && /\d\d/.test(line.text) && readPair(lines, line);
    if (!pair) continue;
    pairs.push(pair);
    pair.lines.forEach((usedLine) => usedLines.add(usedLine));
  }
  return pairs;
}
