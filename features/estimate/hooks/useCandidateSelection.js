import { useState } from 'react';
import { useProject } from '../../../contexts/useProject';
import { listLineCandidates } from '../../../store/estimate/lineCandidates';

/** Tracks which unused takeoffs become lines. isPreselected(candidate) applies until the user decides. */
export function useCandidateSelection(isPreselected) {
  const candidates = useProject(listLineCandidates);
  const [choicesByKey, setChoicesByKey] = useState({});
  const isSelected = (candidate) => choicesByKey[candidate.key] ?? isPreselected(candidate);
  return {
    candidates,
    isSelected,
    selectedKeys: candidates.filter(isSelected).map(({ key }) => key),
    setSelected: (changedCandidates, isChosen) =>
      setChoicesByKey({
        ...choicesByKey,
        ...Object.fromEntries(changedCandidates.map(({ key }) => [key, isChosen])),
      }),
  };
}
