import { AutosaveTextField } from '../../../components/AutosaveFields';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { GROUP_COLORS } from '../../../constants/groupColors';
import { RADIUS, TOUCH_TARGET } from '../../../constants/theme';
import { deleteGroup, renameGroup, setGroupColor } from '../../../store/groups/commands';
import { ViewerPanel } from './ViewerPanel';

const WRAP = { flexWrap: 'wrap' };
const SWATCH = {
  flexGrow: 1,
  flexBasis: '17%',
  height: TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.control,
};

export function GroupEditor({ group, onClose }) {
  const { runCommand, tryCommand } = useCommands();
  const groupId = group.id;

  function removeGroup() {
    commitPendingFields();
    tryCommand(deleteGroup, { groupId }, 'Group deleted. Its takeoffs are kept.');
    onClose();
  }

  return (
    <ViewerPanel title="Edit group" onClose={onClose}>
      <AutosaveTextField
        label="Name"
        value={group.name}
        onSave={(name) => runCommand(renameGroup, { groupId, name })}
      />
      <Stack gap="xs">
        <Text variant="caption" color="secondary">
          Color
        </Text>
        <Row role="radiogroup" aria-label="Color" style={WRAP}>
          {GROUP_COLORS.map(({ name, value: color }) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={color === group.color}
              style={[SWATCH, { backgroundColor: color }]}
              onPress={() => tryCommand(setGroupColor, { groupId, color })}
            >
              {color === group.color && <Icon name="checkmark" color="onAccent" />}
            </Touchable>
          ))}
        </Row>
      </Stack>
      <Button variant="danger" icon="trash-outline" label="Delete group" onPress={removeGroup} />
    </ViewerPanel>
  );
}
