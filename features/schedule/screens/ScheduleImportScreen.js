import { ProgressDialog } from '../../../components/Progress';
import { ChooseTableScreen } from '../../../components/tableImport/ChooseTableScreen';
import { useTableImport } from '../../../components/tableImport/useTableImport';
import { extractScheduleInSteps } from '../../../lib/schedule/extractSchedule';
import { chooseScheduleWorksheetInSteps } from '../../../lib/schedule/parseSchedule';
import { SchedulePreview } from '../components/SchedulePreview';

export function ScheduleImportScreen() {
  const tableImport = useTableImport(chooseScheduleWorksheetInSteps, extractScheduleInSteps);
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
