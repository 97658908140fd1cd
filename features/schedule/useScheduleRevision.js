import { useMemo, useState } from 'react';
import { useProject } from '../../contexts/useProject';
import { matchRevision, resolveRevision } from '../../lib/schedule/matchRevision';
import { listScheduleEntries } from '../../store/schedule/selectors';

const NO_CHOICES = { answers: {}, mode: null };

/**
 * Compares items with the estimate's lines. mode is 'revise' or 'add', and starts as 'revise' when
 * any item matches a line. The user's choices last until items change.
 */
export function useScheduleRevision(items) {
  const entries = useProject(listScheduleEntries);
  const [choices, setChoices] = useState(NO_CHOICES);
  const { answers, mode: chosenMode } = choices.items === items ? choices : NO_CHOICES;
  const match = useMemo(() => matchRevision(items, entries), [items, entries]);
  const revision = useMemo(
    () => resolveRevision(match, entries, answers),
    [match, entries, answers],
  );
  const hasMatches = match.newItems.length < items.length;

  /** A line matches at most one item, so choosing it again clears its earlier answer. */
  function answerQuestion(rowNumber, entryId) {
    const otherAnswers = Object.entries(answers).filter(([, id]) => id === null || id !== entryId);
    setChoices({
      items,
      mode: chosenMode,
      answers: { ...Object.fromEntries(otherAnswers), [rowNumber]: entryId },
    });
  }

  return {
    canRevise: hasMatches || entries.some(({ isOwnerItem }) => isOwnerItem),
    mode: chosenMode ?? (hasMatches ? 'revise' : 'add'),
    setMode: (mode) => setChoices({ items, answers, mode }),
    revision,
    questions: match.questions,
    answers,
    answerQuestion,
  };
}
