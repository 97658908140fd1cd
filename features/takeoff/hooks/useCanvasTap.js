import {
  findRevealCenter,
  findSideRevealCenter,
  getRecordBox,
  listTappedCallouts,
} from '../../../lib/takeoff/framing';
import { findNearest, listTappedMeasurements } from '../../../lib/takeoff/measurementIndex';
import { useViewerLayout } from './useViewerLayout';

/** Returns the canvas's onTap. Tapping the selection again selects what lies under it. */
export function useCanvasTap({ canvasRef, content, selection, isPanelOpen, onSelect }) {
  const { hasSidePanel, sidePanelWidth } = useViewerLayout();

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

  function findCenterClearOfEditor(record, point, { box, scale }) {
    if (!hasSidePanel) return findRevealCenter(getRecordBox(record), point, box);
    return isPanelOpen ? null : findSideRevealCenter(point, box, sidePanelWidth / scale);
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
    const center = record && findCenterClearOfEditor(record, point, viewport);
    if (center) canvasRef.current.centerOn(center);
  }

  return selection.measurement && selection.mode !== 'details' ? tapHandle : tapRecord;
}
