import { findGridZone, GRID_ZONES, UNKNOWN_GRID_SYSTEM } from '../geodesy/gridZones';
import { getStateName, STATE_NAME_PATTERN } from './usStates';

export const GRID_NOTE = /STATE PLANE|COORDINATE SYSTEM|\bSPCS?\b|\bUTM\b|TRANSVERSE MERCATOR/i;
// The S in "zone 16S" is a northern latitude band, so only the word "south" names the hemisphere.
const UTM_ZONE = /(?:\bUTM\b|TRANSVERSE MERCATOR)(?:.{0,40}?\bZONE)? (\d{1,2})(?!\d)[ ,]*(SOUTH)?/;
const STATE_NAME = new RegExp(`\\b(${STATE_NAME_PATTERN})\\b`, 'i');
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];

function detectUtmZone(note) {
  const match = note.match(UTM_ZONE);
  return match && findGridZone(`UTM zone ${Number(match[1])}${match[2] ? 'S' : 'N'}`);
}

function detectStatePlaneZone(note, siteStateName) {
  const namedState = note.match(STATE_NAME)?.[1];
  const stateName = namedState ? getStateName(namedState) : siteStateName;
  if (!stateName) return null;
  const zones = GRID_ZONES.filter((zone) => zone.stateName === stateName);
  if (zones.length === 1) return zones[0];
  // "North American Datum" and "North Dakota" do not name a north zone.
  const zoneText = note
    .replace(new RegExp(`${stateName}|NORTH AMERICAN?|(GRID|TRUE) NORTH`, 'gi'), ' ')
    .replace(/-/g, ' ')
    .replace(
      /\bZONE (I{1,3}|IV|VI?)\b/,
      (_, numeral) => `ZONE ${ROMAN_NUMERALS.indexOf(numeral) + 1}`,
    );
  const namedZones = zones.filter(({ name }) =>
    new RegExp(`\\b${name.slice(stateName.length + 1)}\\b`, 'i').test(zoneText),
  );
  return namedZones.sort((first, second) => second.name.length - first.name.length)[0] ?? null;
}

function detectUnit(note) {
  if (/SURVEY F|\bUS ?FT\b/.test(note)) return 'ftUS';
  if (/INT(ERNATIONAL|L\.?) F/.test(note)) return 'ft';
  return /\bMET(ER|RE)S\b/.test(note) ? 'm' : null;
}

/**
 * Returns { zoneName, unit } from the notes that name a coordinate system. zoneName is null when
 * none gives a zone. siteStateName applies to a note that omits its state.
 */
export function detectGridSystem(notes, siteStateName) {
  for (const note of notes.map((text) => text.toUpperCase())) {
    // The zones are NAD83. Most NAD27 coordinates would land miles away in them.
    if (/NAD ?-?(19)?27|DATUM OF 1927/.test(note)) continue;
    const zone = detectUtmZone(note) ?? detectStatePlaneZone(note, siteStateName);
    if (zone) return { zoneName: zone.name, unit: detectUnit(note) ?? zone.unit };
  }
  return UNKNOWN_GRID_SYSTEM;
}
