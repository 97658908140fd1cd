import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RecordDialog } from '../../../components/codebook/RecordDialog';
import { useCodebookEdits } from '../../../components/codebook/useCodebookEdits';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { SPACING } from '../../../constants/theme';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { useIsShortLayout } from '../../../contexts/useTheme';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { formatCount } from '../../../lib/units/formatNumber';
import { createCodebookStore } from '../../../store/codebook/createCodebookStore';
import { clearCodebook } from '../../../store/codebook/edits';
import {
  listAssemblies,
  listLibraryResources,
  listRateItems,
} from '../../../store/codebook/selectors';
import { CodebookBanners } from '../components/CodebookBanners';
import { CodebookMenu, LibraryMenu, RecordMenu } from '../components/CodebookMenus';
import { ResourceList } from '../components/ResourceList';

const SEARCH = { paddingHorizontal: SPACING.gutter };
/** On a phone in landscape, the search field is beside the tabs. */
const SHORT_HEADER = {
  flexDirection: 'row-reverse',
  justifyContent: 'flex-end',
  alignItems: 'flex-end',
};
const SHORT_SEARCH = { flex: 1, paddingBottom: SPACING.xs };
const TABS = {
  rate: {
    label: 'Rates',
    addLabel: 'Add rate',
    emptyState: {
      icon: 'book-outline',
      title: 'Your codebook is empty',
      message:
        'Keep your own labor, material and equipment rates here, and apply them in any project.',
    },
  },
  assembly: {
    label: 'Crews',
    addLabel: 'Add crew or assembly',
    emptyState: {
      icon: 'people-outline',
      title: 'No crews or assemblies yet',
      message: 'Combine rates with a production rate, then price a whole line in one tap.',
    },
  },
  library: {
    label: 'This project',
    emptyState: {
      icon: 'albums-outline',
      title: 'No rates used yet',
      message: 'Apply a rate to an estimate line, and the project keeps its own copy here.',
    },
  },
};

export function CodebookScreen({ navigation }) {
  const codebook = useAppState(createCodebookStore, (state) => state);
  const { loadRecords } = useAppStore(createCodebookStore).actions;
  const library = useProject(listLibraryResources);
  const { tryEdit } = useCodebookEdits();
  const isShort = useIsShortLayout();
  const [chosenTab, setChosenTab] = useState('rate');
  const [query, setQuery] = useState('');
  const [modal, setModal] = useState(null);

  const resourcesByTab = {
    rate: listRateItems(codebook),
    assembly: listAssemblies(codebook),
    library,
  };
  const tab = resourcesByTab[chosenTab] ? chosenTab : 'rate';
  const tabOptions = Object.keys(TABS)
    .filter((value) => resourcesByTab[value])
    .map((value) => ({ value, label: TABS[value].label }));
  const { addLabel, emptyState } = TABS[tab];
  const contentText = `${formatCount(resourcesByTab.rate.length, 'rate')} · ${formatCount(resourcesByTab.assembly.length, 'crew')}`;

  const closeModal = () => setModal(null);
  const importRates = () => navigation.navigate('CodebookImport');
  const openAssembly = (assemblyId) => navigation.navigate('AssemblyEditor', { assemblyId });
  const addRecord = () => setModal({ name: 'editor', record: { kind: tab } });
  const editRecord = (record) =>
    record.kind === 'assembly' ? openAssembly(record.id) : setModal({ name: 'editor', record });
  const openRowMenu = (record) =>
    setModal({ name: tab === 'library' ? 'libraryMenu' : 'recordMenu', record });

  function renderBody() {
    if (codebook.loadError)
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="The codebook did not open"
          message={getErrorMessage(codebook.loadError)}
          actionLabel="Try again"
          onAction={loadRecords}
        />
      );
    if (!codebook.isLoaded) return <LoadingState message="Loading your codebook" />;
    if (resourcesByTab[tab].length === 0) {
      return (
        <EmptyState {...emptyState} actionLabel={addLabel} onAction={addRecord}>
          {tab === 'rate' && (
            <Button variant="link" label="Import from CSV or Excel" onPress={importRates} />
          )}
        </EmptyState>
      );
    }
    return (
      <>
        <ResourceList
          key={tab}
          resources={resourcesByTab[tab]}
          query={query}
          onOpen={tab === 'library' ? openRowMenu : editRecord}
          onOpenMenu={openRowMenu}
        />
        {addLabel && <FloatingButton label={addLabel} onPress={addRecord} />}
      </>
    );
  }

  return (
    <Screen
      title="Codebook"
      subtitle={codebook.records.size > 0 ? contentText : 'Your company’s rates'}
      actions={
        codebook.isLoaded && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Codebook actions"
            onPress={() => setModal({ name: 'menu' })}
          />
        )
      }
      headerContent={
        <View style={isShort && SHORT_HEADER}>
          {(codebook.records.size > 0 || library?.length > 0) && (
            <View style={[SEARCH, isShort && SHORT_SEARCH]}>
              <SearchField
                placeholder="Search code or description"
                value={query}
                onChangeText={setQuery}
              />
            </View>
          )}
          <UnderlineTabs options={tabOptions} value={tab} onChange={setChosenTab} />
        </View>
      }
    >
      <CodebookBanners />
      {renderBody()}
      {modal?.name === 'editor' && (
        <RecordDialog
          record={modal.record}
          onSaved={modal.record.kind === 'assembly' ? openAssembly : undefined}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'recordMenu' && (
        <RecordMenu record={modal.record} onEdit={editRecord} onClose={closeModal} />
      )}
      {modal?.name === 'libraryMenu' && (
        <LibraryMenu resource={modal.record} onClose={closeModal} />
      )}
      {modal?.name === 'menu' && (
        <CodebookMenu
          rateItems={resourcesByTab.rate}
          isEmpty={codebook.records.size === 0}
          onImport={importRates}
          onClear={() => setModal({ name: 'clear' })}
          onClose={closeModal}
        />
      )}
      {modal?.name === 'clear' && (
        <ConfirmDialog
          title="Delete the whole codebook?"
          message={`This deletes ${contentText}. Your estimates keep their prices.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => tryEdit(clearCodebook, {}, () => 'Codebook deleted')}
          onClose={closeModal}
        />
      )}
    </Screen>
  );
}
