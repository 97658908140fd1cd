import { formatCount } from '../../../lib/units/formatNumber';
import {
  countUnviewedRegions,
  listAddendumSummaries,
  listPendingPairs,
} from '../../revisions/selectors';

function listPendingIssues(project) {
  const pageCount = listPendingPairs(project).length;
  if (pageCount === 0) return [];
  return [
    {
      key: 'pendingPages',
      title: 'Addendum not applied',
      subtitle: `${formatCount(pageCount, 'sheet')} to confirm`,
      route: { name: 'ConfirmAddendum' },
    },
  ];
}

/** A superseded sheet stays listed, because the next comparison does not repeat its changes. */
function listRegionIssues({ addendum, pairs }) {
  return pairs
    .filter(({ comparison }) => countUnviewedRegions(comparison) > 0)
    .map(({ sheet, comparison }) => ({
      key: sheet.id,
      title: sheet.name,
      subtitle: `${addendum.name} · ${formatCount(countUnviewedRegions(comparison), 'change')} not viewed`,
      route: { name: 'CompareRevisions', params: { sheetId: sheet.id } },
    }));
}

export function checkAddendumChanges(project) {
  const summaries = listAddendumSummaries(project);
  const issues = [...listPendingIssues(project), ...summaries.flatMap(listRegionIssues)];
  if (summaries.length === 0 && issues.length === 0) return null;
  return {
    id: 'addendumChanges',
    title: 'Addendum changes not viewed',
    passedTitle: 'Addendum changes are viewed',
    issues,
  };
}
