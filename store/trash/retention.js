import { TRASH_RETENTION_DAYS } from '../../constants/limits';

// The phone has no monotonic clock that survives a restart. Time in Trash therefore counts only
// inside spans: [startTime, endTime] pairs over which the app saw the clock advance plausibly.

const MS_PER_DAY = 86_400_000;
/** A longer gap between two readings cannot be told from a change of the clock. */
const MAX_GAP_MS = 4 * MS_PER_DAY;
const MAX_SPAN_COUNT = 500;

/** Returns spans after reading the clock at time. Spans that now lie in the future are cut. */
export function addClockReading(spans, time) {
  const pastSpans = spans.filter(([startTime]) => startTime <= time);
  const lastSpan = pastSpans.at(-1);
  if (lastSpan && time - lastSpan[1] <= MAX_GAP_MS)
    return [...pastSpans.slice(0, -1), [lastSpan[0], time]];
  return [...pastSpans, [time, time]].slice(-MAX_SPAN_COUNT);
}

/** Returns the whole days, from 0 to TRASH_RETENTION_DAYS, until an item may be purged. */
export function computeDaysLeft(deletedAt, spans) {
  const deletedTime = Date.parse(deletedAt);
  const ageMs = spans.reduce(
    (total, [startTime, endTime]) =>
      total + Math.max(0, endTime - Math.max(startTime, deletedTime)),
    0,
  );
  return Math.max(0, Math.ceil(TRASH_RETENTION_DAYS - ageMs / MS_PER_DAY));
}
