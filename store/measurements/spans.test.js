import { formatTotals } from '../../lib/takeoff/legend';
import { getEffectiveQuantity } from '../../lib/takeoff/quantities';
import {
  buildTakeoffProject,
  editFirstMeasurement,
  PIPE,
} from '../../tests/support/buildTakeoffProject';
import { applyCommand } from '../applyCommand';
import { deleteMeasurements, updateMeasurement } from './commands';
import { setFittingCountOverride } from './pipeCommands';
import { listCurrentMeasurements } from './selectors';

describe('the parts of a span', () => {
  const buildSpan = () =>
    buildTakeoffProject(
      { ...PIPE, spanId: 'span' },
      {
        type: 'pipe',
        sheetId: 'A-102',
        points: [
          [0, 0],
          [300, 0],
          [300, 300],
        ],
        spanId: 'span',
      },
    );

  test('share a label', () => {
    const project = editFirstMeasurement(buildSpan(), updateMeasurement, {
      changes: { label: 'Main' },
    });

    expect(listCurrentMeasurements(project).map(({ label }) => label)).toEqual(['Main', 'Main']);
  });

  test('split an override by length', () => {
    const project = editFirstMeasurement(buildSpan(), updateMeasurement, {
      changes: { manualQty: 100 },
    });

    expect(listCurrentMeasurements(project).map(getEffectiveQuantity)).toEqual([25, 75]);
  });

  test('count a fitting override once', () => {
    const project = editFirstMeasurement(buildSpan(), setFittingCountOverride, { fittingCount: 5 });

    expect(formatTotals(listCurrentMeasurements(project), 'imperial')).toContain('5 fittings');
  });

  test('are deleted together', () => {
    expect(
      listCurrentMeasurements(
        applyCommand(buildSpan(), deleteMeasurements, { measurementIds: ['m1'] }),
      ),
    ).toEqual([]);
  });
});
