import { useRef, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { groupByKey } from '../../../lib/groupByKey';
import { DIMENSIONS_BY_KIND, KIND_BY_MEASUREMENT_TYPE } from '../../../lib/model3d/solid';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { getGroupColor } from '../../../lib/takeoff/markupScene';
import { formatCount } from '../../../lib/units/formatNumber';
import { FEET_PER_UNIT } from '../../../lib/units/lengthUnits';
import { findGroup } from '../../../store/groups/selectors';
import { addModelElements, assertValidSize } from '../../../store/model3d/commands';
import { listUnmodeledMeasurements } from '../../../store/model3d/selectors';
import { SizeFields } from './SizeFields';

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

const getKind = (measurement) => KIND_BY_MEASUREMENT_TYPE[measurement.type];

function SizeForm({ measurements, onAdded }) {
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const [sizes, setSizes] = useState(DEFAULT_SIZES[units]);
  /** Holds a value that commitPendingFields saves before the next render. */
  const latestSizes = useRef(sizes);
  const kind = getKind(measurements[0]);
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

function TakeoffChoices({ measurements, onChoose }) {
  const project = useProject((openProject) => openProject);
  if (measurements.length === 0)
    return (
      <Text color="secondary" style={INSET}>
        Every length, area and pipe run is in the model. Measure another on a sheet, then add it
        here.
      </Text>
    );
  const choices = groupByKey(
    measurements,
    (measurement) =>
      `${findGroup(project, measurement.groupId)?.id ?? measurement.spanId ?? measurement.id}/${measurement.type}`,
  );
  return (
    <View>
      {[...choices].map(([key, members]) => {
        const group = findGroup(project, members[0].groupId);
        const sheetNames = [
          ...new Set(members.map(({ sheetId }) => project.sheets[sheetId].name)),
        ].join(', ');
        return (
          <ListRow
            key={key}
            hasChevron
            leading={<ColorSwatch color={getGroupColor(group)} />}
            title={group?.name ?? getMeasurementName(members[0])}
            subtitle={`${formatCount(members.length, getKind(members[0]))} · ${sheetNames}`}
            onPress={() => onChoose(members.map(({ id }) => id))}
          />
        );
      })}
    </View>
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
