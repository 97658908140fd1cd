import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { NoPlansState } from '../../../components/NoPlansState';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatCount } from '../../../lib/units/formatNumber';
import { yieldToEventLoop } from '../../../lib/yieldToEventLoop';
import { listSheetCallouts, listSheetMeasurements } from '../../../store/measurements/selectors';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { SheetChecklist } from '../components/SheetChecklist';
import { buildSheetPage } from '../pdf/pdfPages';
import { sharePdf } from '../pdf/sharePdf';

/** Returns "3 takeoffs · 1 note", or an empty string for a sheet without markups. */
function describeMarkups(project, sheet) {
  const takeoffCount = listSheetMeasurements(project, sheet.id).length;
  const noteCount = listSheetCallouts(project, sheet.id).length;
  return [
    takeoffCount > 0 && formatCount(takeoffCount, 'takeoff'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** In set order. The sheet that the screen was opened from is included even when it is superseded. */
function listExportableSheets(project, sheetId) {
  const sheets = listCurrentSheets(project);
  const openSheet = project.sheets[sheetId];
  return openSheet && !sheets.includes(openSheet) ? [openSheet, ...sheets] : sheets;
}

/** Puts the sheet that the screen was opened from first, and then those with markups. */
function sortByRelevance(project, sheets, sheetId) {
  const getRank = (sheet) => {
    if (sheet.id === sheetId) return 0;
    return describeMarkups(project, sheet) ? 1 : 2;
  };
  return [...sheets].sort((first, second) => getRank(first) - getRank(second));
}

export function ExportMarkupsScreen({ route }) {
  const sheetId = route.params?.sheetId;
  const services = useServices();
  const project = useProject((openProject) => openProject);
  const units = useSetting('units');
  const { progress, runTask } = useTask();
  const sheets = listExportableSheets(project, sheetId);
  const [hasLegend, setHasLegend] = useState(true);
  const [selectedIds, setSelectedIds] = useState(() =>
    sheetId
      ? [sheetId]
      : sheets.filter((sheet) => describeMarkups(project, sheet)).map(({ id }) => id),
  );
  const selectedSheets = sheets.filter(({ id }) => selectedIds.includes(id));

  async function exportSheets(task) {
    const pages = [];
    for (const sheet of selectedSheets) {
      await yieldToEventLoop();
      pages.push(buildSheetPage(project, sheet, { units, hasLegend }));
    }
    const subject = selectedSheets.length === 1 ? selectedSheets[0].name : 'plans';
    await sharePdf(services, { title: `${project.info.name} marked-up ${subject}`, pages }, task);
  }

  if (sheets.length === 0) {
    return (
      <Screen title="Export markups">
        <NoPlansState message="Import plans and measure on them, then export the marked-up sheets here." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Export markups"
      subtitle="A PDF with your takeoffs and notes"
      footer={
        <Button
          icon="share-outline"
          label={
            selectedSheets.length > 0
              ? `Export ${formatCount(selectedSheets.length, 'sheet')}`
              : 'Select sheets to export'
          }
          isDisabled={selectedSheets.length === 0}
          onPress={() => runTask('Exporting PDF', exportSheets)}
        />
      }
    >
      <SheetChecklist
        sheets={sortByRelevance(project, sheets, sheetId)}
        selectedIds={selectedIds}
        describeSheet={(sheet) => describeMarkups(project, sheet) || 'No markups'}
        onChange={setSelectedIds}
        header={
          <>
            <SwitchRow
              title="Legend"
              subtitle="Group totals in a strip below each sheet. Hidden groups are left out."
              isOn={hasLegend}
              onChange={setHasLegend}
            />
            <Divider />
          </>
        }
      />
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}
