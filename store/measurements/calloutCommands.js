import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { assertPointOnSheet } from '../../lib/takeoff/drawing';
import { deleteRecord, getRecord, insertRecord } from '../records';

function parseCalloutText(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new AppError('calloutTextRequired', 'text is blank');
  if (trimmedText.length > MAX_NAME_LENGTH) {
    throw new AppError('nameTooLong', `text length ${trimmedText.length} > ${MAX_NAME_LENGTH}`, {
      maxLength: MAX_NAME_LENGTH,
    });
  }
  return trimmedText;
}

/** Adds a callout, or a label when leaderPoint is null, and returns its id. */
export function addCallout(draft, { sheetId, point, leaderPoint = null, text }) {
  const sheet = getRecord(draft, 'sheets', sheetId);
  return insertRecord(draft, 'callouts', {
    sheetId: sheet.id,
    point,
    leaderPoint,
    text: parseCalloutText(text),
  });
}

/** changes may hold point, leaderPoint and text. */
export function updateCallout(draft, { calloutId, changes }) {
  const callout = getRecord(draft, 'callouts', calloutId);
  Object.assign(callout, changes, { text: parseCalloutText(changes.text ?? callout.text) });
  const sheet = getRecord(draft, 'sheets', callout.sheetId);
  for (const point of [changes.point, changes.leaderPoint].filter(Boolean))
    assertPointOnSheet(point, sheet);
}

export function deleteCallout(draft, { calloutId }) {
  deleteRecord(draft, 'callouts', calloutId);
}
