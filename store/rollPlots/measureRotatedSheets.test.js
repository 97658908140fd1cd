import fc from 'fast-check';
import { getBoxCorners, interpolatePoint } from '../../lib/geometry/points';
import {
  measureOnRollPlot,
  rollPlotId,
  SEWER_PROJECT,
  sumQuantities,
} from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { addRollPlotMeasurement } from './addRollPlotMeasurement';
import { rotateRollPlotSheet } from './commands';
import { getRollPlotLayout, listRollPlots } from './selectors';

test('the parts of any rectangle sum to its area at any rotation and scale', () => {
  const stationFt = fc.integer({ min: 300, max: 499 });
  fc.assert(
    fc.property(
      stationFt,
      fc.integer({ min: -20, max: 20 }),
      fc.integer({ min: 20, max: 40 }),
      (startFt, rotationDegrees, feetPerInch) => {
        const project = applyCommand(SEWER_PROJECT, (draft) => {
          draft.sheets['C-302'].scaleFtPerPx = feetPerInch / 72;
          rotateRollPlotSheet(draft, { rollPlotId, sheetId: 'C-302', rotationDegrees });
        });

        const measured = measureOnRollPlot('area', getBoxCorners([startFt, 0, 700, 40]), project);

        expect(sumQuantities(measured)).toBeCloseTo((700 - startFt) * 40, 0);
      },
    ),
    { seed: 8, numRuns: 50 },
  );
});

test('an area whose edge runs along a skewed crop keeps its quantity', () => {
  const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
  fc.assert(
    fc.property(fraction, fraction, fc.constantFrom(-200, 200), (rotation, start, depthPx) => {
      const project = applyCommand(SEWER_PROJECT, rotateRollPlotSheet, {
        rollPlotId,
        sheetId: 'C-302',
        rotationDegrees: rotation * 10,
      });
      const { outline } = getRollPlotLayout(project, listRollPlots(project)[0]).layers[1];
      const edge = [0.1 + start * 0.3, 0.8].map((value) =>
        interpolatePoint(outline[0], outline[3], value),
      );
      const points = [...edge, [edge[1][0] + depthPx, edge[1][1]]];

      const measured = applyCommand(project, addRollPlotMeasurement, {
        rollPlotId,
        type: 'area',
        points,
      });

      expect(sumQuantities(measured)).toBeCloseTo(
        (((edge[1][1] - edge[0][1]) / 2) * 200) / 3.6 ** 2,
        0,
      );
    }),
    { seed: 8, numRuns: 200 },
  );
});
