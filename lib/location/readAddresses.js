import { listLinesAbove } from './textLayout';
import { getStateName, STATE_PATTERN } from './usStates';

const SUFFIXES =
  'STREET|AVENUE|AVE|BOULEVARD|BLVD|ROAD|RD|DRIVE|DR|LANE|LN|WAY|COURT|CT|PLACE|PL|PARKWAY|PKWY|CIRCLE|CIR|TERRACE|TRAIL|TRL|PLAZA|SQUARE|LOOP|PIKE|HIGHWAY|HWY|ROUTE|EXPRESSWAY|FREEWAY';
const WORD = String.raw`[A-Z0-9][\w.'’-]*`;
const STREET_END = String.raw`(?:ST|${SUFFIXES})\b\.?(?:\s(?:${SUFFIXES})\b\.?)?(?: \d{1,3}\b)?(?: (?:[NS][EW]|[NSEW])\b\.?)?`;
const HOUSE_NUMBER = String.raw`(?:\d{1,6}[A-Z]?(?:-\d{1,5})?|ONE|TWO)`;
/** After a number, these words make it a quantity. */
const UNITS = String.raw`(?:FT|FEET|FOOT|INCH|INCHES|IN|LF|SF|SY|CY|EA|MM|M|X|OF|TO|WIDE|MPH)\b`;

