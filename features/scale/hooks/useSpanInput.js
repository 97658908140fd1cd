import { useMemo, useState } from 'react';
import { useSetting } from '../../../contexts/useSettings';
import { findImpreciseEndIndex, getInspectionBox } from '../../../lib/scale/spanEnds';
import { buildSpanScene } from '../calibrationScenes';

function replaceAt(items, index, item) {
  return Object.assign([...items], { [index]: item });
}

/** Holds a known distance as it is entered: zero to two ends, the typed text and its unit. */
export function useSpanInput(canvasRef, snapPoint) {
  const units = useSetting('units');
  const [ends, setEnds] = useState([]);
  /** The end that the canvas has zoomed to, which a tap then moves. */
  const [inspectedIndex, setInspectedIndex] = useState(null);
  const [distanceText, setDistanceText] = useState('');
  const [unit, setUnit] = useState(units === 'metric' ? 'm' : 'ft');
  const [drag, setDrag] = useState(null);
  const points = ends.map(({ point }) => point);
  const handles = useMemo(
    () => ends.map(({ point }, index) => ({ id: String(index), point })),
    [ends],
  );
  const placingIndex = ends.length < 2 ? ends.length : inspectedIndex;
  const isInspecting = inspectedIndex !== null;
  const impreciseIndex = findImpreciseEndIndex(ends);

  function placeEnd(index, point, tolerancePx) {
    // An end that is moved from farther out than its first tap has to be inspected again.
    const end = ends[index];
    const staysInspected = end?.isInspected && tolerancePx <= end.tolerancePx;
    const placedEnd = staysInspected
      ? { ...end, point }
      : { point, tolerancePx, isInspected: false };
    setDrag(null);
    setEnds(replaceAt(ends, index, placedEnd));
  }

  function inspectImpreciseEnd() {
    canvasRef.current.zoomToBox(getInspectionBox(ends, impreciseIndex));
    setEnds(replaceAt(ends, impreciseIndex, { ...ends[impreciseIndex], isInspected: true }));
    setInspectedIndex(impreciseIndex);
  }

  function clearPoints() {
    if (isInspecting) canvasRef.current.fitContent();
    setEnds([]);
    setInspectedIndex(null);
  }

  return {
    points,
    distanceText,
    unit,
    isInspecting,
    hasImpreciseEnd: impreciseIndex !== null,
    setDistanceText,
    setUnit,
    inspectImpreciseEnd,
    clearPoints,
    resetInput() {
      clearPoints();
      setDistanceText('');
    },
    canvasProps: {
      isPlacing: placingIndex !== null,
      snapPoint,
      // Until both points are down, a touch near the first must place the second.
      handles: ends.length === 2 ? handles : undefined,
      activeScene: buildSpanScene(
        drag ? replaceAt(points, drag.index, drag.point) : points,
        isInspecting,
      ),
      onPreview: (point) => setDrag(point && { index: placingIndex, point }),
      onPlace: (point, tolerancePx) => placeEnd(placingIndex, point, tolerancePx),
      onHandleMove: (id, point) => setDrag(point && { index: Number(id), point }),
      onHandleDrop: (id, point, tolerancePx) => placeEnd(Number(id), point, tolerancePx),
    },
  };
}
