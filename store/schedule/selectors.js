import { listLineItems } from '../estimate/selectors';
import { memoizeByReference } from '../memoizeByReference';

const toEntries = memoizeByReference((lines) =>
  lines.map(({ id, itemNumber, code, description, unit, ownerQty, scopeCode }) => ({
    id,
    itemNumber,
    code,
    description,
    unit,
    quantity: ownerQty,
    // A scope's code is the name that it was created with, so it survives a rename.
    section: scopeCode ?? '',
    isOwnerItem: ownerQty !== null || itemNumber !== '',
  })),
);

/** Returns the estimate's lines as the entries of matchRevisionInSteps. */
export function listScheduleEntries(project) {
  return toEntries(listLineItems(project));
}
