import { COMMON_ERROR_MESSAGES } from '../constants/errorMessages/common';
import { ASSISTANT_ERROR_MESSAGES } from '../constants/errorMessages/assistant';
import { CLOUD_ERROR_MESSAGES } from '../constants/errorMessages/cloud';
import { ESTIMATE_ERROR_MESSAGES } from '../constants/errorMessages/estimate';
import { FORMULA_ERROR_MESSAGES } from '../constants/errorMessages/formula';
import { MAP_ERROR_MESSAGES } from '../constants/errorMessages/map';
import { MODEL_ERROR_MESSAGES } from '../constants/errorMessages/model3d';
import { PLAN_IMPORT_ERROR_MESSAGES } from '../constants/errorMessages/planImport';
import { RECOVERY_ERROR_MESSAGES } from '../constants/errorMessages/recovery';
import { SCALE_ERROR_MESSAGES } from '../constants/errorMessages/scale';
import { SCHEDULE_ERROR_MESSAGES } from '../constants/errorMessages/schedule';
import { SHEET_SET_ERROR_MESSAGES } from '../constants/errorMessages/sheetSets';
import { TAKEOFF_ERROR_MESSAGES } from '../constants/errorMessages/takeoff';

const ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  ...ASSISTANT_ERROR_MESSAGES,
  ...CLOUD_ERROR_MESSAGES,
  ...ESTIMATE_ERROR_MESSAGES,
  ...FORMULA_ERROR_MESSAGES,
  ...MAP_ERROR_MESSAGES,
  ...MODEL_ERROR_MESSAGES,
  ...PLAN_IMPORT_ERROR_MESSAGES,
  ...RECOVERY_ERROR_MESSAGES,
  ...SCALE_ERROR_MESSAGES,
  ...SCHEDULE_ERROR_MESSAGES,
  ...SHEET_SET_ERROR_MESSAGES,
  ...TAKEOFF_ERROR_MESSAGES,
};

/** Returns the user-facing text for error.code. An entry may be a function of error.details. */
export function getErrorMessage(error) {
  const message = ERROR_MESSAGES[error?.code] ?? 'Something went wrong. Try again.';
  return typeof message === 'function' ? message(error.details) : message;
}
