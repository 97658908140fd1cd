import { useRef, useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { DIMENSIONS_BY_KIND, KIND_BY_MEASUREMENT_TYPE } from '../../../lib/model3d/solid';
import { formatCount } from '../../../lib/units/formatNumber';
import { FEET_PER_UNIT } from '../../../lib/units/lengthUnits';
import { addModelElements, assertValidSize } from '../../../store/model3d/commands';
import { listUnmodeledMeasurements } from '../../../store/model3d/selectors';
import { SizeFields } from './SizeFields';
import { TakeoffChoices } from './TakeoffChoices';

const DEFAULT_SIZES = {
  imperial: { height: 9, thickness: 0.5, diameter: 8 * FEET_PER_UNIT.in, baseElevationFt: 0 },
  metric: {
    height: 2.7 * FEET_PER_UNIT.m,
    thickness: 150 * FEET_PER_UNIT.mm,
    diameter: 200 * FEET_PER_UNIT.mm,
    baseElevationFt: 0,
  },
};
const INSET = { paddingHorizontal: SPACING.gutter };

function SizeForm({ measurements, onAdded }) {
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const [sizes, setSizes] = useState(DEFAULT_SIZES[units]);
  /** Holds a value that commitPendingFields saves before the next render. */
  const latestSizes = useRef(sizes);
  const kind = KIND_BY_MEASUREMENT_TYPE[measurements[0].type];
  const needsSizes = measurements.some((measurement) => !measurement.pipe?.diameterFt);

  function saveSize(field, value) {
    if (field !== 'baseElevationFt') assertValidSize(field, value);
    latestSizes.current = { ...latestSizes.current, [field]: value ?? 0 };
    setSizes(latestSizes.current);
  }

  function addElements() {
    if (!commitPendingFields()) return;
    const { baseElevationFt, ...elementSizes } = latestSizes.current;
    const { isApplied, result } = tryCommand(addModelElements, {
      measurementIds: measurements.map(({ id }) => id),
      sizes: elementSizes,
      baseElevationFt,
    });
    if (isApplied) onAdded(result);
  }

  return (
    <Stack style={INSET}>
      <SizeFields
        fields={needsSizes ? DIMENSIONS_BY_KIND[kind] : []}
        values={sizes}
        onSave={saveSize}
      />
      <Button label={`Add ${formatCount(measurements.length, kind)}`} onPress={addElements} />
    </Stack>
  );
}

/** Adds measurementIds to the model or, without them, first asks for a group or a takeoff. */
export function AddElementsSheet({ measurementIds, onAdded, onClose }) {
  const unmodeled = useProject(listUnmodeledMeasurements) ?? [];
  const [chosenIds, setChosenIds] = useState(measurementIds ?? []);
  const chosenIdSet = new Set(chosenIds);
  const chosen = unmodeled.filter(({ id }) => chosenIdSet.has(id));
  return (
    <BottomSheet
      isFlush
      title="Add to the model"
      subtitle={chosen.length === 0 && 'Lengths become walls, areas slabs, and pipe runs pipes.'}
      onClose={onClose}
    >
      {chosen.length > 0 ? (
        <SizeForm measurements={chosen} onAdded={onAdded} />
      ) : (
        <TakeoffChoices measurements={unmodeled} onChoose={setChosenIds} />
      )}
    </BottomSheet>
  );
}
