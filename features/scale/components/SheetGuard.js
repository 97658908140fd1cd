import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../contexts/useProject';
import { findRecord } from '../../../store/records';

/** Renders Content with the sheet, or says that the sheet is gone. */
export function SheetGuard({ title, sheetId, Content }) {
  const sheet = useProject((project) => findRecord(project, 'sheets', sheetId));
  if (sheet && !sheet.deletedAt) return <Content key={sheetId} sheet={sheet} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="document-outline"
        title="Sheet not found"
        message="It is no longer in this project. Go back and choose another sheet."
      />
    </Screen>
  );
}
