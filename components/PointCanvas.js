import { useMemo, useState } from 'react';
import { SheetCanvas } from './sheetCanvas/SheetCanvas';
import { useDrawingSnap } from './useDrawingSnap';

/**
 * One whole sheet on which up to maxPointCount points are placed and dragged, with snapping.
 * buildScene(points) draws them.
 */
export function PointCanvas({ sheet, points, maxPointCount = Infinity, buildScene, onChange }) {
  const layers = useMemo(() => [{ sheet }], [sheet]);
  const snapPoint = useDrawingSnap(sheet);
  const [movingPoint, setMovingPoint] = useState(null);
  const setPointAt = (index, point) => [
    ...points.slice(0, index),
    point,
    ...points.slice(index + 1),
  ];
  const previewAt = (index, point) => setMovingPoint(point && { index, point });

  function placeAt(index, point) {
    setMovingPoint(null);
    onChange(setPointAt(index, point));
  }

  return (
    <SheetCanvas
      label={`Sheet ${sheet.name}`}
      layers={layers}
      activeScene={buildScene(
        movingPoint ? setPointAt(movingPoint.index, movingPoint.point) : points,
      )}
      isPlacing={points.length < maxPointCount}
      snapPoint={snapPoint}
      handles={points.map((point, index) => ({ id: index, point }))}
      onPreview={(point) => previewAt(points.length, point)}
      onPlace={(point) => placeAt(points.length, point)}
      onHandleMove={previewAt}
      onHandleDrop={placeAt}
    />
  );
}
