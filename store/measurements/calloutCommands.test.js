import { buildTakeoffProject, matchErrorCode } from '../../tests/support/buildTakeoffProject';
import { applyCommand } from '../applyCommand';
import { addCallout } from './calloutCommands';

test('a callout without text is rejected', () => {
  expect(() =>
    applyCommand(buildTakeoffProject(), addCallout, { sheetId: 'A-101', point: [1, 1], text: ' ' }),
  ).toThrow(matchErrorCode('calloutTextRequired'));
});
