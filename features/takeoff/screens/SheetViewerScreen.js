import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAppState } from '../../../contexts/useAppStore';
import { useProject } from '../../../contexts/useProject';
import { createDrawingStore } from '../../../store/measurements/createDrawingStore';
import { SheetWorkspace } from '../components/SheetWorkspace';

/** Route params: sheetId, and optionally measurementId, focusBox, highlightBox and previewShapes. */
export function SheetViewerScreen({ navigation, route }) {
  const { sheetId, measurementId, focusBox } = route.params;
  const sheet = useProject((project) => project.sheets[sheetId]);
  const areDraftsLoaded = useAppState(createDrawingStore, ({ isLoaded }) => isLoaded);

  if (!sheet || sheet.deletedAt) {
    return (
      <Screen title="Sheet">
        <EmptyState
          icon="document-outline"
          title="This sheet was deleted"
          message="You can restore it from Deleted items for 30 days."
          actionLabel="Open Deleted items"
          onAction={() => navigation.navigate('ProjectTrash')}
        />
      </Screen>
    );
  }
  if (!areDraftsLoaded) return <Screen isDark title={sheet.name} subtitle={sheet.title} />;
  return (
    <SheetWorkspace
      key={[sheetId, measurementId, focusBox].join()}
      sheet={sheet}
      params={route.params}
      onOpenSheet={(params) => navigation.replaceParams(params)}
    />
  );
}
