export const TAKEOFF_ERROR_MESSAGES = {
  sheetNotCalibrated: 'Calibrate this sheet before measuring.',
  tooFewPoints: ({ minPointCount }) =>
    `This shape needs at least ${minPointCount} ${minPointCount === 1 ? 'point' : 'points'}.`,
  polygonNotSimple: 'An area can’t cross itself.',
  zeroLength: 'Place the points apart from each other.',
  flatRectangle: 'Tap the opposite corner of the rectangle.',
  pointOutsideSheet: 'That is off the sheet.',
  cutoutOutsideArea: 'Draw the cutout inside its area.',
  invalidMultiplier: 'Enter a number above 0.',
  negativeAmount: 'Enter 0 or more.',
  invalidDiameter: 'Enter a diameter above 0.',
  invalidFittingCount: 'Enter a whole number.',
  invertAboveRim: 'The invert can’t be above the rim.',
  calloutTextRequired: 'Enter some text.',
  groupNameTaken: 'Another group has this name.',
};
