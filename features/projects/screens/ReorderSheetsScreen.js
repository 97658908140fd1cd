import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { DragList } from '../../../components/DragList';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { moveSheet } from '../../../store/sheets/commands';
import { listCurrentSheets } from '../../../store/sheets/selectors';

export function ReorderSheetsScreen() {
  const sheets = useProject(listCurrentSheets);
  const { tryCommand } = useCommands();
  const [menuSheet, setMenuSheet] = useState(null);
  const moveToIndex = (sheet, toIndex) => tryCommand(moveSheet, { sheetId: sheet.id, toIndex });

  function listMoveActions(sheet) {
    const index = sheets.findIndex(({ id }) => id === sheet.id);
    return [
      ['Move to top', 'push-outline', 0],
      ['Move up', 'arrow-up-outline', index - 1],
      ['Move down', 'arrow-down-outline', index + 1],
      ['Move to bottom', 'download-outline', sheets.length - 1],
    ].map(([label, icon, toIndex]) => ({
      label,
      icon,
      isDisabled: toIndex === index || !sheets[toIndex],
      onPress: () => moveToIndex(sheet, toIndex),
    }));
  }

  return (
    <Screen title="Reorder sheets" subtitle="Drag a sheet by its handle">
      <DragList
        items={sheets}
        getKey={({ id }) => id}
        onMove={moveToIndex}
        renderRow={(sheet) => (
          <ListRow
            title={sheet.name}
            subtitle={sheet.title}
            onOpenMenu={() => setMenuSheet(sheet)}
          />
        )}
      />
      {menuSheet && (
        <ActionMenu
          title={menuSheet.name}
          actions={listMoveActions(menuSheet)}
          onClose={() => setMenuSheet(null)}
        />
      )}
    </Screen>
  );
}
