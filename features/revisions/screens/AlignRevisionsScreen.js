import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PointCanvas } from '../../../components/PointCanvas';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTask } from '../../../components/useTask';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { computeAlignment } from '../../../lib/revisions/computeAlignment';
import { comparePair } from '../../../store/revisions/addendumTasks';
import { listPendingPairs } from '../../../store/revisions/selectors';
import { BottomBar } from '../components/BottomBar';
import { MARKER_COLOR } from '../components/inkColors';
import { NoRevisionScreen } from '../components/NoRevisionScreen';

const POINT_NAMES = ['A', 'B'];
const SIDES = [
  { value: 'old', label: '1. Current sheet' },
  { value: 'new', label: '2. Revised sheet' },
];

function buildPointScene(points) {
  return {
    shapes: [],
    markers: points.map((point) => ({ point, color: MARKER_COLOR, kind: 'handle' })),
    labels: points.map((point, index) => ({
      point,
      text: POINT_NAMES[index],
      color: MARKER_COLOR,
      offsetY: -28,
    })),
  };
}

function getInstruction(side, pointCount) {
  if (pointCount === POINT_NAMES.length)
    return { title: 'Both points set', caption: 'Drag one to adjust it.' };
  const title = `Tap point ${POINT_NAMES[pointCount]}`;
  if (side === 'new') return { title, caption: 'The same spot as on the current sheet.' };
  return {
    title,
    caption: pointCount === 0 ? 'A corner that has not changed.' : 'Another one, far from A.',
  };
}

function AlignmentEditor({ navigation, pair }) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const { progress, runTask } = useTask();
  const [side, setSide] = useState('old');
  const [pointsBySide, setPointsBySide] = useState({ old: [], new: [] });
  const points = pointsBySide[side];
  const setPoints = (nextPoints) => setPointsBySide({ ...pointsBySide, [side]: nextPoints });
  const isSideComplete = (name) => pointsBySide[name].length === POINT_NAMES.length;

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
      <View style={styles.sides}>
        <SegmentedControl label="Sheet to mark" value={side} options={SIDES} onChange={setSide} />
      </View>
      <PointCanvas
        key={side}
        sheet={side === 'old' ? pair.previousSheet : pair.sheet}
        points={points}
        maxPointCount={POINT_NAMES.length}
        buildScene={buildPointScene}
        onChange={setPoints}
      />
      <BottomBar {...getInstruction(side, points.length)}>
        <IconButton
          isOutlined
          icon="arrow-undo-outline"
          label="Undo"
          color="text"
          isDisabled={points.length === 0}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        {side === 'old' ? (
          <Button label="Next" isDisabled={!isSideComplete('old')} onPress={() => setSide('new')} />
        ) : (
          <Button
            label="Align"
            isDisabled={!isSideComplete('old') || !isSideComplete('new')}
            onPress={() =>
              saveAlignment(() => computeAlignment(pointsBySide.old, pointsBySide.new))
            }
          />
        )}
      </BottomBar>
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

const createStyles = (colors) => ({
  sides: { padding: SPACING.sm, backgroundColor: colors.surface },
});
