import { Badge } from '../../../components/Badge';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../contexts/useProject';
import { listPlacedSheets } from '../../../store/map/selectors';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { AlignEditor } from '../components/AlignEditor';
import { SourceList } from '../components/SourceList';

/** Params: sheetId. Without it, the screen first asks for a sheet. */
export function AlignSheetScreen({ navigation, route }) {
  const sheets = useProject(listCurrentSheets);
  const placedSheets = useProject(listPlacedSheets);
  const sheet = sheets.find(({ id }) => id === route.params?.sheetId);
  if (sheet) return <AlignEditor key={sheet.id} sheet={sheet} />;

  const describeSheet = ({ id, name, title }) => ({
    title: name,
    subtitle: title,
    trailing: placedSheets.some((placed) => placed.sheet.id === id) && (
      <Badge label="Aligned" tone="success" />
    ),
  });
  return (
    <Screen title="Align sheet">
      <SourceList
        heading="Choose the sheet to put on the map"
        sheets={sheets}
        describeSheet={describeSheet}
        onSelect={({ id }) => navigation.setParams({ sheetId: id })}
      />
    </Screen>
  );
}
