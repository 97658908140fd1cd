import { utils, write } from '@e965/xlsx';

function toPickedFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Returns the bytes of an xlsx file. */
export function buildWorkbook(rowsBySheetName) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}

export const SCHEDULE_FILE = toPickedFile('Bid schedule.csv', [
  'Mill Creek Shop site work',
  'Item No.,Item Code,Description,Unit,Quantity,Unit Price',
  ',,Sanitary sewer,,,',
  '1,2021.501,Mobilization,L.S.,,',
  '2,2503.603,"8"" PVC sewer main",LIN FT,"1,000",',
  '3,2506.502,"48"" manhole",Each,9,',
  ',,Subtotal,,,',
  ',,Alternate 1: Trail,,,',
  '4,2521.504,Asphalt trail,SQ YD,860,',
]);

export const REVISED_SCHEDULE_FILE = toPickedFile('Bid schedule, addendum 1.csv', [
  'Item No.,Item Code,Description,Unit,Quantity',
  ',,Sanitary sewer,,',
  '1,2021.501,Mobilization,LS,1',
  '2,2503.603,"8"" PVC sewer main",LF,"1,100"',
  '3,2506.502,"48"" precast manhole",EA,9',
  '5,2573.503,Silt fence,LF,400',
]);

export const PRICE_BOOK_FILE = toPickedFile('Price book.csv', [
  'Code,Description,Unit,Cost type,Rate',
  'E-320,"Excavator, 20 ton",HR,Equipment,$185.00',
  'L-01,Pipe layer,HR,Labor,$58.40',
  'M-0803,"8"" PVC pipe, SDR 35",LF,Material,$36.50',
  'M-2211,Bedding stone,TON,Material,$28.75',
  'M-4800,"48"" precast manhole",EA,,',
]);
