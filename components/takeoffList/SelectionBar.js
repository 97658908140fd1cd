import { useState } from 'react';
import { SPACING } from '../../constants/theme';
import { useStyles } from '../../contexts/useTheme';
import { formatCount } from '../../lib/units/formatNumber';
import {
  deleteMeasurements,
  setMeasurementsReviewedInSteps,
} from '../../store/measurements/commands';
import { assignMeasurements } from '../../store/takeoffList/commands';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ScopeField } from '../ScopeField';
import { Row, Stack } from '../Stack';
import { GroupField } from '../takeoff/GroupField';
import { Text } from '../Text';
import { useCommands } from '../useCommands';
import { useTask } from '../useTask';

/** Returns the value of field that all takeoffs share, or undefined. */
function getCommonValue(takeoffs, field) {
  const values = new Set(takeoffs.map(({ measurement }) => measurement[field]));
  return values.size === 1 ? [...values][0] : undefined;
}

/** The bulk actions on the selected takeoffs. */
export function SelectionBar({ takeoffs, onSelectAll, onDone }) {
  const styles = useStyles(createStyles);
  const { tryCommand, runCommandInSlices } = useCommands();
  const { progress, runTask } = useTask();
  const [isAssigning, setIsAssigning] = useState(false);
  const measurementIds = takeoffs.map(({ id }) => id);
  const countText = formatCount(takeoffs.length, 'takeoff');
  const isEmpty = takeoffs.length === 0;
  const isReviewed = isEmpty || !takeoffs.every((takeoff) => takeoff.isReviewed);
  const assignFields = (changes) => tryCommand(assignMeasurements, { measurementIds, changes });

  function toggleReviews() {
    const undoMessage = `${countText} marked ${isReviewed ? 'reviewed' : 'not reviewed'}`;
    runTask('Saving the review', async ({ signal }) => {
      await runCommandInSlices(
        setMeasurementsReviewedInSteps,
        { measurementIds, isReviewed },
        { signal, undoMessage },
      );
      onDone();
    });
  }

  function deleteSelection() {
    if (tryCommand(deleteMeasurements, { measurementIds }, `${countText} deleted`).isApplied)
      onDone();
  }

  return (
    <Stack gap="xs" style={styles.bar}>
      <Row gap="gutter">
        <Text variant="bodyMedium" style={styles.fill}>
          {takeoffs.length} selected
        </Text>
        <Button variant="link" label="Select all" onPress={onSelectAll} />
        <Button variant="link" label="Done" onPress={onDone} />
      </Row>
      <Row align="stretch">
        <Button
          label={isReviewed ? 'Mark reviewed' : 'Clear review'}
          isDisabled={isEmpty}
          style={styles.fill}
          isLoading={progress !== null}
          onPress={toggleReviews}
        />
        <Button
          variant="secondary"
          label="Assign"
          isDisabled={isEmpty}
          onPress={() => setIsAssigning(true)}
        />
        <IconButton
          isOutlined
          icon="trash-outline"
          color="danger"
          label="Delete selected takeoffs"
          isDisabled={isEmpty}
          onPress={deleteSelection}
        />
      </Row>
      {isAssigning && (
        <BottomSheet title={`Assign ${countText}`} onClose={() => setIsAssigning(false)}>
          <GroupField
            value={getCommonValue(takeoffs, 'groupId')}
            onChange={(groupId) => assignFields({ groupId })}
          />
          <ScopeField
            value={getCommonValue(takeoffs, 'scopeCode')}
            onChange={(scopeCode) => assignFields({ scopeCode })}
          />
        </BottomSheet>
      )}
    </Stack>
  );
}

const createStyles = (colors) => ({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
});
