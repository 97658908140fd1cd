export const ESTIMATE_ERROR_MESSAGES = {};
