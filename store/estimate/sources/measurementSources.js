import { concatLists } from '../../../lib/concatLists';
import { groupByKey } from '../../../lib/groupByKey';
import { hasSameItems } from '../../../lib/hasSameItems';
import { sumVariables } from '../../../lib/estimate/lineQuantity';
import { listDepthSegments } from '../../../lib/estimate/trench';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { getMeasurementVariables } from '../../../lib/takeoff/measurementVariables';
import { sumEffectiveQuantities } from '../../../lib/takeoff/quantities';
import { listGroups } from '../../groups/selectors';
import { memoizeByReference } from '../../memoizeByReference';
import { listActiveRecords } from '../../records';
import { listScopes } from '../../scopes/selectors';
import { listCurrentSheets } from '../../sheets/selectors';

const DIMENSION_BY_TYPE = { length: 'length', pipe: 'length', area: 'area', count: 'count' };

const getPartVariables = memoizeByReference(getMeasurementVariables);

function listSpanDepthSegments(parts) {
  const segmentLists = parts.map(listDepthSegments);
  return segmentLists.includes(null) ? null : segmentLists.flat();
}

/** parts holds one measurement, or all those that share a spanId. sheets has the sheet of each. */
function createEvidence(parts, sheets, group) {
  const [first] = parts;
  return {
    kind: 'measurement',
    id: first.id,
    name: getMeasurementName(first, group),
    locationNames:
      sheets.length === 1 ? [sheets[0].name] : [...new Set(sheets.map(({ name }) => name))],
    route: { name: 'SheetViewer', params: { sheetId: first.sheetId, measurementId: first.id } },
    quantities: { [DIMENSION_BY_TYPE[first.type]]: sumEffectiveQuantities(parts) },
    getVariables: () =>
      sumVariables(
        parts.map((part, index) => ({ getVariables: () => getPartVariables(part, sheets[index]) })),
      ),
    listDepthSegments: first.type === 'pipe' ? () => listSpanDepthSegments(parts) : undefined,
    measurementIds: parts.map((part) => part.id),
    groupId: group?.id ?? null,
    scopeCode: first.scopeCode,
    isReviewed: parts.every((part) => part.reviewedAt !== null),
    isChangedByAddendum: parts.some((part) => part.changedByAddendumId !== null),
  };
}

function findActiveGroup(groupsById, { groupId }) {
  const group = groupsById[groupId];
  return group && !group.deletedAt ? group : null;
}

const getUnsplitEvidence = memoizeByReference((measurement, sheet, group) =>
  createEvidence([measurement], [sheet], group),
);

const listSpanParts = memoizeByReference((measurements) =>
  measurements.filter(({ spanId }) => spanId !== null),
);

/** A span is listed on the sheet of its first part. evidenceBySpanId is null for a sheet without spans. */
const listSheetEvidence = memoizeByReference((measurements, sheet, groupsById, evidenceBySpanId) =>
  measurements
    .map((measurement) => {
      if (measurement.spanId === null)
        return getUnsplitEvidence(measurement, sheet, findActiveGroup(groupsById, measurement));
      const spanEvidence = evidenceBySpanId.get(measurement.spanId);
      return spanEvidence.id === measurement.id ? spanEvidence : null;
    })
    .filter(Boolean),
);

const indexSpanEvidence = memoizeByReference((sheetsById, groupsById, ...spanParts) => {
  const evidenceBySpanId = new Map();
  for (const [spanId, parts] of groupByKey(spanParts, (part) => part.spanId)) {
    const sheets = parts.map(({ sheetId }) => sheetsById[sheetId]);
    evidenceBySpanId.set(
      spanId,
      createEvidence(parts, sheets, findActiveGroup(groupsById, parts[0])),
    );
  }
  return evidenceBySpanId;
});

const listBySheet = memoizeByReference((measurementsBySheet, sheetsById, groupsById, sheets) => {
  const measurementLists = sheets.map(({ id }) => listActiveRecords(measurementsBySheet[id]));
  const spanPartLists = measurementLists.map((measurements) => listSpanParts(measurements));
  const evidenceBySpanId = indexSpanEvidence(sheetsById, groupsById, ...spanPartLists.flat());
  return sheets.map((sheet, index) =>
    listSheetEvidence(
      measurementLists[index],
      sheet,
      groupsById,
      spanPartLists[index].length > 0 ? evidenceBySpanId : null,
    ),
  );
});

/**
 * Returns one evidence list for each current sheet. An edit replaces only that of its own sheet.
 * The memo on project keeps the evidence identical for sources that are built at different times.
 */
export const listEvidenceBySheet = memoizeByReference((project) =>
  listBySheet(project.measurements, project.sheets, project.groups, listCurrentSheets(project)),
);

const flattenLists = memoizeByReference(concatLists);

export function listMeasurementEvidence(project) {
  return flattenLists(listEvidenceBySheet(project));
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

/** The latest source of each group and scope. */
const sourcesByOwner = new WeakMap();

/** Returns the source of owner, a group or a scope: the previous one while its evidence is the same. */
function getOwnerSource(owner, evidence = []) {
  const previousSource = sourcesByOwner.get(owner);
  if (previousSource && hasSameItems(previousSource.evidence, evidence)) return previousSource;
  const source = { id: owner.id, name: owner.name, evidence };
  sourcesByOwner.set(owner, source);
  return source;
}

const listGroupSources = memoizeByReference((evidenceList, groups) => {
  const evidenceByGroup = groupByKey(evidenceList, (evidence) => evidence.groupId);
  return groups.map((group) => getOwnerSource(group, evidenceByGroup.get(group.id)));
});

const listScopeSources = memoizeByReference((evidenceList, scopes) => {
  const evidenceByScope = groupByKey(evidenceList, (evidence) => evidence.scopeCode);
  return scopes.map((scope) => getOwnerSource(scope, evidenceByScope.get(scope.code)));
});

export const groupSourceKind = {
  title: 'Groups',
  listSources: (project) => listGroupSources(listMeasurementEvidence(project), listGroups(project)),
};

export const scopeSourceKind = {
  title: 'Scopes',
  listSources: (project) => listScopeSources(listMeasurementEvidence(project), listScopes(project)),
};

export const measurementSourceKind = {
  title: 'Measurements',
  listSources: (project) => listSingleSources(listMeasurementEvidence(project)),
};
