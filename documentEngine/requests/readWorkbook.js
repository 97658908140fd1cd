import { toByteArray } from 'base64-js';
import { readWorkbook } from '../../lib/tables/readWorkbook';

/** The bytes come in the request, because the WebView may not read a file that the user picked. */
export function handleRequest({ base64 }) {
  return { worksheets: readWorkbook(toByteArray(base64)) };
}
