export const MAP_ERROR_MESSAGES = {};
