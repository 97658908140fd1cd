import { useMemo, useState } from 'react';
import { buildSpanScene } from '../calibrationScenes';

/** Returns the zero to two points of a known distance, with the canvas props that edit them. */
export function useSpanPoints(snapPoint) {
  const [points, setPoints] = useState([]);
  const [drag, setDrag] = useState(null);

  const setPointAt = (index, point) => Object.assign([...points], { [index]: point });
  const handles = useMemo(
    () => points.map((point, index) => ({ id: String(index), point })),
    [points],
  );

  return {
    points,
    clearPoints: () => setPoints([]),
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
