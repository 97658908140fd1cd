import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { buildTakeoffScene } from '../../../components/takeoff/buildTakeoffScene';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { isCancellationError } from '../../../lib/cancellation';
import { getOverlayCorners } from '../../../lib/placement/placementGeometry';
import { projectScene } from '../../../lib/placement/projectScene';
import { getCropTile } from '../../../lib/sheets/tilePyramid';
import { mergeScenes } from '../../../lib/takeoff/markupScene';
import { memoizeByReference } from '../../../store/memoizeByReference';
import { listActiveRecords } from '../../../store/records';

/** Each overlay is one texture, so many sheets get smaller images to bound GPU memory. */
const LARGE_IMAGE_SIZE = 3072;
const SMALL_IMAGE_SIZE = 1536;
const MAX_LARGE_IMAGE_COUNT = 3;

/** Keyed on the transform, so that a change of opacity recomputes nothing. */
const getGeometry = memoizeByReference(
  (transform, controls, sheet, measurementsById, groups, units) => {
    const corners = getOverlayCorners({ transform, controls }, sheet);
    const sheetScene = buildTakeoffScene({
      measurements: listActiveRecords(measurementsById),
      groups,
      units,
    });
    return { corners, scene: projectScene(sheetScene, sheet, corners) };
  },
);

function useOverlayUris(sheets) {
  const { sheetDocuments } = useServices();
  const { showError } = useToast();
  const [urisBySheetId, setUrisBySheetId] = useState({});
  const sheetIds = sheets.map(({ id }) => id).join();

  const loadImages = useEffectEvent((signal) => {
    const size = sheets.length > MAX_LARGE_IMAGE_COUNT ? SMALL_IMAGE_SIZE : LARGE_IMAGE_SIZE;
    for (const sheet of sheets) {
      sheetDocuments
        .getTileUri(sheet, getCropTile([0, 0, sheet.widthPx, sheet.heightPx], size), { signal })
        .then(
          (uri) => setUrisBySheetId((uris) => ({ ...uris, [sheet.id]: uri })),
          (error) => !isCancellationError(error) && showError(error),
        );
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    loadImages(controller.signal);
    return () => controller.abort();
  }, [sheetIds]);

  return urisBySheetId;
}

/** Returns the map's overlays and takeoff scene for placedSheets, a memoized [{ sheet, placement }]. */
export function useSheetOverlays(placedSheets) {
  const measurements = useProject((project) => project.measurements);
  const groups = useProject((project) => project.groups);
  const units = useSetting('units');
  const urisBySheetId = useOverlayUris(placedSheets.map(({ sheet }) => sheet));

  return useMemo(() => {
    const layers = placedSheets.map(({ sheet, placement: { transform, controls, opacity } }) => ({
      id: sheet.id,
      uri: urisBySheetId[sheet.id],
      opacity,
      ...getGeometry(transform, controls, sheet, measurements[sheet.id], groups, units),
    }));
    return {
      overlays: layers.filter(({ uri }) => uri),
      takeoffScene: mergeScenes(layers.map(({ scene }) => scene)),
    };
  }, [placedSheets, urisBySheetId, measurements, groups, units]);
}
