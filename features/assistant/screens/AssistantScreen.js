import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { Fill, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { MAX_PROMPT_LENGTH } from '../../../lib/assistant/connection';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { formatCount } from '../../../lib/units/formatNumber';
import { createConnectionStore } from '../../../store/assistant/createConnectionStore';
import { createConversationStore } from '../../../store/assistant/createConversationStore';
import { listPendingChanges } from '../../../store/assistant/selectors';
import { Conversation } from '../components/Conversation';

/** Returns the { title, message, actionLabel } of what the panel still needs, or null. */
function findMissingPrerequisite({ client, status, error, provider }) {
  if (!client)
    return {
      title: 'The assistant is off',
      message:
        'Pair the companion on your computer to have an AI read plans and propose takeoffs. Everything else works without it.',
      actionLabel: 'Set up',
    };
  if (status === 'off')
    return {
      title: 'The assistant is off',
      message: getErrorMessage(error),
      actionLabel: 'Settings',
    };
  if (!provider)
    return {
      title: 'Add your AI provider',
      message:
        'The companion is paired, so your own AI client can already work in this project. To ask here, add a provider.',
      actionLabel: 'Add provider',
    };
  return null;
}

function ControlBanner({ onOpenChanges }) {
  const pendingCount = useProject((project) => listPendingChanges(project).length);
  const hasLiveControl = useSetting('aiLiveControl');
  const isReviewRequired = useSetting('aiRequireReview');
  if (pendingCount > 0)
    return (
      <Banner
        message={`${formatCount(pendingCount, 'edit')} waiting for you`}
        actionLabel="Review"
        onAction={onOpenChanges}
      />
    );
  if (hasLiveControl && isReviewRequired) return null;
  const message = hasLiveControl
    ? 'Review is off: edits apply at once.'
    : 'Live control is off: the AI can only read.';
  return <Banner tone="warning" message={message} actionLabel="Change" onAction={onOpenChanges} />;
}

export function AssistantScreen({ navigation }) {
  const projectName = useProject((project) => project.info.name);
  const connection = useAppState(createConnectionStore, (state) => state);
  const { turns, draft } = useAppState(createConversationStore, (state) => state);
  const { sendRequest, stopRequest, clearConversation, setDraft } =
    useAppStore(createConversationStore).actions;
  const missingPrerequisite = findMissingPrerequisite(connection);
  const isRunning = turns.at(-1)?.status === 'running';
  const canSend = !isRunning && !missingPrerequisite;
  const hasConversation = turns.length > 0 || !missingPrerequisite;
  const openSettings = () => navigation.navigate('AssistantSettings');
  const openChanges = () => navigation.navigate('AiChanges');

  function sendDraft() {
    if (!canSend || draft.trim() === '') return;
    sendRequest(draft.trim());
    setDraft('');
  }

  function renderBody() {
    if (!connection.isLoaded) return <LoadingState message="Loading the assistant" />;
    if (!hasConversation)
      return (
        <EmptyState icon="sparkles-outline" {...missingPrerequisite} onAction={openSettings} />
      );
    return (
      <>
        {missingPrerequisite && (
          <Banner
            tone="warning"
            message={`${missingPrerequisite.title}.`}
            actionLabel={missingPrerequisite.actionLabel}
            onAction={openSettings}
          />
        )}
        <Conversation
          turns={turns}
          onChooseExample={setDraft}
          onRetry={canSend ? sendRequest : null}
        />
      </>
    );
  }

  const actions = (
    <>
      {turns.length > 0 && (
        <IconButton icon="create-outline" label="New conversation" onPress={clearConversation} />
      )}
      <IconButton icon="checkmark-done-outline" label="AI Changes" onPress={openChanges} />
      <IconButton icon="settings-outline" label="Assistant settings" onPress={openSettings} />
    </>
  );
  const composer = (
    <Row align="flex-end">
      <Fill>
        <TextField
          aria-label="Request"
          placeholder="What should it do?"
          returnKeyType="send"
          maxLength={MAX_PROMPT_LENGTH}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
        />
      </Fill>
      {isRunning ? (
        <Button variant="secondary" icon="stop-outline" label="Stop" onPress={stopRequest} />
      ) : (
        <Button label="Send" isDisabled={!canSend || draft.trim() === ''} onPress={sendDraft} />
      )}
    </Row>
  );

  return (
    <Screen
      title="Assistant"
      subtitle={projectName}
      actions={actions}
      footer={hasConversation && composer}
    >
      <ControlBanner onOpenChanges={openChanges} />
      {renderBody()}
    </Screen>
  );
}
