import { useMemo, useState } from 'react';
import { useCommands } from '../../../components/useCommands';
import { MEASUREMENT_TYPE_LABELS } from '../../../lib/takeoff/getMeasurementName';
import { addRollPlotMeasurement } from '../../../store/rollPlots/addRollPlotMeasurement';

/** Holds the measurement being drawn on a roll plot. type is null when no tool is active. */
export function useRollPlotDrawing(rollPlotId) {
  const { tryCommand } = useCommands();
  const [type, setType] = useState(null);
  const [points, setPoints] = useState([]);
  const [previewPoint, setPreviewPoint] = useState(null);
  const [groupId, setGroupId] = useState(null);
  const livePoints = useMemo(
    () => (previewPoint ? [...points, previewPoint] : points),
    [points, previewPoint],
  );

  function startShape(nextType) {
    setType(nextType);
    setPoints([]);
    setPreviewPoint(null);
  }

  /** Saves the shape, if any, and switches to nextType. A refused shape stays, to be corrected. */
  function finishShape(nextType) {
    const input = { rollPlotId, type, points, groupId };
    if (
      points.length === 0 ||
      tryCommand(addRollPlotMeasurement, input, `${MEASUREMENT_TYPE_LABELS[type]} saved.`).isApplied
    )
      startShape(nextType);
  }

  return {
    type,
    points,
    livePoints,
    groupId,
    setGroupId,
    setPreviewPoint,
    addPoint: (point) => setPoints((previousPoints) => [...previousPoints, point]),
    removeLastPoint: () => setPoints(points.slice(0, -1)),
    discardShape: () => startShape(null),
    finishShape,
  };
}
