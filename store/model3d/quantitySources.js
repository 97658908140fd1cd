import { groupByKey } from '../../lib/groupByKey';
import { DIMENSIONS_BY_KIND, getSolidQuantities, KIND_LABELS } from '../../lib/model3d/solid';
import { memoizeByReference } from '../memoizeByReference';
import { listSolids } from './selectors';

// The model's entries in the estimate's SOURCE_KINDS.

const getEvidence = memoizeByReference((solid) => {
  const quantities = getSolidQuantities(solid);
  const sizes = Object.fromEntries(
    DIMENSIONS_BY_KIND[solid.kind].map((field) => [field, solid[field]]),
  );
  return {
    kind: 'modelElement',
    id: solid.id,
    name: `${solid.name} (3D ${KIND_LABELS[solid.kind].toLowerCase()})`,
    locationNames: [solid.sheetName],
    route: { name: 'Model', params: { elementId: solid.id } },
    quantities,
    getVariables: () => ({ ...quantities, ...sizes }),
    measurementIds: [solid.measurementId],
  };
});

const listElementSources = memoizeByReference((solids) =>
  solids
    .map((solid) => getEvidence(solid))
    .map((evidence) => ({ id: evidence.id, name: evidence.name, evidence: [evidence] })),
);

const listGroupSources = memoizeByReference((solids) =>
  [
    ...groupByKey(
      solids.filter(({ groupId }) => groupId),
      ({ groupId }) => groupId,
    ),
  ].map(([id, groupSolids]) => ({
    id,
    name: `${groupSolids[0].groupName} (3D)`,
    evidence: groupSolids.map((solid) => getEvidence(solid)),
  })),
);

/** Keeps the evidence of one project identical for both kinds, which are built at different times. */
const listProjectSolids = memoizeByReference(listSolids);

export const modelGroupSourceKind = {
  title: '3D model groups',
  listSources: (project) => listGroupSources(listProjectSolids(project)),
};
export const modelElementSourceKind = {
  title: '3D model elements',
  listSources: (project) => listElementSources(listProjectSolids(project)),
};

/** Returns the model's part of a source index, for the solids of any version. */
export function indexModelSources(solids) {
  const indexSources = (sources) => new Map(sources.map((source) => [source.id, source]));
  return {
    modelGroup: indexSources(listGroupSources(solids)),
    modelElement: indexSources(listElementSources(solids)),
  };
}
