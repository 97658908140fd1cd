import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/useToast';
import { TRASH_RETENTION_DAYS } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectState, useProjectStore } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { restoreProject } from '../../../store/project/commands';
import { purgeProject } from '../../../store/trash/purge';
import { listDeletedSummaries } from '../../../store/trash/selectors';
import { RowThumbnail } from '../components/RowThumbnail';
import { TrashList } from '../components/TrashList';

function describeSummary({ name, sheetCount, coverSheet }) {
  return {
    title: name,
    detail: formatCount(sheetCount, 'sheet'),
    leading: <RowThumbnail sheet={coverSheet} icon="folder-outline" />,
  };
}

export function TrashScreen({ navigation }) {
  const services = useServices();
  const summaries = useProjectState(listDeletedSummaries);
  const { actions } = useProjectStore();
  const { showToast, showError } = useToast();

  async function restoreSummary({ id, name }) {
    try {
      await actions.updateProject(id, restoreProject);
      showToast(`${name} is back in Projects.`);
    } catch (error) {
      if (error.code === 'projectDamaged') navigation.navigate('RecoverProject', { projectId: id });
      else showError(error);
    }
  }

  async function purgeSummaries(items) {
    for (const { id } of items) await purgeProject(services, id);
  }

  return (
    <Screen title="Trash" subtitle="Deleted projects">
      <TrashList
        items={summaries}
        describeItem={describeSummary}
        emptyMessage={`A deleted project stays here for ${TRASH_RETENTION_DAYS} days, with all its sheets, takeoffs and prices.`}
        describeLoss={() =>
          'The sheets, takeoffs, estimate and checkpoints are removed from this phone.'
        }
        onRestore={restoreSummary}
        onPurge={purgeSummaries}
      />
    </Screen>
  );
}
