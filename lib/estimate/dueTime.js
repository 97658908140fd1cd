import { parseISO, set } from 'date-fns';
import { AppError } from '../AppError';

const TIME_OF_DAY = /^(\d{1,2})(?:[:.]?(\d{2}))?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/** Parses "2 PM", "2:30pm" or "14:30" into { hours, minutes }. Without AM or PM it is 24-hour time. */
export function parseTimeOfDay(text) {
  const [, hourText, minuteText = '0', meridiem] = TIME_OF_DAY.exec(text.trim()) ?? [];
  const [hours, minutes] = [Number(hourText), Number(minuteText)];
  const isHourValid = meridiem ? hours >= 1 && hours <= 12 : hours <= 23;
  if (!isHourValid || minutes > 59)
    throw new AppError('invalidTimeOfDay', `text "${text}" is not a time of day`);
  if (!meridiem) return { hours, minutes };
  return { hours: (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0), minutes };
}

/** Returns the UTC instant of a local calendarDate (yyyy-MM-dd) and time of day. */
export function toInstant(calendarDate, { hours, minutes }) {
  return set(parseISO(calendarDate), { hours, minutes }).toISOString();
}
