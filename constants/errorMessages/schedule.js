export const SCHEDULE_ERROR_MESSAGES = {
  tableTooLarge: ({ maxMegabytes }) =>
    `This file is over ${maxMegabytes} MB. Save only the item list in a new file.`,
  tableTooManyRows: ({ maxRowCount }) =>
    `This file has more than ${maxRowCount.toLocaleString('en-US')} rows. Split it into smaller files.`,
  tableUnsupportedFormat:
    'This file is damaged or is not a spreadsheet. Save it again as CSV or Excel (.xlsx).',
  workbookTooLarge:
    'This workbook holds too much to open on a phone. Save only the item list in a new file.',
  workbookReaderUnavailable:
    'Excel files can’t be read right now. Choose a CSV, or free some storage and reopen the app.',
  tableIsPdf: 'This is a PDF. Choose the CSV or Excel version, or type the items in.',
  tablePasswordProtected: 'This workbook has a password. Save a copy without one and choose that.',
  tableUnclosedQuote: ({ rowNumber }) =>
    `Row ${rowNumber} opens a quotation mark that never closes. Fix it, or save the file again from a spreadsheet app.`,
  tableEmpty: 'This file is empty.',
  codebookNotLoaded: 'The codebook is still loading. Try again in a moment.',
  codebookFull: ({ maxCount }) =>
    `The codebook holds up to ${maxCount.toLocaleString('en-US')} items.`,
  rateDescriptionRequired: 'Enter a description.',
  rateUnitRequired: 'Enter a unit, such as LF, SY or HR.',
  positiveNumberRequired: 'Enter a number above zero.',
  tooManyComponents: ({ maxCount }) => `A crew or assembly holds up to ${maxCount} rates.`,
  rateInAssembly: ({ description }) => `“${description}” uses this rate. Remove it there first.`,
  rateUnpriced: ({ description }) => `“${description}” has no rate yet.`,
  rateUnitMismatch: ({ rateUnit, lineUnit }) =>
    `A rate per ${rateUnit || 'no unit'} can’t price a line in ${lineUnit || 'no unit'}.`,
  rateNeedsProduction: 'An hourly rate needs the line’s production. Enter that first.',
  assemblyEmpty: 'This crew or assembly has no rates yet.',
  scheduleTooManySections: 'This schedule has too many sections. Check the Section column.',
};
