import { useState } from 'react';
import { ensureGroup } from '../../store/groups/commands';
import { ColorSwatch } from '../ColorSwatch';
import { PromptDialog } from '../PromptDialog';
import { useCommands } from '../useCommands';
import { useGroupOptions } from './GroupField';
import { OptionPicker } from './OptionPicker';

/** Picks, in the drawing bar, the group that new takeoffs join, or names a new one. */
export function GroupPicker({ groupId, onChange }) {
  const [isNaming, setIsNaming] = useState(false);
  const { runCommand } = useCommands();
  const options = useGroupOptions().map((option) => ({
    ...option,
    leading: <ColorSwatch color={option.color} />,
  }));
  return (
    <>
      <OptionPicker
        label="Group"
        options={options}
        value={groupId}
        onChange={onChange}
        createLabel="New group"
        onCreate={() => setIsNaming(true)}
      />
      {isNaming && (
        <PromptDialog
          title="New group"
          label="Name"
          placeholder="Carpet"
          confirmLabel="Create"
          onSubmit={(name) => onChange(runCommand(ensureGroup, { name }))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
