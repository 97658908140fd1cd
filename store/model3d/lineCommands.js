import { getSolidDimension } from '../../lib/model3d/solid';
import { addLineItems } from '../estimate/commands';
import { computeLinkedQuantity, getSourceIndex } from '../estimate/evidence';
import { DEFAULT_LINE_UNITS } from '../estimate/quantityCommands';
import { getRecord, readSnapshot } from '../records';
import { listSpanElementIds } from './commands';
import { listSolids } from './selectors';

/** Returns the quantitySources that give the whole of an element, with the other parts of its span. */
export function listElementSources(project, elementId) {
  return listSpanElementIds(project, elementId).map((id) => ({ kind: 'modelElement', id }));
}

/** Adds an estimate line for the main quantity of an element, and returns its id. */
export function addLineFromElement(draft, { elementId, units }) {
  const project = readSnapshot(draft);
  const solid = listSolids(project).find(({ id }) => id === elementId);

  const line = {
    description: solid.name,
    scopeCode: getRecord(project, 'measurements', solid.measurementId).scopeCode,
    unit: DEFAULT_LINE_UNITS[units][getSolidDimension(solid)],
    quantitySources: listElementSources(project, elementId),
  };
  const takeoffQty = computeLinkedQuantity(getSourceIndex(project), line);
  return addLineItems(draft, { lines: [{ ...line, takeoffQty }], source: 'takeoff' })[0];
}
