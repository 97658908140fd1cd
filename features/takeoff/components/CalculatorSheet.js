import { BottomSheet } from '../../../components/BottomSheet';
import { Calculator } from '../../../components/calculator/Calculator';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { getDisplayUnit, toDisplayVariables } from '../../../lib/takeoff/displayUnits';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { findGroup } from '../../../store/groups/selectors';
import { updateMeasurement } from '../../../store/measurements/commands';
import { useSpanSummary } from '../hooks/useSpanSummary';

/** The calculator with the values of measurement, if any. With fillsOverride its result is saved. */
export function CalculatorSheet({ measurement, fillsOverride, onClose }) {
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const summary = useSpanSummary(measurement);
  const group = useProject((project) => findGroup(project, measurement?.groupId));

  function saveOverride(result) {
    const manualQty = result / getDisplayUnit(measurement.unit, units).factor;
    if (
      tryCommand(updateMeasurement, { measurementId: measurement.id, changes: { manualQty } })
        .isApplied
    )
      onClose();
  }

  return (
    <BottomSheet
      title={fillsOverride ? 'Quantity override' : 'Calculator'}
      subtitle={measurement && `Values from ${getMeasurementName(measurement, group)}`}
      onClose={onClose}
    >
      <Calculator
        variables={summary ? toDisplayVariables(summary.variables, units) : undefined}
        onUseResult={fillsOverride ? saveOverride : undefined}
      />
    </BottomSheet>
  );
}
