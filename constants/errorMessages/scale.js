function describeCutTakeoffs({ sheetName, measurementCount, deletedCount }) {
  const takeoffs = measurementCount === 1 ? '1 takeoff' : `${measurementCount} takeoffs`;
  const trashNote = deletedCount > 0 ? ` (${deletedCount} in Trash)` : '';
  return `A region’s edge would cut through ${takeoffs} on ${sheetName}${trashNote}. Move the edge, or delete what it cuts and empty it from Trash. Nothing was changed.`;
}

export const SCALE_ERROR_MESSAGES = {
  calibrationSpanTooShort: 'Tap two points farther apart.',
  calibrationDistanceNotPositive: 'Enter a distance greater than 0.',
  calibrationDirectionRepeated: 'Tap two points that run across the first pair.',
  scaleRegionTooSmall: 'Draw a larger region.',
  scaleRegionCutsMeasurements: describeCutTakeoffs,
  shapeCrossesScaleRegion: ({ regionName }) =>
    `This crosses the edge of ${regionName ? `“${regionName}”` : 'a region'}, which has its own scale. Measure each side separately.`,
};
