import {
  buildTakeoffProject,
  editFirstMeasurement,
  matchErrorCode,
  PIPE,
} from '../../tests/support/buildTakeoffProject';
import { setFittingCountOverride, updatePipeVertex } from './pipeCommands';

test('an invert above its rim is rejected', () => {
  expect(() =>
    editFirstMeasurement(buildTakeoffProject(PIPE), updatePipeVertex, {
      index: 0,
      changes: { rimFt: 100, invertFt: 101 },
    }),
  ).toThrow(matchErrorCode('invertAboveRim'));
});

test('a fractional fitting count is rejected', () => {
  expect(() =>
    editFirstMeasurement(buildTakeoffProject(PIPE), setFittingCountOverride, { fittingCount: 1.5 }),
  ).toThrow(matchErrorCode('invalidFittingCount'));
});
