import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { SPACING } from '../../../constants/theme';
import { useProjectStore } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { createContinuation, createDrawing } from '../../../lib/takeoff/drawing';
import { getRecordBox } from '../../../lib/takeoff/framing';
import { deleteMeasurements, updateMeasurement } from '../../../store/measurements/commands';
import { listSpanParts } from '../../../store/measurements/selectors';
import { duplicateMeasurement } from '../../../store/measurements/shapeCommands';

const MIN_DUPLICATE_OFFSET_PX = 8;
const DUPLICATE_OFFSET_RATIO = 0.1;

/** Returns a handler that first saves the text being typed, and does nothing if that is invalid. */
const afterCommit = (action) => () => commitPendingFields() && action();

export function MainActions({ measurement, onSelect, onStartDrawing }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const projectStore = useProjectStore();
  const { tryCommand } = useCommands();
  const { id, type } = measurement;

  function addToModel() {
    const parts = listSpanParts(projectStore.getState().project, measurement);
    navigation.navigate('Model', { addMeasurementIds: parts.map((part) => part.id) });
  }

  function deleteMeasurement() {
    commitPendingFields();
    tryCommand(deleteMeasurements, { measurementIds: [id] }, 'Takeoff deleted');
    onSelect(null);
  }

  return (
    <Row align="stretch">
      {type === 'area' ? (
        <Button
          variant="secondary"
          icon="cut-outline"
          label="Cutout"
          style={styles.button}
          onPress={afterCommit(() => onStartDrawing(createDrawing('cutout', { targetId: id })))}
        />
      ) : (
        <Button
          variant="secondary"
          icon="add-outline"
          label={type === 'count' ? 'Add stamps' : 'Continue'}
          style={styles.button}
          onPress={afterCommit(() => onStartDrawing(createContinuation(measurement)))}
        />
      )}
      {type !== 'count' && (
        <Button
          variant="secondary"
          icon="cube-outline"
          label="Add to 3D"
          style={styles.button}
          onPress={afterCommit(addToModel)}
        />
      )}
      <IconButton
        isOutlined
        icon="trash-outline"
        label="Delete takeoff"
        color="danger"
        style={styles.deleteButton}
        onPress={deleteMeasurement}
      />
    </Row>
  );
}

export function ShapeActions({ measurement, onSelect }) {
  const styles = useStyles(createStyles);
  const { tryCommand } = useCommands();
  const measurementId = measurement.id;

  function duplicateShape() {
    const [minX, minY, maxX, maxY] = getRecordBox(measurement);
    const offsetPx = Math.max(
      MIN_DUPLICATE_OFFSET_PX,
      DUPLICATE_OFFSET_RATIO * Math.min(maxX - minX, maxY - minY),
    );
    const { isApplied, result } = tryCommand(duplicateMeasurement, { measurementId, offsetPx });
    if (isApplied) onSelect(result, 'move');
  }

  return (
    <Row gap="md" style={styles.links}>
      <Button
        variant="link"
        icon="git-commit-outline"
        label="Edit points"
        onPress={afterCommit(() => onSelect(measurementId, 'points'))}
      />
      <Button
        variant="link"
        icon="move-outline"
        label="Move"
        onPress={afterCommit(() => onSelect(measurementId, 'move'))}
      />
      <Button
        variant="link"
        icon="copy-outline"
        label="Duplicate"
        onPress={afterCommit(duplicateShape)}
      />
      {measurement.cutouts.length > 0 && (
        <Button
          variant="link"
          icon="close-circle-outline"
          label="Remove last cutout"
          onPress={() =>
            tryCommand(
              updateMeasurement,
              { measurementId, changes: { cutouts: measurement.cutouts.slice(0, -1) } },
              'Cutout removed',
            )
          }
        />
      )}
    </Row>
  );
}

const createStyles = (colors) => ({
  button: { flex: 1, paddingHorizontal: SPACING.xs, gap: SPACING.xs },
  deleteButton: { borderColor: colors.danger, backgroundColor: colors.dangerBackground },
  links: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -SPACING.xs,
  },
});
