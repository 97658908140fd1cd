import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useAppStore } from '../contexts/useAppStore';
import { isCancellationError } from '../lib/cancellation';
import { findDrawingSnap } from '../lib/snap/findDrawingSnap';
import { createSnapIndexCache } from '../store/scale/createSnapIndexCache';
import { useToast } from './useToast';

/**
 * Returns a stable snapPoint(point, tolerancePx) for the vector drawing of sheet, which may be
 * null. snapPoint returns null until the index has loaded, and always on a scan.
 */
export function useDrawingSnap(sheet) {
  const { loadSnapIndex } = useAppStore(createSnapIndexCache);
  const { showToast } = useToast();
  const snapIndexRef = useRef([]);
  const { fileUri, kind, pageIndex } = sheet ?? {};

  const reportFailure = useEffectEvent((error) => {
    // The canvas already reports a missing source file.
    if (isCancellationError(error) || error.code === 'fileNotFound') return;
    showToast('Points can’t snap to this drawing. Use the magnifier to place them.');
  });

  useEffect(() => {
    if (!fileUri) return undefined;
    const controller = new AbortController();
    loadSnapIndex({ fileUri, kind, pageIndex }, { signal: controller.signal }).then(
      (snapIndex) => {
        if (!controller.signal.aborted) snapIndexRef.current = snapIndex;
      },
      (error) => reportFailure(error),
    );
    return () => {
      controller.abort();
      snapIndexRef.current = [];
    };
  }, [loadSnapIndex, fileUri, kind, pageIndex]);

  return useCallback(
    (point, tolerancePx) => findDrawingSnap(snapIndexRef.current, point, tolerancePx),
    [],
  );
}
