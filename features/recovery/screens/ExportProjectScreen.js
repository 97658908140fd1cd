import { useCallback, useMemo, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ProgressDialog } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useTask } from '../../../components/useTask';
import { useToast } from '../../../components/useToast';
import { RECOVERY_ERROR_MESSAGES } from '../../../constants/errorMessages/recovery';
import { BYTES_PER_MB } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject, useProjectStore } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { MAX_ZIP_MB } from '../../../lib/portable/archiveManifest';
import { sumSizes } from '../../../lib/portable/formatSize';
import { formatCount } from '../../../lib/units/formatNumber';
import { countContents } from '../../../store/checkpoints/countContents';
import { markProjectExported } from '../../../store/portable/commands';
import {
  ALL_CATEGORIES,
  listExportedFiles,
  listExternalDocuments,
} from '../../../store/portable/exportContents';
import { exportToDirectory, exportToZip } from '../../../store/portable/exportProject';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { ExportChoices } from '../components/ExportChoices';
import { RowThumbnail } from '../components/RowThumbnail';
import { describeContents } from '../describeContents';
import { useAsyncValue } from '../hooks/useAsyncValue';

const TITLE = 'Export portable folder';

function ExportForm({ project }) {
  const services = useServices();
  const { actions } = useProjectStore();
  const [categories, setCategories] = useState(ALL_CATEGORIES);
  const { progress, runTask } = useTask();
  const { showToast } = useToast();
  const counts = useMemo(() => countContents(project), [project]);
  const { value: sourceFiles } = useAsyncValue(
    useCallback(
      () => listExportedFiles(services.fileStore, project, ALL_CATEGORIES),
      [services, project],
    ),
  );
  const isTooLargeForZip =
    categories.sources && sumSizes(sourceFiles ?? []) > MAX_ZIP_MB * BYTES_PER_MB;
  const { id, name, lastExportedAt } = project.info;

  const runExport = (exportProject) =>
    runTask('Exporting', async (task) => {
      const outputName = await exportProject(services, project, categories, task);
      await actions.updateProject(id, markProjectExported);
      showToast(`Exported as “${outputName}”.`);
    });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Share as zip"
        isDisabled={isTooLargeForZip}
        onPress={() => runExport(exportToZip)}
      />
      <Button label="Save to a folder" onPress={() => runExport(exportToDirectory)} />
    </ButtonRow>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={
        lastExportedAt ? `Last exported ${formatDateTime(lastExportedAt)}` : 'Not exported yet'
      }
      footer={footer}
    >
      {isTooLargeForZip && (
        <Banner
          message={`The source files are over ${MAX_ZIP_MB} MB, too large for a zip. Save to a folder, or leave them out.`}
        />
      )}
      <ScrollBody>
        <Section
          title="Project"
          note="It opens as a separate copy on any phone with Tallyrod. Sheets and takeoffs always go with it."
        >
          <RowCard>
            <ListRow
              title={name}
              subtitle={describeContents(counts)}
              leading={<RowThumbnail sheet={listCurrentSheets(project)[0]} icon="folder-outline" />}
            />
          </RowCard>
        </Section>
        <ExportChoices
          categories={categories}
          counts={counts}
          sourceFiles={sourceFiles}
          onChange={setCategories}
        />
      </ScrollBody>
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

export function ExportProjectScreen({ navigation }) {
  const project = useProject((openProject) => openProject);
  const documentCount = listExternalDocuments(project).length;
  if (documentCount === 0) return <ExportForm project={project} />;
  return (
    <Screen title={TITLE} subtitle={project.info.name}>
      <EmptyState
        icon="link-outline"
        title={RECOVERY_ERROR_MESSAGES.exportHasExternalDocuments}
        message={`The estimate refers to ${formatCount(documentCount, 'document')} that can’t go with the folder. Remove the references to export it.`}
        actionLabel="View external documents"
        onAction={() => navigation.navigate('ExternalDocuments')}
      />
    </Screen>
  );
}
