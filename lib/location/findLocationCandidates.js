import { groupByKey } from '../groupByKey';
import { detectGridSystem, GRID_NOTE } from './detectGridSystem';
import { readAddresses } from './readAddresses';
import { readCoordinates } from './readCoordinates';
import { findLineBefore, getLinesBox, listLinesAbove, listLinesBelow, toLines } from './textLayout';

export const MAX_PAGE_COUNT = 3;
const MAX_COUNT_PER_KIND = 5;
const CONTEXT_LINE_COUNT = 3;

const KIND_SCORES = { address: 60, coordinates: 58, grid: 45, intersection: 45, town: 25 };
const SCORES = {
  siteLabel: 30,
  officeLabel: -40,
  suite: -15,
  contactDetails: -12,
  noTown: -25,
  repeat: 3,
};
const MAX_SCORED_REPEATS = 3;

const OFFICE_LABEL =
  /ARCHITECT|ENGINEER|CONSULT|DESIGN|SURVEY(OR|ING)|ASSOCIATES|HEADQUARTERS|CONTRACTOR|PREPARED BY|MAILING|\b(OWNER|INC|LLC|LLP|PLLC|A\/E)\b/i;
const SITE_LABEL = /\b(SITE|PROJECT|LOCATION|LOCATED|PROPERTY|JOB)\b/i;
const SUITE = /\b(SUITE|STE\.? \d|FLOOR)|P\.? ?O\.? BOX/i;
const CONTACT_DETAILS = /\d{3}\)?[ .-]{1,2}\d{3}[ .-]{1,2}\d{4}|WWW\.|\w@\w|\bFAX\b/i;

/** Scores what surrounds a finding. The nearest label says whose address it is. */
function scoreContext(pageLines, { lines }) {
  const [firstLine] = lines;
  const labelLines = [
    firstLine,
    findLineBefore(pageLines, firstLine),
    ...listLinesAbove(pageLines, firstLine, CONTEXT_LINE_COUNT),
  ];
  const label = labelLines.find(
    (line) => line && (OFFICE_LABEL.test(line.text) || SITE_LABEL.test(line.text)),
  );
  const hasMatch = (pattern, someLines) => someLines.some(({ text }) => pattern.test(text));
  let score = 0;
  if (label) score += OFFICE_LABEL.test(label.text) ? SCORES.officeLabel : SCORES.siteLabel;
  if (hasMatch(SUITE, lines)) score += SCORES.suite;
  if (hasMatch(CONTACT_DETAILS, [...lines, ...listLinesBelow(pageLines, lines.at(-1), 2)]))
    score += SCORES.contactDetails;
  return score;
}

function toCandidate(pageLines, finding, sourcePage) {
  const { lines, ...fields } = finding;
  const isStreet = finding.kind === 'address' || finding.kind === 'intersection';
  // A note may name a town beside any word, so only streets and "Town, ST" lines have an owner.
  const contextScore = isStreet || finding.stateName ? scoreContext(pageLines, finding) : 0;
  return {
    ...fields,
    sourcePage,
    box: getLinesBox(lines),
    angle: lines[0].quarterTurns * 90,
    isLikelyOffice: contextScore <= SCORES.suite,
    score:
      KIND_SCORES[finding.kind] +
      contextScore +
      (isStreet && !finding.locality ? SCORES.noTown : 0),
  };
}

function sortByScore(candidates) {
  return [...candidates].sort((first, second) => second.score - first.score);
}

/** Keeps the best of each repeated text. An office repeats on every sheet, so it gains nothing. */
function mergeRepeats(candidates) {
  const groups = groupByKey(sortByScore(candidates), ({ text }) =>
    text.toUpperCase().replace(/[^A-Z0-9]/g, ''),
  );
  return [...groups.values()].map(([best, ...repeats]) => ({
    ...best,
    score:
      best.score +
      (best.isLikelyOffice ? 0 : SCORES.repeat * Math.min(repeats.length, MAX_SCORED_REPEATS)),
  }));
}

function isMoreExact(candidate, town) {
  const toKey = (text = '') => `${text.toUpperCase().replace(/[,.]/g, '')} `;
  const isInTown = toKey(candidate.locality).startsWith(toKey(town.locality));
  return isInTown && !candidate.isLikelyOffice && candidate.text.length > town.text.length;
}

/** A town adds nothing beside an address in that town, which takes its score if that is higher. */
function mergeTowns(candidates) {
  const towns = candidates.filter(({ kind }) => kind === 'town');
  return candidates
    .filter(
      (candidate) =>
        candidate.kind !== 'town' || !candidates.some((other) => isMoreExact(other, candidate)),
    )
    .map((candidate) => {
      const townScores = towns
        .filter((town) => isMoreExact(candidate, town))
        .map(({ score }) => score);
      return { ...candidate, score: Math.max(candidate.score, ...townScores) };
    });
}

function listGridNotes(lines) {
  return lines
    .filter(({ text }) => GRID_NOTE.test(text))
    .map((line) =>
      [...listLinesAbove(lines, line, 1), line, ...listLinesBelow(lines, line, 2)]
        .map(({ text }) => text)
        .join(' '),
    );
}

function limitEachKind(candidates) {
  const countsByKind = {};
  return candidates.filter(({ kind }) => {
    countsByKind[kind] = (countsByKind[kind] ?? 0) + 1;
    return countsByKind[kind] <= MAX_COUNT_PER_KIND;
  });
}

/**
 * Returns the places that the first three of pages (arrays of text items) name, best first:
 * { kind, text, sourcePage, box, angle, isLikelyOffice }. kind is 'address', 'intersection',
 * 'town', 'coordinates' (with lat and lng) or 'grid' (with northing, easting and gridSystem).
 */
export function findLocationCandidates(pages) {
  const pagesOfLines = pages.slice(0, MAX_PAGE_COUNT).map(toLines);
  const findings = pagesOfLines.flatMap((lines, pageIndex) =>
    [...readAddresses(lines), ...readCoordinates(lines)].map((finding) =>
      toCandidate(lines, finding, pageIndex + 1),
    ),
  );
  const candidates = sortByScore(mergeTowns(mergeRepeats(findings)));
  const site = candidates.find(({ locality, isLikelyOffice }) => locality && !isLikelyOffice);

  return limitEachKind(candidates).map((candidate) => {
    if (candidate.kind === 'grid')
      return {
        ...candidate,
        gridSystem: detectGridSystem(pagesOfLines.flatMap(listGridNotes), site?.stateName),
      };
    const needsTown = candidate.kind !== 'coordinates' && !candidate.locality && site;
    return needsTown ? { ...candidate, text: `${candidate.text}, ${site.locality}` } : candidate;
  });
}
