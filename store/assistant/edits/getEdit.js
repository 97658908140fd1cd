import { lineUpdate } from './lineEdit';
import { measurementAddition, measurementUpdate } from './measurementEdits';
import { noteAddition, noteUpdate } from './noteEdits';
import { quoteDraft } from './quoteDraft';
import { planImport, scaleUpdate } from './sheetEdits';

const EDITS_BY_TOOL_NAME = {
  import_plan: planImport,
  propose_scale: scaleUpdate,
  place_stamps: measurementAddition,
  add_measurement: measurementAddition,
  edit_measurement: measurementUpdate,
  add_note: noteAddition,
  edit_note: noteUpdate,
  edit_estimate_line: lineUpdate,
  draft_quote_email: quoteDraft,
};

/**
 * Returns the edit behind an AI change:
 * - targetField: the input field that holds the target's id. Without it the target is the project.
 * - readState(project, input): the JSON that the edit depends on. Throws when the target is gone.
 * - apply(draft, input, fileUri): runs the screens' commands and returns the ids that it created.
 * - describe({ before, after, input, createdIds, settings }): { title, location, rows, preview? }.
 * - To undo it, one of: createdCollectionName, whose created records go to Trash;
 *   revert(draft, input, stateBefore); or revertExternally, the inverse of applyExternally.
 */
export function getEdit({ patch }) {
  return EDITS_BY_TOOL_NAME[patch.toolName];
}
