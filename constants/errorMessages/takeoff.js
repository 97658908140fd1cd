export const TAKEOFF_ERROR_MESSAGES = {
  sheetNotCalibrated: 'Calibrate this sheet before measuring.',
  tooFewPoints: ({ minPointCount }) => `Place at least ${minPointCount} points.`,
  polygonNotSimple: 'An area can’t cross itself.',
};
