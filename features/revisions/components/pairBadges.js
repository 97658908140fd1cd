import { formatCount } from '../../../lib/units/formatNumber';
import { countUnviewedRegions } from '../../../store/revisions/selectors';

function getComparisonBadge(comparison) {
  if (!comparison) return null;
  if (comparison.alignment === 'failed') return { label: 'Not aligned', tone: 'danger' };
  if (comparison.regions.length === 0) return { label: 'No changes', tone: 'success' };
  const unviewedCount = countUnviewedRegions(comparison);
  return unviewedCount > 0
    ? { label: `${formatCount(unviewedCount, 'change')} to view`, tone: 'warning' }
    : { label: `${formatCount(comparison.regions.length, 'change')} viewed`, tone: 'success' };
}

export function listPendingBadges({ sheet, previousSheet, comparison }) {
  if (sheet.isSkipped) return [{ label: 'Left out' }];
  if (previousSheet)
    return [
      { label: `Replaces ${previousSheet.name}`, tone: 'info' },
      getComparisonBadge(comparison),
    ];
  return [
    { label: 'New sheet' },
    sheet.nameSource !== 'titleBlock' && { label: 'No sheet number', tone: 'warning' },
  ];
}

export function listAppliedBadges({ previousSheet, comparison, isCurrent, changedMeasurementIds }) {
  const reviewCount = changedMeasurementIds.length;
  return [
    !isCurrent && { label: 'Superseded' },
    previousSheet ? getComparisonBadge(comparison) : { label: 'New sheet' },
    isCurrent &&
      reviewCount > 0 && {
        label: `${formatCount(reviewCount, 'takeoff')} to review`,
        tone: 'warning',
      },
  ];
}
