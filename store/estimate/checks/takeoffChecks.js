import { concatLists } from '../../../lib/concatLists';
import { describeEvidence } from '../../../lib/estimate/formatEvidence';
import { listSheetMeasurements } from '../../measurements/selectors';
import { memoizeByReference } from '../../memoizeByReference';
import { listCurrentSheets } from '../../sheets/selectors';
import { listLineCandidates } from '../lineCandidates';
import { listEvidenceBySheet } from '../sources/measurementSources';

/** Only a sheet with a length or an area depends on its scale. */
export function checkScales(project) {
  const issues = listCurrentSheets(project)
    .filter(
      (sheet) =>
        sheet.scaleCheckedAt === null &&
        listSheetMeasurements(project, sheet.id).some(({ type }) => type !== 'count'),
    )
    .map((sheet) => ({
      key: sheet.id,
      title: sheet.name,
      subtitle: 'Check the scale against a known dimension',
      route: { name: 'Calibrate', params: { sheetId: sheet.id } },
    }));
  return {
    id: 'uncheckedScales',
    title: 'Unchecked scales',
    passedTitle: 'Scales are checked',
    issues,
  };
}

const listUnreviewedIssues = memoizeByReference((evidenceList) =>
  evidenceList
    .filter((evidence) => !evidence.isReviewed || evidence.isChangedByAddendum)
    .map(({ id, name, locationNames, isChangedByAddendum, route }) => ({
      key: id,
      title: name,
      subtitle: `${locationNames.join(', ')}${isChangedByAddendum ? ' · Changed by an addendum' : ''}`,
      route,
    })),
);

export function checkUnreviewedTakeoffs(project) {
  const issues = concatLists(
    listEvidenceBySheet(project).map((list) => listUnreviewedIssues(list)),
  );
  return {
    id: 'unreviewedTakeoffs',
    title: 'Unreviewed takeoffs',
    passedTitle: 'Takeoffs are reviewed',
    issues,
  };
}

export function checkUnusedTakeoffs(project) {
  const issues = listLineCandidates(project).map(({ key, description, evidence }) => ({
    key,
    title: description,
    subtitle: describeEvidence(evidence),
    route: { name: 'AddTakeoffLines' },
  }));
  return {
    id: 'unusedTakeoffs',
    title: 'Takeoffs in no line',
    passedTitle: 'Every takeoff is in a line',
    issues,
  };
}
