import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { ProgressDialog } from '../../../components/Progress';
import { PromptDialog } from '../../../components/PromptDialog';
import { useCommands } from '../../../components/useCommands';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectStore } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { deleteRollPlot, renameRollPlot } from '../../../store/rollPlots/commands';
import { listRollPlotMarkups } from '../../../store/rollPlots/markupSelectors';
import { getRollPlotLayout } from '../../../store/rollPlots/selectors';
import { buildRollPlotPage } from '../pdf/pdfPages';
import { sharePdf } from '../pdf/sharePdf';

/**
 * The menu of rollPlot, which is null while the menu is closed, and the dialogs that it opens.
 * Keep it mounted, because an export outlives the menu.
 */
export function RollPlotActions({ rollPlot, onClose, onDeleted }) {
  const navigation = useNavigation();
  const services = useServices();
  const store = useProjectStore();
  const units = useSetting('units');
  const { runCommand, tryCommand } = useCommands();
  const { progress, runTask } = useTask();
  const [renamedRollPlot, setRenamedRollPlot] = useState(null);

  function listActions() {
    const { project } = store.getState();
    const rollPlotId = rollPlot.id;
    const measurementIds = listRollPlotMarkups(project, rollPlot).flatMap(({ measurements }) =>
      measurements.map(({ id }) => id),
    );
    const exportPdf = (task) =>
      sharePdf(
        services,
        {
          title: `${project.info.name} ${rollPlot.name}`,
          pages: [buildRollPlotPage(project, rollPlot, units)],
        },
        task,
      );
    function moveToTrash() {
      onDeleted?.();
      tryCommand(
        deleteRollPlot,
        { rollPlotId },
        'Roll plot deleted. Its takeoffs stay on their sheets.',
      );
    }
    return [
      {
        label: 'Arrange sheets',
        icon: 'move-outline',
        onPress: () => navigation.navigate('RollPlotEditor', { rollPlotId }),
      },
      {
        label: 'List takeoffs',
        icon: 'list-outline',
        isDisabled: measurementIds.length === 0,
        onPress: () => navigation.navigate('TakeoffList', { measurementIds }),
      },
      {
        label: 'Export PDF',
        icon: 'share-outline',
        isDisabled: getRollPlotLayout(project, rollPlot).layers.length === 0,
        onPress: () => runTask('Exporting PDF', exportPdf),
      },
      { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenamedRollPlot(rollPlot) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: moveToTrash },
    ];
  }

  return (
    <>
      {rollPlot && <ActionMenu title={rollPlot.name} actions={listActions()} onClose={onClose} />}
      {renamedRollPlot && (
        <PromptDialog
          title="Rename roll plot"
          label="Name"
          confirmLabel="Rename"
          initialValue={renamedRollPlot.name}
          onSubmit={(name) => runCommand(renameRollPlot, { rollPlotId: renamedRollPlot.id, name })}
          onClose={() => setRenamedRollPlot(null)}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
