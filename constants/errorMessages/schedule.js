export const SCHEDULE_ERROR_MESSAGES = {
  tableTooLarge: ({ maxMegabytes }) => `This file is over ${maxMegabytes} MB. Save only the item list in a new file.`,
  tableTooManyRows: ({ maxRowCount }) => `This file has more than ${maxRowCount.toLocaleString('en-US')} rows. Split it into smaller files.`,
  tableUnsupportedFormat: 'This file is damaged or is not a spreadsheet. Save it again as CSV or Excel (.xlsx).',
  tableIsPdf: 'This is a PDF. Choose the CSV or Excel version, or type the items in.',
  tablePasswordProtected: 'This workbook has a password. Save a copy without one and choose that.',
  tableUnclosedQuote: ({ rowNumber }) => `Row ${rowNumber} opens a quotation mark that never closes. Fix it, or save the file again from a spreadsheet app.`,
  tableEmpty: 'This file is empty.',
  worksheetNotFound: ({ sheetName }) => `This file has no worksheet named “${sheetName}”.`,
  scheduleTooManySections: 'This schedule has too many sections. Check the Section column.',
  scheduleHasNoItems: 'No bid items found. The file needs a description column and a quantity column.',
};
