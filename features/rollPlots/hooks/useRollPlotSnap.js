import { useState } from 'react';
import { useDrawingSnap } from '../../../components/useDrawingSnap';
import { transformPoint } from '../../../lib/geometry/affine';
import { findVisibleLayer } from '../../../lib/rollPlot/layout';
import { listNearestLayers } from '../../../lib/rollPlot/listNearestLayers';
import { createMeasurementIndex } from '../../../lib/takeoff/measurementIndex';
import { findSnapTarget } from '../../../lib/takeoff/resolveSnap';
import { memoizeByReference } from '../../../store/memoizeByReference';

/** The capacity of the snap index cache. */
const SNAP_LAYER_COUNT = 3;

const getMeasurementIndex = memoizeByReference(createMeasurementIndex);

/**
 * Returns { snapPoint, setViewBox } for the sheets nearest to the view, which are the only ones
 * whose snap indexes load. Points snap to the drawing and to the measurements of markups.
 */
export function useRollPlotSnap(markups, isEnabled) {
  const layers = markups.map(({ layer }) => layer);
  const [nearSheetIds, setNearSheetIds] = useState([]);
  const nearLayers = isEnabled ? layers.filter(({ sheet }) => nearSheetIds.includes(sheet.id)) : [];
  const sheetSnaps = [
    useDrawingSnap(nearLayers[0]?.sheet),
    useDrawingSnap(nearLayers[1]?.sheet),
    useDrawingSnap(nearLayers[2]?.sheet),
  ];

  function setViewBox(box) {
    const sheetIds = listNearestLayers(layers, box)
      .slice(0, SNAP_LAYER_COUNT)
      .map(({ sheet }) => sheet.id)
      .sort();
    setNearSheetIds((previousIds) =>
      previousIds.join() === sheetIds.join() ? previousIds : sheetIds,
    );
  }

  function snapPoint(point, tolerancePx) {
    const layer = isEnabled && findVisibleLayer(layers, point);
    if (!layer) return null;
    const [sheetPoint, sheetTolerancePx] = [
      transformPoint(layer.inverseMatrix, point),
      tolerancePx / layer.factor,
    ];
    const snap = findSnapTarget({
      point: sheetPoint,
      tolerancePx: sheetTolerancePx,
      drawingSnap: sheetSnaps[nearLayers.indexOf(layer)]?.(sheetPoint, sheetTolerancePx),
      measurements: getMeasurementIndex(markups[layers.indexOf(layer)].measurements)(
        sheetPoint,
        sheetTolerancePx,
      ),
    });
    return snap && { ...snap, point: transformPoint(layer.matrix, snap.point) };
  }

  return { snapPoint, setViewBox };
}
