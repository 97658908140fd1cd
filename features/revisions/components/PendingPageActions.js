import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { SheetPicker } from '../../../components/SheetPicker';
import { useServices } from '../../../contexts/ServicesContext';
import { runUntrackedCommand } from '../../../store/revisions/addendumTasks';
import { pairPendingPage } from '../../../store/revisions/pendingCommands';

/** The menu that corrects pair, which is null while it is closed, and the picker that it opens. */
export function PendingPageActions({ pair, onClose }) {
  const navigation = useNavigation();
  const services = useServices();
  const [pickingPage, setPickingPage] = useState(null);
  const pairPage = (page, fields) =>
    runUntrackedCommand(services, pairPendingPage, { pageId: page.id, ...fields });

  function listActions({ sheet, previousSheet }) {
    const openRoute = (name) => () => navigation.navigate(name, { sheetId: sheet.id });
    return [
      previousSheet && {
        label: `Compare with current ${previousSheet.name}`,
        icon: 'git-compare-outline',
        onPress: openRoute('CompareRevisions'),
      },
      previousSheet && {
        label: 'Align by two points',
        icon: 'locate-outline',
        onPress: openRoute('AlignRevisions'),
      },
      {
        label: previousSheet ? 'Replace another sheet' : 'Replace a sheet',
        icon: 'swap-horizontal-outline',
        onPress: () => setPickingPage(sheet),
      },
      (previousSheet || sheet.isSkipped) && {
        label: 'Add as a new sheet',
        icon: 'add-outline',
        onPress: () => pairPage(sheet, {}),
      },
      !sheet.isSkipped && {
        label: 'Leave out',
        icon: 'remove-circle-outline',
        description: 'For a cover letter or a specification page',
        onPress: () => pairPage(sheet, { isSkipped: true }),
      },
    ];
  }

  return (
    <>
      {pair && (
        <ActionMenu
          title={pair.sheet.name}
          subtitle={pair.sheet.title}
          actions={listActions(pair)}
          onClose={onClose}
        />
      )}
      {pickingPage && (
        <SheetPicker
          title={`${pickingPage.name} replaces`}
          selectedId={pickingPage.targetSheetId}
          onSelect={(sheet) => pairPage(pickingPage, { targetSheetId: sheet.id })}
          onClose={() => setPickingPage(null)}
        />
      )}
    </>
  );
}
