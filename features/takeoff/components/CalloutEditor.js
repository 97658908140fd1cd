import { AutosaveTextField } from '../../../components/AutosaveFields';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { deleteCallout, updateCallout } from '../../../store/measurements/calloutCommands';
import { ViewerPanel } from './ViewerPanel';

export function CalloutEditor({ callout, isReadOnly, onClose }) {
  const { runCommand, tryCommand } = useCommands();
  const calloutId = callout.id;
  const title = callout.leaderPoint ? 'Callout' : 'Label';
  const moveHint = callout.leaderPoint
    ? 'Drag the text or its leader to move it.'
    : 'Drag the text to move it.';

  function deleteNote() {
    commitPendingFields();
    tryCommand(deleteCallout, { calloutId }, `${title} deleted`);
    onClose();
  }

  if (isReadOnly) {
    return (
      <ViewerPanel title={title} onClose={onClose}>
        <Text>{callout.text}</Text>
      </ViewerPanel>
    );
  }
  return (
    <ViewerPanel title={title} subtitle={moveHint} onClose={onClose}>
      <AutosaveTextField
        label="Text"
        value={callout.text}
        onSave={(text) => runCommand(updateCallout, { calloutId, changes: { text } })}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={`Delete ${title.toLowerCase()}`}
        onPress={deleteNote}
      />
    </ViewerPanel>
  );
}
