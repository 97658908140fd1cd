export const CLOUD_ERROR_MESSAGES = {};
