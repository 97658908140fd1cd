import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Dialog, DialogButtons } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { useCommands } from '../../../components/useCommands';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { deleteSheet, renameSheet } from '../../../store/sheets/commands';

function RenameForm({ sheet, onClose }) {
  const { runCommand } = useCommands();
  const [name, setName] = useState(sheet.name);
  const [title, setTitle] = useState(sheet.title);
  const [error, setError] = useState(null);

  function saveNames() {
    try {
      runCommand(renameSheet, { sheetId: sheet.id, name, title });
      onClose();
    } catch (renameError) {
      setError(getErrorMessage(renameError));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label="Sheet number"
        autoCapitalize="characters"
        value={name}
        error={error}
        onChangeText={setName}
      />
      <TextField
        label="Title"
        maxLength={MAX_NAME_LENGTH}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={saveNames}
      />
      <DialogButtons confirmLabel="Rename" onConfirm={saveNames} onClose={onClose} />
    </>
  );
}

export function RenameSheetDialog({ sheet, onClose }) {
  return (
    <Dialog title="Rename sheet" onClose={onClose}>
      <RenameForm sheet={sheet} onClose={onClose} />
    </Dialog>
  );
}

export function SheetMenu({ sheet, onRename, onClose }) {
  const navigation = useNavigation();
  const { tryCommand } = useCommands();
  const sheetId = sheet.id;
  return (
    <ActionMenu
      title={sheet.name}
      subtitle={sheet.title}
      onClose={onClose}
      actions={[
        { label: 'Rename', icon: 'pencil-outline', onPress: onRename },
        {
          label: 'Calibrate',
          icon: 'resize-outline',
          onPress: () => navigation.navigate('Calibrate', { sheetId }),
        },
        sheet.supersedesSheetId && {
          label: 'Compare with earlier revision',
          icon: 'git-compare-outline',
          onPress: () => navigation.navigate('CompareRevisions', { sheetId }),
        },
        {
          label: 'Reorder sheets',
          icon: 'swap-vertical-outline',
          onPress: () => navigation.navigate('ReorderSheets'),
        },
        {
          label: 'Move to Trash',
          icon: 'trash-outline',
          isDestructive: true,
          description: sheet.supersedesSheetId
            ? 'Its earlier revisions go too. To return to the one before, undo the addendum instead.'
            : 'Its takeoffs stop counting until you restore it from Deleted items.',
          onPress: () => tryCommand(deleteSheet, { sheetId }, `${sheet.name} moved to Trash`),
        },
      ]}
    />
  );
}
