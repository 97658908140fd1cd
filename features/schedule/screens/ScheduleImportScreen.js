import { ProgressDialog } from '../../../components/Progress';
import { ChooseTableScreen } from '../../../components/tableImport/ChooseTableScreen';
import { useTableImport } from '../../../components/tableImport/useTableImport';
import { useProjectStore } from '../../../contexts/useProject';
import {
  chooseScheduleWorksheetInSteps,
  extractScheduleInSteps,
} from '../../../lib/schedule/extractSchedule';
import { matchRevisionInSteps } from '../../../lib/schedule/matchRevision';
import { listScheduleEntries } from '../../../store/schedule/selectors';
import { SchedulePreview } from '../components/SchedulePreview';

export function ScheduleImportScreen() {
  const projectStore = useProjectStore();

  function* extractAndMatchInSteps(worksheet, overrides) {
    const schedule = yield* extractScheduleInSteps(worksheet, overrides);
    const entries = listScheduleEntries(projectStore.getState().project);
    return { ...schedule, entries, match: yield* matchRevisionInSteps(schedule.items, entries) };
  }

  const tableImport = useTableImport(chooseScheduleWorksheetInSteps, extractAndMatchInSteps);
  const { table, progress } = tableImport;
  return (
    <>
      {table ? (
        <SchedulePreview key={table.file.uri} tableImport={tableImport} />
      ) : (
        <ChooseTableScreen
          title="Owner schedule"
          heading="Import the owner’s bid items"
          message="Choose the CSV or Excel file just as it was published. You see every item before it is added. A revised schedule keeps your prices."
          tableImport={tableImport}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
