export const SHEET_SET_ERROR_MESSAGES = {};
