import { format, isSameDay, isSameYear, parseISO, subDays } from 'date-fns';

// isoText is an ISO instant, or a yyyy-MM-dd date, which parseISO reads as local time.

/** "Jan 8", with the year when it is not the current one. */
export function formatDate(isoText, now = new Date()) {
  const date = parseISO(isoText);
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "today", "yesterday" or the date. */
export function formatRelativeDate(isoText, now = new Date()) {
  const date = parseISO(isoText);
  if (isSameDay(date, now)) return 'today';
  return isSameDay(date, subDays(now, 1)) ? 'yesterday' : formatDate(isoText, now);
}

/** "Jan 12, 2:00 PM". */
export function formatDateTime(isoText, now = new Date()) {
  return `${formatDate(isoText, now)}, ${format(parseISO(isoText), 'h:mm a')}`;
}

/** Returns the local calendar date of date as yyyy-MM-dd. */
export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** "9:30 AM" today, and otherwise the date and time. */
export function formatRelativeTime(isoText, now = new Date()) {
  const date = parseISO(isoText);
  return isSameDay(date, now) ? format(date, 'h:mm a') : formatDateTime(isoText, now);
}
