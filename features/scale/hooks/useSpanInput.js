import { useMemo, useState } from 'react';
import { useSetting } from '../../../contexts/useSettings';
import { buildSpanScene } from '../calibrationScenes';

/** Holds a known distance as it is entered: zero to two points, the typed text and its unit. */
export function useSpanInput(snapPoint) {
  const units = useSetting('units');
  const [points, setPoints] = useState([]);
  const [distanceText, setDistanceText] = useState('');
  const [unit, setUnit] = useState(units === 'metric' ? 'm' : 'ft');
  const [drag, setDrag] = useState(null);

  const setPointAt = (index, point) => Object.assign([...points], { [index]: point });
  const handles = useMemo(
    () => points.map((point, index) => ({ id: String(index), point })),
    [points],
  );

  return {
    points,
    distanceText,
    unit,
    setDistanceText,
    setUnit,
    clearPoints: () => setPoints([]),
    resetInput() {
      setPoints([]);
      setDistanceText('');
    },
    canvasProps: {
      isPlacing: points.length < 2,
      snapPoint,
      // Until both points are down, a touch near the first must place the second.
      handles: points.length === 2 ? handles : undefined,
      activeScene: buildSpanScene(drag ? setPointAt(drag.index, drag.point) : points),
      onPreview: (point) => setDrag(point && { index: points.length, point }),
      onPlace: (point) => setPoints((current) => [...current, point].slice(0, 2)),
      onHandleMove: (id, point) => setDrag(point && { index: Number(id), point }),
      onHandleDrop(id, point) {
        setDrag(null);
        setPoints(setPointAt(Number(id), point));
      },
    },
  };
}
