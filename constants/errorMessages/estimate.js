export const ESTIMATE_ERROR_MESSAGES = {
  descriptionRequired: 'Enter a description.',
  unitRequired: 'Enter a unit, such as LF, SY or EA.',
  invalidProduction: 'Enter a rate above zero, or leave it blank.',
  negativeValue: 'Enter zero or more.',
  invalidHoursPerDay: 'Enter more than 0 and at most 24 hours.',
  tooManyLines: ({ maxLineCount }) => `An estimate holds up to ${maxLineCount} lines.`,
  scopeNameTaken: 'Another scope has this name.',
  incompatibleQuantitySource: ({ sourceName, sourceDimension, unit }) =>
    `“${sourceName}” measures ${sourceDimension}, so it can’t feed a line in ${unit || 'no unit'}. Change the unit or add a formula.`,
  incompatibleFormulaUnit: ({ resultDimension, unit }) =>
    `This formula gives ${resultDimension}, so it can’t feed a line in ${unit || 'no unit'}. Change the unit.`,
  formulaInputMissing: ({ inputName, sourceName }) =>
    `This formula needs ${inputName}, and “${sourceName}” has none.`,
  formulaIgnoresTakeoffs: 'Use a measured value in the formula, such as length or area.',
  lumpSumHasOwnerQuantity:
    'The owner lists a quantity for this item. Clear it before making the line a lump sum.',
  formulaParameterMissing: ({ label }) => `Enter the ${label.toLowerCase()}.`,
  invalidDepthRange: 'The “to” depth must be greater than the “from” depth.',
  pipeDepthsMissing: ({ pipeName }) =>
    `“${pipeName}” has no depths. Enter them on the pipe run first.`,
  negativeFormulaResult: 'This formula gives a quantity below zero.',
  invalidTimeOfDay: 'Enter a time such as 2:00 PM or 14:00.',
  externalDocRequired: 'Enter a name, link or location.',
  externalDocListed: 'This document is already listed.',
};
