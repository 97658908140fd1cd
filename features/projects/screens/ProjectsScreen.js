import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../constants/theme';
import { useProjectState } from '../../../contexts/useProject';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { listActiveSummaries } from '../../../store/project/selectors';
import { PlanIllustration } from '../components/PlanIllustration';
import { ProjectCard } from '../components/ProjectCard';
import { ProjectNameDialog } from '../components/ProjectNameDialog';
import { useProjectActions } from '../hooks/useProjectActions';

const SEARCH = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md };
const LIST = { padding: SPACING.md, paddingBottom: FLOATING_BUTTON_CLEARANCE };
/** A project that was just edited moves to the top, where it must be in view. */
const NO_SCROLL_ANCHOR = { disabled: true };

export function ProjectsScreen({ navigation }) {
  const summaries = useProjectState(listActiveSummaries);
  const columnCount = useIsWideLayout() ? 2 : 1;
  const { openingId, openProject, createProject, renameProject, trashProject } =
    useProjectActions();
  const [query, setQuery] = useState('');
  const [modal, setModal] = useState(null);
  const closeModal = () => setModal(null);
  const startCreating = () => setModal({ type: 'create' });
  const startImporting = () => navigation.navigate('ImportProject');
  const hasProjects = summaries.length > 0;
  const matches = summaries.filter(({ name }) =>
    (name ?? '').toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <Screen
      title="Projects"
      isTabRoot
      actions={
        <>
          <IconButton
            icon="download-outline"
            label="Import portable folder"
            onPress={startImporting}
          />
          <IconButton
            icon="trash-outline"
            label="Trash"
            onPress={() => navigation.navigate('Trash')}
          />
        </>
      }
      headerContent={
        hasProjects && (
          <View style={SEARCH}>
            <SearchField placeholder="Search projects" value={query} onChangeText={setQuery} />
          </View>
        )
      }
    >
      {!hasProjects && (
        <EmptyState
          illustration={<PlanIllustration />}
          title="No projects yet"
          message="Create a project, import its plans and start measuring."
          actionLabel="Create"
          onAction={startCreating}
        >
          <Button variant="link" label="Import a portable folder" onPress={startImporting} />
        </EmptyState>
      )}
      {hasProjects && matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No matching project"
          message="Check the spelling, or look in Trash."
        />
      )}
      {matches.length > 0 && (
        <FlashList
          key={columnCount}
          data={matches}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          contentContainerStyle={LIST}
          renderItem={({ item: summary }) => (
            <ProjectCard
              summary={summary}
              isOpening={summary.id === openingId}
              onPress={() => openProject(summary.id)}
              onOpenMenu={() => setModal({ type: 'menu', summary })}
            />
          )}
        />
      )}
      {hasProjects && <FloatingButton label="New project" onPress={startCreating} />}

      {modal?.type === 'create' && (
        <ProjectNameDialog onSubmit={createProject} onClose={closeModal} />
      )}
      {modal?.type === 'rename' && (
        <ProjectNameDialog
          currentName={modal.summary.name}
          onSubmit={(name) => renameProject(modal.summary.id, name)}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'menu' && (
        <ActionMenu
          title={modal.summary.name}
          onClose={closeModal}
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setModal({ ...modal, type: 'rename' }),
            },
            {
              label: 'Move to Trash',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => trashProject(modal.summary),
            },
          ]}
        />
      )}
    </Screen>
  );
}
