export const SCALE_ERROR_MESSAGES = {};
