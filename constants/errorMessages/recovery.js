export const RECOVERY_ERROR_MESSAGES = {};
