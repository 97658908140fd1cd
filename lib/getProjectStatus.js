import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatCount } from './units/formatNumber';

const DUE_SOON_DAYS = 3;

function getDueStatus(dueAt, now) {
  if (!dueAt || parseISO(dueAt) < now) return null;
  const dayCount = differenceInCalendarDays(parseISO(dueAt), now);
  if (dayCount > DUE_SOON_DAYS) return null;
  return {
    label: ['Due today', 'Due tomorrow'][dayCount] ?? `Due in ${dayCount} days`,
    tone: 'warning',
  };
}

function getEstimateStatus(estimate) {
  if (!estimate?.lineCount) return { label: 'No estimate yet', tone: 'neutral' };
  if (estimate.needsReviewCount > 0)
    return {
      label: `${formatCount(estimate.needsReviewCount, 'line')} to review`,
      tone: 'warning',
    };
  if (estimate.unpricedCount > 0)
    return { label: `${formatCount(estimate.unpricedCount, 'line')} to price`, tone: 'warning' };
  return { label: 'Priced', tone: 'success' };
}

/** Returns the { label, tone } of the most urgent fact in a project's summary. */
export function getProjectStatus({ errorCode, dueAt, estimate }, now = new Date()) {
  if (errorCode)
    return {
      label: errorCode === 'newerSchemaVersion' ? 'Needs an app update' : 'Needs recovery',
      tone: 'danger',
    };
  return getDueStatus(dueAt, now) ?? getEstimateStatus(estimate);
}
