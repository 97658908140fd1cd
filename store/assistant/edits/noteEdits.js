import { isJsonEqual } from '../../../lib/assistant/isJsonEqual';
import { buildNoteShapes } from '../../../lib/assistant/previewShapes';
import { assertPointOnSheet } from '../../../lib/takeoff/drawing';
import { addCallout, updateCallout } from '../../measurements/calloutCommands';
import { getRecord } from '../../records';
import { compareTexts, createRow, formatSheetLocation } from './summaryRows';
import { getActiveRecord, getCurrentSheet, pickFields } from './targets';

const NOTE_FIELDS = ['text', 'point', 'leaderPoint'];

function describeNote(project, note, { verb, rows }) {
  return {
    title: `${verb} a ${note.leaderPoint ? 'callout' : 'label'}`,
    location: formatSheetLocation(project.sheets[note.sheetId]),
    rows,
    preview: { sheetId: note.sheetId, shapes: buildNoteShapes(note) },
  };
}

export const noteAddition = {
  targetField: 'sheetId',
  createdCollectionName: 'callouts',
  readState: (project, { sheetId }) =>
    pickFields(getCurrentSheet(project, sheetId), ['widthPx', 'heightPx']),

  apply(draft, input) {
    const sheet = getCurrentSheet(draft, input.sheetId);
    for (const point of [input.point, input.leaderPoint].filter(Boolean))
      assertPointOnSheet(point, sheet);
    return [addCallout(draft, input)];
  },

  describe({ after, createdIds }) {
    const note = getRecord(after, 'callouts', createdIds[0]);
    return describeNote(after, note, { verb: 'Add', rows: [createRow('Text', note.text)] });
  },
};

export const noteUpdate = {
  targetField: 'noteId',

  readState(project, { noteId }) {
    const note = getActiveRecord(project, 'callouts', noteId);
    return { sheetId: getCurrentSheet(project, note.sheetId).id, ...pickFields(note, NOTE_FIELDS) };
  },

  apply(draft, input) {
    updateCallout(draft, { calloutId: input.noteId, changes: pickFields(input, NOTE_FIELDS) });
    return [];
  },

  revert: (draft, { noteId }, stateBefore) =>
    updateCallout(draft, { calloutId: noteId, changes: pickFields(stateBefore, NOTE_FIELDS) }),

  describe({ before, after, input }) {
    const previous = getRecord(before, 'callouts', input.noteId);
    const note = getRecord(after, 'callouts', input.noteId);
    const isMoved = !isJsonEqual(
      [previous.point, previous.leaderPoint],
      [note.point, note.leaderPoint],
    );
    const rows = compareTexts({ Text: previous.text }, { Text: note.text });
    if (isMoved) rows.push(createRow('Position', 'Moved'));
    return describeNote(after, note, { verb: 'Edit', rows });
  },
};
