import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { ChooseTableState } from '../../../components/tableImport/ChooseTableState';
import { useTableImport } from '../../../components/tableImport/useTableImport';
import { extractSchedule } from '../../../lib/schedule/extractSchedule';
import { chooseScheduleWorksheet } from '../../../lib/schedule/parseSchedule';
import { SchedulePreview } from '../components/SchedulePreview';

export function ScheduleImportScreen() {
  const tableImport = useTableImport(chooseScheduleWorksheet, extractSchedule);
  const { table, error, progress, pickFile } = tableImport;
  return (
    <>
      {table ? (
        <SchedulePreview key={table.file.uri} tableImport={tableImport} />
      ) : (
        <Screen title="Owner schedule">
          <ChooseTableState
            title="Import the owner’s bid items"
            message="Choose the CSV or Excel file just as it was published. You see every item before it is added. A revised schedule keeps your prices."
            error={error}
            onPickFile={pickFile}
          />
        </Screen>
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
