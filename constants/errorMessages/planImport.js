export const PLAN_IMPORT_ERROR_MESSAGES = {};
