export const FORMULA_ERROR_MESSAGES = {
  formulaEmpty: 'Enter a formula.',
  formulaTooLong: ({ maxLength }) => `A formula can have up to ${maxLength} characters.`,
  formulaSyntax:
    'This formula is not complete. Use numbers without thousands commas, + − × ÷ ^ and matching brackets.',
  formulaDivisionByZero: 'This formula divides by zero.',
  formulaUnknownVariable: ({ name }) => `There is no value named “${name}” here.`,
  formulaUnknownFunction: ({ name }) =>
    `There is no function named “${name}”. Use ceil, floor, round, sqrt, abs, min or max.`,
  formulaArgumentCount: ({ name }) =>
    `Check the values in the brackets after “${name}”. Leave out thousands commas.`,
  formulaNameTaken: 'A saved formula already has this name.',
  tooManyFormulas: ({ maxCount }) => `You can save up to ${maxCount} formulas. Delete one first.`,
  formulaNotFinite: 'This formula has no usable result.',
  unitsNotConvertible: ({ fromUnit, toUnit }) => `${fromUnit} cannot be converted to ${toUnit}.`,
};
