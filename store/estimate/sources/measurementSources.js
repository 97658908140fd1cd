import { groupByKey } from '../../../lib/groupByKey';
import { sumVariables } from '../../../lib/estimate/lineQuantity';
import { listDepthSegments } from '../../../lib/estimate/trench';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { getMeasurementVariables } from '../../../lib/takeoff/measurementVariables';
import { sumEffectiveQuantities } from '../../../lib/takeoff/quantities';
import { listGroups } from '../../groups/selectors';
import { listCurrentMeasurements } from '../../measurements/selectors';
import { memoizeByReference } from '../../memoizeByReference';
import { listScopes } from '../../scopes/selectors';

const DIMENSION_BY_TYPE = { length: 'length', pipe: 'length', area: 'area', count: 'count' };

const getPartVariables = memoizeByReference(getMeasurementVariables);

function listSpanDepthSegments(parts) {
  const segmentLists = parts.map(listDepthSegments);
  return segmentLists.includes(null) ? null : segmentLists.flat();
}

/** parts holds one measurement, or all those that share a spanId. */
function createEvidence(parts, sheetsById, groupsById) {
  const [first] = parts;
  const group = groupsById[first.groupId]?.deletedAt ? null : groupsById[first.groupId];
  return {
    kind: 'measurement',
    id: first.id,
    name: getMeasurementName(first, group),
    locationNames: [...new Set(parts.map((part) => sheetsById[part.sheetId].name))],
    route: { name: 'SheetViewer', params: { sheetId: first.sheetId, measurementId: first.id } },
    quantities: { [DIMENSION_BY_TYPE[first.type]]: sumEffectiveQuantities(parts) },
    getVariables: () =>
      sumVariables(
        parts.map((part) => ({
          getVariables: () => getPartVariables(part, sheetsById[part.sheetId]),
        })),
      ),
    listDepthSegments: first.type === 'pipe' ? () => listSpanDepthSegments(parts) : undefined,
    measurementIds: parts.map((part) => part.id),
    groupId: group?.id ?? null,
    scopeCode: first.scopeCode,
    isReviewed: parts.every((part) => part.reviewedAt !== null),
    isChangedByAddendum: parts.some((part) => part.changedByAddendumId !== null),
  };
}

const getUnsplitEvidence = memoizeByReference((measurement, sheetsById, groupsById) =>
  createEvidence([measurement], sheetsById, groupsById),
);

const listEvidence = memoizeByReference((measurements, sheetsById, groupsById) =>
  [...groupByKey(measurements, ({ id, spanId }) => spanId ?? id).values()].map((parts) =>
    parts.length === 1
      ? getUnsplitEvidence(parts[0], sheetsById, groupsById)
      : createEvidence(parts, sheetsById, groupsById),
  ),
);

export function listMeasurementEvidence(project) {
  return listEvidence(listCurrentMeasurements(project), project.sheets, project.groups);
}

const getSingleSource = memoizeByReference((evidence) => ({
  id: evidence.id,
  aliasIds: evidence.measurementIds,
  name: evidence.name,
  evidence: [evidence],
}));

const listSingleSources = memoizeByReference((evidenceList) =>
  evidenceList.map((evidence) => getSingleSource(evidence)),
);

const listGroupSources = memoizeByReference((groups, evidenceList) => {
  const evidenceByGroup = groupByKey(evidenceList, (evidence) => evidence.groupId);
  return groups.map(({ id, name }) => ({ id, name, evidence: evidenceByGroup.get(id) ?? [] }));
});

const listScopeSources = memoizeByReference((scopes, evidenceList) => {
  const evidenceByScope = groupByKey(evidenceList, (evidence) => evidence.scopeCode);
  return scopes.map(({ id, code, name }) => ({
    id,
    name,
    evidence: evidenceByScope.get(code) ?? [],
  }));
});

export const groupSourceKind = {
  title: 'Groups',
  listSources: (project) => listGroupSources(listGroups(project), listMeasurementEvidence(project)),
};

export const scopeSourceKind = {
  title: 'Scopes',
  listSources: (project) => listScopeSources(listScopes(project), listMeasurementEvidence(project)),
};

export const measurementSourceKind = {
  title: 'Measurements',
  isOfferedAsLine: true,
  listSources: (project) => listSingleSources(listMeasurementEvidence(project)),
};
