import {
  buildLinkedProject,
  importPages,
  reviseFloorPlan,
} from '../../tests/support/buildRevisedProject';
import { applyCommand } from '../applyCommand';
import { listChecks } from '../estimate/checks/listChecks';
import { markRegionViewed } from './comparisonCommands';

const listIssueSubtitles = (project) =>
  listChecks(project)
    .find(({ id }) => id === 'addendumChanges')
    .issues.map(({ subtitle }) => subtitle);

describe('the estimate check', () => {
  test('lists a region that is not viewed', () => {
    expect(listIssueSubtitles(reviseFloorPlan(buildLinkedProject()))).toEqual([
      'Addendum 1 · 1 change not viewed',
    ]);
  });

  test('passes once the region is viewed', () => {
    const project = reviseFloorPlan(buildLinkedProject());
    const [comparisonId] = Object.keys(project.comparisons);
    expect(
      listIssueSubtitles(applyCommand(project, markRegionViewed, { comparisonId, regionIndex: 0 })),
    ).toEqual([]);
  });

  test('lists pages that were never applied', () => {
    expect(listIssueSubtitles(importPages(buildLinkedProject()))).toEqual(['1 sheet to confirm']);
  });
});
