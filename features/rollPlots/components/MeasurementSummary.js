import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { combineSpanParts } from '../../../lib/rollPlot/rollPlotScene';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { getEffectiveQuantity } from '../../../lib/takeoff/quantities';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { findGroup } from '../../../store/groups/selectors';
import { deleteMeasurements } from '../../../store/measurements/commands';
import { listSpanParts } from '../../../store/measurements/selectors';

/** Shows a measurement's total, and its part on each sheet, which opens there for editing. */
export function MeasurementSummary({ measurement, isOverlapping, onClose }) {
  const navigation = useNavigation();
  const project = useProject((openProject) => openProject);
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const parts = listSpanParts(project, measurement);
  const formatPart = (part) => formatQuantity(getEffectiveQuantity(part), part.unit, units);

  function openPart({ id, sheetId }) {
    onClose();
    navigation.navigate('SheetViewer', { sheetId, measurementId: id });
  }

  function deleteParts() {
    onClose();
    tryCommand(deleteMeasurements, { measurementIds: [measurement.id] }, 'Takeoff deleted.');
  }

  return (
    <BottomSheet
      isFlush
      isModal={false}
      title={formatPart(combineSpanParts(parts))}
      subtitle={getMeasurementName(measurement, findGroup(project, measurement.groupId))}
      onClose={onClose}
    >
      {isOverlapping && (
        <Banner
          tone="warning"
          message="Possible double count: this group covers the same ground on another sheet."
        />
      )}
      {parts.map((part) => (
        <ListRow
          key={part.id}
          hasChevron
          icon="document-outline"
          title={`Edit on ${project.sheets[part.sheetId].name}`}
          value={formatPart(part)}
          onPress={() => openPart(part)}
        />
      ))}
      <ListRow icon="trash-outline" color="danger" title="Delete takeoff" onPress={deleteParts} />
    </BottomSheet>
  );
}
