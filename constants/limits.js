export const BYTES_PER_MB = 1024 * 1024;
export const MAX_PLAN_FILE_BYTES = 500 * BYTES_PER_MB;
export const MAX_PLAN_PAGE_COUNT = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const TRASH_RETENTION_DAYS = 30;
