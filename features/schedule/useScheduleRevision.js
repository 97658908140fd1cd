import { useMemo, useState } from 'react';
import { resolveRevision } from '../../lib/schedule/matchRevision';

const NO_CHOICES = { answers: {}, mode: null };

/**
 * Holds the user's choices about the match of items with entries, the estimate's lines.
 * mode is 'revise' or 'add', and starts as 'revise' when any item matches a line.
 * The choices last until items change.
 */
export function useScheduleRevision({ items, entries, match }) {
  const [choices, setChoices] = useState(NO_CHOICES);
  const { answers, mode: chosenMode } = choices.items === items ? choices : NO_CHOICES;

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
