export const SHEET_SET_ERROR_MESSAGES = {
  cropNotSimple: 'The crop needs three corners or more, and can’t cross itself.',
  joinSpanTooShort: 'Tap two points farther apart.',
  joinSpansDiffer: ({ percent }) =>
    `The distance between the points differs by ${percent}% on the two sheets. Check the points and both scales.`,
  shapeOffSheets:
    'Part of this takeoff is off the sheets. Keep it on the drawing, or close the gap between the sheets.',
  rollPlotSheetNotCalibrated: ({ sheetName }) => `Calibrate ${sheetName} before measuring on it.`,
  alignmentSpanTooShort: 'Tap two points farther apart.',
  addendumNameTaken: 'This project already has an addendum with that name.',
  addendumPairsChanged:
    'The sheets changed while they were being compared. Apply the addendum again.',
  addendumRevisedAgain: ({ sheetName }) =>
    `A later addendum replaced ${sheetName} again. Undo that one first.`,
  addendumOriginalPurged: ({ sheetName }) =>
    `The earlier revision of ${sheetName} was deleted for good, so this addendum can’t be undone.`,
  addendumStillPending: 'Apply or discard the sheets waiting for confirmation first.',
  pdfExportTooLarge: ({ maxSizeMb }) =>
    `The PDF would be over ${maxSizeMb} MB. Export fewer sheets at a time.`,
};
