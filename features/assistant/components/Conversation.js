import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { CENTERED_COLUMN } from '../../../components/Screen';
import { SPACING } from '../../../constants/theme';
import { ConversationTurn } from './ConversationTurn';

const CONTENT = {
  ...CENTERED_COLUMN,
  padding: SPACING.gutter,
  gap: 20,
};
const EXAMPLE_PROMPTS = [
  'Count the doors on the floor plan',
  'Which sheets have no scale yet?',
  'Which estimate lines have no price?',
];

/** onRetry(prompt) is null while nothing can be sent. */
export function Conversation({ turns, onChooseExample, onRetry }) {
  const scrollRef = useRef(null);
  // The screen's footer moves up with the keyboard and covers this much of the list.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  if (turns.length === 0) {
    return (
      <EmptyState
        icon="sparkles-outline"
        title="Ask about this project"
        message="The assistant reads your plans and estimate, and proposes takeoffs. Check what it measures before you rely on it."
      >
        <RowCard>
          {EXAMPLE_PROMPTS.map((prompt) => (
            <ListRow
              key={prompt}
              title={prompt}
              color="accent"
              onPress={() => onChooseExample(prompt)}
            />
          ))}
        </RowCard>
      </EmptyState>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT, { paddingBottom: SPACING.gutter + keyboardHeight }]}
      onContentSizeChange={() => scrollRef.current.scrollToEnd()}
    >
      {turns.map((turn) => (
        <ConversationTurn
          key={turn.id}
          turn={turn}
          onRetry={onRetry && turn === turns.at(-1) ? () => onRetry(turn.prompt) : null}
        />
      ))}
    </ScrollView>
  );
}
