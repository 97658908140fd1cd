import { useMemo, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../contexts/useProject';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { ScanResults } from '../components/ScanResults';
import { SourceList } from '../components/SourceList';

function listFirstSheetOfEachFile(sheets) {
  const sheetsByFile = new Map();
  for (const sheet of sheets) {
    if (!sheetsByFile.has(sheet.fileUri)) sheetsByFile.set(sheet.fileUri, sheet);
  }
  return [...sheetsByFile.values()];
}

function describeFile({ fileName, kind }) {
  return { title: fileName, subtitle: kind === 'pdf' ? 'PDF, pages 1 to 3' : 'Image' };
}

export function LocateFromPlanScreen() {
  const sheets = useProject(listCurrentSheets);
  const files = useMemo(() => listFirstSheetOfEachFile(sheets), [sheets]);
  const [chosenFile, setChosenFile] = useState(null);
  const file = files.length === 1 ? files[0] : chosenFile;
  return (
    <Screen
      title="Locate from Plan"
      subtitle={file?.fileName}
      onGoBack={chosenFile ? () => setChosenFile(null) : undefined}
    >
      {file ? (
        <ScanResults key={file.fileUri} file={file} />
      ) : (
        <SourceList
          heading="Choose the file to read"
          sheets={files}
          describeSheet={describeFile}
          onSelect={setChosenFile}
        />
      )}
    </Screen>
  );
}
