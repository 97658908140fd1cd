import { groupByKey } from '../../lib/groupByKey';
import { getMainDimension } from '../../lib/estimate/lineQuantity';
import { memoizeByReference } from '../memoizeByReference';
import { getSourceIndex, getTakeoffStatus } from './evidence';

function getCandidateKey(evidence) {
  return `${getMainDimension(evidence)}\n${evidence.scopeCode ?? ''}\n${evidence.groupId ?? evidence.name}`;
}

function createCandidate(key, evidenceList, sourceIndex) {
  const [first] = evidenceList;
  const dimension = getMainDimension(first);
  const group = sourceIndex.group.get(first.groupId);
  // A link to the group also picks up the measurements that are added to it later.
  const isWholeGroup =
    group?.evidence.filter(({ quantities }) => dimension in quantities).length ===
    evidenceList.length;
  return {
    key,
    description: group?.name ?? first.name,
    dimension,
    scopeCode: first.scopeCode ?? null,
    evidence: evidenceList,
    quantitySources: isWholeGroup
      ? [{ kind: 'group', id: group.id }]
      : evidenceList.map(({ kind, id }) => ({ kind, id })),
    isReviewed: evidenceList.every((evidence) => evidence.isReviewed),
  };
}

const listCandidates = memoizeByReference((unusedEvidence, sourceIndex) =>
  [...groupByKey(unusedEvidence, getCandidateKey)].map(([key, evidenceList]) =>
    createCandidate(key, evidenceList, sourceIndex),
  ),
);

/** Returns the unused takeoffs as possible lines: one for each group or name, dimension and scope. */
export function listLineCandidates(project) {
  return listCandidates(getTakeoffStatus(project).unusedEvidence, getSourceIndex(project));
}
