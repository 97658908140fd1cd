const ADDENDUM_NUMBER = /(?:^|[^a-z])add(?:endum|enda)?[\s._#-]*(?:no[\s._#-]*)?(\d{1,2})(?!\d)/i;

/** Returns the number in a file name such as "Addendum No. 2.pdf" or "A-100_ADD02.pdf", or null. */
export function readAddendumNumber(fileName) {
  const match = fileName.match(ADDENDUM_NUMBER);
  return match && Number(match[1]);
}
