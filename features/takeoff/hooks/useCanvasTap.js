import { useIsWideLayout } from '../../../contexts/useTheme';
import { findRevealCenter, getRecordBox, listTappedCallouts } from '../../../lib/takeoff/framing';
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
    // On a phone the editor covers the lower half of the canvas.
    const center = record && !isWide && findRevealCenter(getRecordBox(record), point, viewport.box);
    if (center) canvasRef.current.centerOn(center);
  }

  return selection.measurement && selection.mode !== 'details' ? tapHandle : tapRecord;
}
