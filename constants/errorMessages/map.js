export const MAP_ERROR_MESSAGES = {
  locationDenied: 'Tallyrod is not allowed to use your location. Allow it in the phone’s Settings.',
  locationUnavailable: 'Your position is not available. Check that location is on, then try again.',
  ocrUnavailable: 'Text recognition can’t run on this phone right now.',
  invalidCoordinates: 'Enter a latitude and longitude, such as 39.79839, -89.65403.',
  gridZoneRequired: 'Choose the zone that the plan’s survey notes name.',
  outsideGridZone: ({ zoneName }) =>
    `That point is outside ${zoneName}. Check the zone and the unit.`,
  tooFewControls: 'Add at least two control points.',
  controlsCoincident: ({ firstNumber, secondNumber, side }) =>
    `Controls ${firstNumber} and ${secondNumber} are at the same spot on the ${side}. Move one of them.`,
  controlsCollinear: ({ side }) =>
    `The controls are in a straight line on the ${side}. Move one well off that line.`,
  controlsMirrored:
    'These controls would mirror the sheet. Check that two of them are not swapped.',
  controlsTooFarApart:
    'The controls are more than 50 miles apart on the map. Check their coordinates.',
};
