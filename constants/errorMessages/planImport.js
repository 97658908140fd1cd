import { BYTES_PER_MB, MAX_PLAN_FILE_BYTES, MAX_PLAN_PAGE_COUNT } from '../limits';

export const PLAN_IMPORT_ERROR_MESSAGES = {
  planTooLarge: `This file is over ${MAX_PLAN_FILE_BYTES / BYTES_PER_MB} MB. Split the set into smaller files.`,
  tooManyPages: `This PDF has over ${MAX_PLAN_PAGE_COUNT.toLocaleString('en-US')} pages. Split the set into smaller files.`,
  planCopyFailed:
    'The file could not be copied. Check that it is downloaded and that the phone has free storage.',
};
