export const MODEL_ERROR_MESSAGES = {};
