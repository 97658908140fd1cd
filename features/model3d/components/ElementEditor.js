import { useNavigation } from '@react-navigation/native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ScrollBody } from '../../../components/Screen';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { ValueRow } from '../../../components/ValueRow';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { listQuantityRows } from '../../../lib/model3d/formatSolid';
import { DIMENSIONS_BY_KIND } from '../../../lib/model3d/solid';
import { deleteModelElement, setElementDimension } from '../../../store/model3d/commands';
import { findRecord } from '../../../store/records';
import { ElementLines } from './ElementLines';
import { SizeFields } from './SizeFields';

function describeAdjustment(measurement) {
  if (!measurement) return null;
  if (measurement.manualQty !== null)
    return 'Quantities use the takeoff’s override, not the shape drawn here.';
  return measurement.multiplier === 1
    ? null
    : `Quantities include the takeoff’s multiplier of ${measurement.multiplier}.`;
}

function ElementForm({ solid }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { runCommand, tryCommand } = useCommands();
  const { id: elementId, sheetId, measurementId } = solid;
  const adjustment = useProject((project) =>
    describeAdjustment(findRecord(project, 'measurements', measurementId)),
  );
  return (
    <>
      <SizeFields
        fields={DIMENSIONS_BY_KIND[solid.kind]}
        values={solid}
        onSave={(field, value) => runCommand(setElementDimension, { elementId, field, value })}
      />
      <Stack gap="xs">
        {listQuantityRows(solid, units).map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
        {adjustment && (
          <Text variant="caption" color="muted">
            {adjustment}
          </Text>
        )}
        <ElementLines solid={solid} />
      </Stack>
      <Row>
        <Fill>
          <Button
            variant="secondary"
            label="Open takeoff"
            onPress={() => navigation.navigate('SheetViewer', { sheetId, measurementId })}
          />
        </Fill>
        <IconButton
          isOutlined
          icon="trash-outline"
          color="danger"
          label="Remove from model"
          onPress={() =>
            tryCommand(deleteModelElement, { elementId }, `${solid.name} removed from the model`)
          }
        />
      </Row>
    </>
  );
}

/** A bottom sheet in a narrow layout, and the side panel's content in a wide one. */
export function ElementEditor({ solid, onClose }) {
  const isWide = useIsWideLayout();
  const subtitle = [`From ${solid.sheetName}`, solid.groupName].filter(Boolean).join(' · ');
  const form = <ElementForm key={solid.id} solid={solid} />;
  if (!isWide)
    return (
      <BottomSheet isModal={false} title={solid.name} subtitle={subtitle} onClose={onClose}>
        {form}
      </BottomSheet>
    );
  return (
    <ScrollBody>
      <Card>
        <Row>
          <Fill>
            <Text variant="heading" role="heading">
              {solid.name}
            </Text>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </Fill>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {form}
      </Card>
    </ScrollBody>
  );
}
