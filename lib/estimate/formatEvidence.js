import { formatCount } from '../units/formatNumber';
import { formatQuantity, formatVolume } from '../units/formatQuantity';
import { BASE_UNITS, getMainDimension } from './lineQuantity';

const MAX_LOCATION_COUNT = 3;

/** Formats the totals of evidenceList, one for each main dimension: "120.0 ft · 4 ea". */
export function formatEvidenceQuantities(evidenceList, units) {
  const totals = {};
  for (const evidence of evidenceList) {
    const dimension = getMainDimension(evidence);
    totals[dimension] = (totals[dimension] ?? 0) + evidence.quantities[dimension];
  }
  return Object.entries(totals)
    .map(([dimension, total]) =>
      dimension === 'volume'
        ? formatVolume(total, units)
        : formatQuantity(total, BASE_UNITS[dimension], units),
    )
    .join(' · ');
}

/** "6 measurements on C-301, C-302". */
export function describeEvidence(evidenceList) {
  if (evidenceList.length === 0) return 'No measurements';
  const names = [...new Set(evidenceList.flatMap((evidence) => evidence.locationNames))];
  const omittedCount = names.length - MAX_LOCATION_COUNT;
  const locations =
    names.slice(0, MAX_LOCATION_COUNT).join(', ') +
    (omittedCount > 0 ? ` and ${omittedCount} more` : '');
  return `${formatCount(evidenceList.length, 'measurement')} on ${locations}`;
}
