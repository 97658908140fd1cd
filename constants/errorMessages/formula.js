export const FORMULA_ERROR_MESSAGES = {};
