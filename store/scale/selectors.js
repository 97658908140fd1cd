import { isSameSheetSize } from '../../lib/scale/planScaleCopy';
import { listCurrentSheets } from '../sheets/selectors';

/** Returns the other current sheets that can take the scale of sheet. */
export function listSameSizeSheets(project, sheet) {
  return listCurrentSheets(project).filter(
    (other) => other.id !== sheet.id && isSameSheetSize(other, sheet),
  );
}
