export const ASSISTANT_ERROR_MESSAGES = {};
