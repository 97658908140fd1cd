import { Button } from '../../../components/Button';
import { PointPairEditor } from '../../../components/PointPairEditor';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { useTask } from '../../../components/useTask';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { computeAlignment } from '../../../lib/revisions/computeAlignment';
import { comparePair } from '../../../store/revisions/addendumTasks';
import { listPendingPairs } from '../../../store/revisions/selectors';
import { NoRevisionScreen } from '../components/NoRevisionScreen';

function AlignmentEditor({ navigation, pair }) {
  const services = useServices();
  const { progress, runTask } = useTask();

  function saveAlignment(getManualMatrix) {
    runTask('Comparing', async ({ signal }) => {
      await comparePair(services, pair, { manualMatrix: getManualMatrix(), signal });
      navigation.goBack();
    });
  }

  return (
    <Screen
      isDark
      title={`Align ${pair.sheet.name}`}
      subtitle="Two points on each revision"
      actions={
        pair.comparison?.alignment === 'manual' && (
          <Button
            variant="onNavigation"
            label="Use automatic"
            onPress={() => saveAlignment(() => null)}
          />
        )
      }
    >
      <PointPairEditor
        sides={[
          { sheet: pair.previousSheet, label: 'Current sheet' },
          { sheet: pair.sheet, label: 'Revised sheet' },
        ]}
        minPointCount={2}
        firstPointHint="A corner that has not changed."
        submitLabel="Align"
        onSubmit={(oldPoints, newPoints) =>
          saveAlignment(() => computeAlignment(oldPoints, newPoints))
        }
      />
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

/** Only a pending page can be aligned, because takeoffs follow the alignment when it is applied. */
export function AlignRevisionsScreen({ navigation, route }) {
  const pair = useProject(listPendingPairs).find(({ sheet }) => sheet.id === route.params.sheetId);
  if (!pair?.previousSheet) return <NoRevisionScreen />;
  return <AlignmentEditor navigation={navigation} pair={pair} />;
}