const STREET_ADDRESS = new RegExp(
  String.raw`(?:^|[\s:,(])(${HOUSE_NUMBER} (?!${UNITS})(?:(?:${WORD}|&)\s){1,5}?${STREET_END})`,
  'i',
);
/** Directly above a ZIP code, a street needs no suffix: "100 BROADWAY". */
const BARE_STREET_ADDRESS = /(?:^|:\s*)(\d{1,6} [A-Z][\w .'-]{2,40})/i;
const STREET_NAME = String.raw`(?:${WORD} ){1,3}?${STREET_END}`;
const INTERSECTION = new RegExp(
  String.raw`(?:^(?!.*\bOF )|: ?|\b(?:OF|AT) )(${STREET_NAME} (?:&|AND|AT|@) ${STREET_NAME})(?=$|[,.]| IN )`,
  'i',
);
const STATE_AND_ZIP_CODE = new RegExp(
  String.raw`[a-z.][, ]+(${STATE_PATTERN})[., ]+(\d{5})(?: ?- ?\d{4})?\b(?![.,]\d)`,
  'i',
);
const STATE_AT_END = new RegExp(String.raw`[a-z], ?(${STATE_PATTERN})\.?$`, 'i');
const TOWN_AT_END =
  /(?:^|[,:\d•|] ?| - |\b(?:IN|OF|AT) )([A-Z][A-Z.'’-]*(?: [A-Z][A-Z.'’-]*){0,3})$/i;
/** A wrapped note can end in these: "CURBS, ROADWAYS, OR". */
const WORD_LIKE_STATE = /^(OR|IN)$/i;
const MUNICIPALITY =
  /\b(?:CITY(?: AND COUNTY)?|TOWN|VILLAGE|BOROUGH|TOWNSHIP) OF ((?:(?:ST|MT|FT)\. )?[A-Z][A-Z'’ -]+)/i;
const WORDS_AFTER_TOWN =
  / (?:AND|OR|FOR|TO|IN|ON|AT|IS|SHALL|WILL|PRIOR|STANDARDS?|SPEC\w*|PUBLIC|DEP\w*T|ENGINEER\w*|BUILDING|WATER|FIRE|REQUIRE\w*|CODES?|MUNICIPAL|UTILIT\w*|PLANS?|PLANNING|-)(?: .*)?$/i;
const MAX_STREET_LINE_COUNT = 3;
const MAX_TOWN_WORD_COUNT = 3;
/** In a longer line, a street or a town without a ZIP code is part of a note. */
const MAX_STANDALONE_LENGTH = 70;

/** Returns { kind, street } for the street address or intersection in text, or null. */
function findStreet(text) {
  const intersection = text.match(INTERSECTION)?.[1];
  if (intersection) return { kind: 'intersection', street: intersection };
  const address = text.match(STREET_ADDRESS)?.[1];
  return address ? { kind: 'address', street: address.replace(/\n/g, ' ') } : null;
}

/** Returns { kind, street, streetLines } for the street nearest above a town's line, or null. */
function readStreetAbove(lines, townLine, hasZipCode) {
  const linesAbove = listLinesAbove(lines, townLine, MAX_STREET_LINE_COUNT);
  for (let count = 1; count <= linesAbove.length; count += 1) {
    const streetLines = linesAbove.slice(0, count).reverse();
    if (STATE_AND_ZIP_CODE.test(streetLines[0].text)) break;
    const found = findStreet(streetLines.map(({ text }) => text).join('\n'));
    if (found) return { ...found, streetLines };
  }
  const street = hasZipCode && linesAbove[0]?.text.match(BARE_STREET_ADDRESS)?.[1];
  return street ? { kind: 'address', street: street.trim(), streetLines: [linesAbove[0]] } : null;
}

/** Reads a line that ends an address: a town and its state, with the street before or above it. */
function readTownLine(lines, line) {
  const match =
    line.text.match(STATE_AND_ZIP_CODE) ??
    (line.text.length <= MAX_STANDALONE_LENGTH && line.text.match(STATE_AT_END));
  if (!match) return null;
  const [, state, zipCode] = match;
  const textBefore = line.text.slice(0, match.index + 1);
  const foundOnLine = findStreet(textBefore);
  const townText = foundOnLine ? textBefore.split(foundOnLine.street).at(-1) : textBefore;
  const town = townText
    .trim()
    .match(TOWN_AT_END)?.[1]
    .replace(/^.* OF /i, '');
  const isSentenceBreak =
    !zipCode &&
    !foundOnLine &&
    WORD_LIKE_STATE.test(state) &&
    textBefore.replace(/^.*: ?/, '') !== town;
  if (!town || isSentenceBreak) return null;

  const locality = `${town}, ${state}${zipCode ? ` ${zipCode}` : ''}`;
  const fields = { locality, stateName: getStateName(state) };
  const found = foundOnLine ?? readStreetAbove(lines, line, Boolean(zipCode));
  if (!found) return { kind: 'town', text: locality, lines: [line], ...fields };
  return {
    kind: found.kind,
    text: `${found.street}, ${locality}`,
    lines: [...(found.streetLines ?? []), line],
    ...fields,
  };
}

/** Reads a street without a town. An address must be the whole line, apart from a label. */
function readStreetLine(line) {
  const found = line.text.length <= MAX_STANDALONE_LENGTH && findStreet(line.text);
  if (!found) return null;
  const isWholeLine = line.text.replace(/^.*: ?|[,.]$/g, '') === found.street.replace(/\.$/, '');
  return isWholeLine || found.kind === 'intersection'
    ? { kind: found.kind, text: found.street, lines: [line] }
    : null;
}

function readMunicipality(line) {
  const name = line.text.match(MUNICIPALITY)?.[1].replace(WORDS_AFTER_TOWN, '').trim();
  if (!name || !/^[A-Z]/.test(name)) return null;
  const locality = name.split(' ').slice(0, MAX_TOWN_WORD_COUNT).join(' ');
  return { kind: 'town', text: locality, lines: [line], locality };
}

/** Returns a page's addresses, intersections and towns: { kind, text, lines, locality?, stateName? }. */
export function readAddresses(lines) {
  const addresses = lines.map((line) => readTownLine(lines, line)).filter(Boolean);
  const usedLines = new Set(addresses.flatMap((address) => address.lines));
  const others = lines
    .filter((line) => !usedLines.has(line))
    .map((line) => readStreetLine(line) ?? readMunicipality(line));
  return [...addresses, ...others.filter(Boolean)];
}
