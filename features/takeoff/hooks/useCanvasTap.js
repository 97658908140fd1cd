import { useIsWideLayout } from '../../../contexts/useTheme';
import {
  computeRevealOffset,
  getRecordBox,
  listTappedCallouts,
} from '../../../lib/takeoff/framing';
import { findNearest, listTappedMeasurements } from '../../../lib/takeoff/measurementIndex';

/** Returns the canvas's onTap. Tapping the selection again selects what lies under it. */
export function useCanvasTap({ canvasRef, content, selection, onSelect }) {
  const isWide = useIsWideLayout();

  function tapHandle(point, tolerancePx) {
    const handle = findNearest(
      selection.handles,
      point,
      tolerancePx,
      (candidate) => candidate.point,
    );
    if (handle?.role === 'insert') selection.dropHandle(handle.id, handle.point);
    else selection.activateHandle(handle);
  }

  function tapRecord(point, tolerancePx) {
    const viewport = canvasRef.current.getViewport();
    const hits = [
      ...listTappedCallouts(content.callouts, point, viewport.scale),
      ...listTappedMeasurements(content.findNear(point, tolerancePx), point, tolerancePx),
    ];
    const record =
      hits[(hits.indexOf(selection.measurement ?? selection.callout) + 1) % hits.length];
    onSelect(record?.id ?? null);
    const offsetY =
      record && !isWide ? computeRevealOffset(getRecordBox(record), point, viewport.box) : 0;
    if (offsetY > 0)
      canvasRef.current.zoomToBox(
        viewport.box.map((value, index) => value + (index % 2) * offsetY),
      );
  }

  return selection.measurement && selection.mode !== 'details' ? tapHandle : tapRecord;
}
