import { useCallback, useRef } from 'react';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { usePlanImport } from '../../../components/usePlanImport';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { listSourceFiles } from '../../../store/portable/listSourceFiles';
import { replaceSourceFile } from '../../../store/portable/replaceSourceFile';
import { ReadErrorState } from '../components/ReadErrorState';
import { RowThumbnail } from '../components/RowThumbnail';
import { useAsyncValue } from '../hooks/useAsyncValue';

function SourceFileList({ files, onChoose }) {
  const missingCount = files.filter((file) => file.isMissing).length;
  return (
    <ScrollBody>
      {missingCount > 0 ? (
        <Banner
          isInset
          tone="warning"
          message={`${formatCount(missingCount, 'file is', 'files are')} not on this phone. Your quantities are safe. Tap a file to find it and see its drawings again.`}
        />
      ) : (
        <Banner isInset tone="success" message="Every source file is attached." />
      )}
      <Section
        title="Plans"
        note="Choose the same issue of the plans: only page sizes can be checked. To enter a protected PDF’s password, choose the file again."
      >
        <RowCard>
          {files.map((file) => (
            <ListRow
              key={file.fileUri}
              title={file.fileName}
              subtitle={formatCount(file.sheets.length, 'sheet')}
              leading={
                <RowThumbnail
                  sheet={file.isMissing ? null : file.sheets[0]}
                  icon="document-outline"
                />
              }
              trailing={
                file.isMissing ? (
                  <Badge label="Missing" tone="warning" />
                ) : (
                  <Badge label="Attached" tone="success" />
                )
              }
              hasChevron
              onPress={() => onChoose(file)}
            />
          ))}
        </RowCard>
      </Section>
    </ScrollBody>
  );
}

export function ReattachFilesScreen() {
  const services = useServices();
  const projectName = useProject((project) => project.info.name);
  const sheets = useProject((project) => project.sheets);
  const { showToast } = useToast();
  const chosenFileUri = useRef(null);
  const {
    value: files,
    error,
    reload,
  } = useAsyncValue(
    useCallback(() => listSourceFiles(services.fileStore, { sheets }), [services, sheets]),
  );

  const { importPlans, importDialog } = usePlanImport(async (storedFile) => {
    await replaceSourceFile(services, chosenFileUri.current, storedFile);
    showToast(`Attached ${storedFile.fileName}.`);
  });

  function chooseFile({ fileUri }) {
    chosenFileUri.current = fileUri;
    importPlans('documents');
  }

  return (
    <Screen title="Source files" subtitle={projectName}>
      {error && <ReadErrorState onRetry={reload} />}
      {!files && !error && <LoadingState message="Checking files" />}
      {files?.length === 0 && (
        <EmptyState
          icon="document-outline"
          title="No plans yet"
          message="Import plans from the project’s home screen."
        />
      )}
      {files?.length > 0 && <SourceFileList files={files} onChoose={chooseFile} />}
      {importDialog}
    </Screen>
  );
}
