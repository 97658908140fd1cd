import { getBoxCorners } from '../../lib/geometry/points';
import { listPipeStations, SEWER_PROJECT, toPoints } from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { ensureGroup } from '../groups/commands';
import { addMeasurement } from '../measurements/commands';
import { findCrossSheetOverlaps } from './selectors';

describe('findCrossSheetOverlaps', () => {
  /** Both shapes are in roll plot stations. C-302 starts at station 500. */
  function countOverlaps(type, westStations, eastStations, eastGroupName = 'Sewer') {
    const project = applyCommand(SEWER_PROJECT, (draft) => {
      const addShape = (sheetId, name, stations) =>
        addMeasurement(draft, {
          sheetId,
          type,
          groupId: ensureGroup(draft, { name }),
          points: toPoints(stations),
        });
      addShape('C-301', 'Sewer', westStations);
      addShape(
        'C-302',
        eastGroupName,
        eastStations.map(([stationFt, offsetFt]) => [stationFt - 500, offsetFt]),
      );
    });
    return findCrossSheetOverlaps(project).size;
  }

  test.each([
    ['pipe', listPipeStations(300, 530), listPipeStations(500, 620)],
    ['area', getBoxCorners([400, 0, 520, 20]), getBoxCorners([500, 0, 600, 20])],
    ['count', [[510, 8]], [[510.5, 8]]],
  ])('marks a %s that both sheets cover', (type, westStations, eastStations) => {
    expect(countOverlaps(type, westStations, eastStations)).toBe(2);
  });

  test.each([
    [
      'lengths that meet at the join',
      'length',
      listPipeStations(300, 500.3),
      listPipeStations(500, 620),
    ],
    [
      'lengths that cross',
      'length',
      listPipeStations(300, 540),
      [
        [520, -30],
        [520, 30],
      ],
    ],
    [
      'areas that meet at the join',
      'area',
      getBoxCorners([400, 0, 500.2, 20]),
      getBoxCorners([500, 0, 600, 20]),
    ],
  ])('ignores %s', (_, type, westStations, eastStations) => {
    expect(countOverlaps(type, westStations, eastStations)).toBe(0);
  });

  test('ignores measurements of different groups', () => {
    expect(countOverlaps('count', [[510, 8]], [[510, 8]], 'Water')).toBe(0);
  });
});
