import { useMemo } from 'react';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { buildTakeoffScene } from '../../../components/takeoff/buildTakeoffScene';
import { lightTheme } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { computeBoundingBox } from '../../../lib/geometry/points';
import { listTappedMeasurements } from '../../../lib/takeoff/measurementIndex';
import { getOutlinePoints } from '../../../lib/takeoff/quantities';
import { listSheetMeasurements } from '../../../store/measurements/selectors';

const MARGIN_PX = 90;

function buildSelectionScene(measurement) {
  if (!measurement) return {};
  const color = lightTheme.colors.accent;
  return {
    shapes: [
      {
        points: getOutlinePoints(measurement),
        isClosed: measurement.type === 'area',
        color,
        width: 5,
      },
    ],
    markers: measurement.points.map((point) => ({ point, color, kind: 'handle' })),
  };
}

/** The takeoffs behind the model's elements on one sheet. A tap selects the element. */
export function PlanPane({ sheet, solids, selectedSolid, onSelect }) {
  const units = useSetting('units');
  const groups = useProject((project) => project.groups);
  const sheetMeasurements = useProject((project) => listSheetMeasurements(project, sheet.id));
  const layers = useMemo(() => [{ sheet }], [sheet]);
  const measurements = useMemo(() => {
    const modeledIds = new Set(solids.map((solid) => solid.measurementId));
    return sheetMeasurements.filter(({ id }) => modeledIds.has(id));
  }, [sheetMeasurements, solids]);
  const scene = useMemo(
    () => buildTakeoffScene({ measurements, groups, units }),
    [measurements, groups, units],
  );
  const box = computeBoundingBox(measurements.flatMap(({ points }) => points)).map(
    (value, index) => value + (index < 2 ? -MARGIN_PX : MARGIN_PX),
  );

  function selectAt(point, tolerancePx) {
    const [measurement] = listTappedMeasurements(measurements, point, tolerancePx);
    onSelect(solids.find((solid) => solid.measurementId === measurement?.id)?.id ?? null);
  }

  return (
    <SheetCanvas
      label={`Takeoffs on ${sheet.name}`}
      layers={layers}
      scene={scene}
      initialBox={measurements.length > 0 ? box : undefined}
      onTap={selectAt}
      activeScene={buildSelectionScene(
        measurements.find(({ id }) => id === selectedSolid?.measurementId),
      )}
    />
  );
}
