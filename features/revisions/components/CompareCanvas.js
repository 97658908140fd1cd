import { useMemo } from 'react';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { getBoxCorners } from '../../../lib/geometry/points';
import { ADDED_COLOR, MARKER_COLOR, REMOVED_COLOR } from './inkColors';

const OUTLINE_PADDING_PX = 8;

export function padBox(box, padding) {
  return box.map((value, index) => value + (index < 2 ? -padding : padding));
}

function buildRegionScene(regions, selectedIndex) {
  const boxes = regions.map(({ box }) => padBox(box, OUTLINE_PADDING_PX));
  return {
    shapes: boxes.map((box, index) => ({
      points: getBoxCorners(box),
      color: MARKER_COLOR,
      isClosed: true,
      isDashed: index !== selectedIndex,
      width: index === selectedIndex ? 2 : 1,
    })),
    markers: [],
    labels: boxes.map(([x, y], index) => ({
      point: [x, y],
      text: String(index + 1),
      color: MARKER_COLOR,
      offsetY: -12,
    })),
  };
}

/** Returns the index of the smallest region at point, or -1. Regions may overlap. */
function findRegionAt(regions, [x, y], tolerancePx) {
  const getArea = ({ box }) => (box[2] - box[0]) * (box[3] - box[1]);
  const hits = regions.filter(({ box }) => {
    const [minX, minY, maxX, maxY] = padBox(box, tolerancePx);
    return x >= minX && x <= maxX && y >= minY && y <= maxY;
  });
  return regions.indexOf(hits.sort((first, second) => getArea(first) - getArea(second))[0]);
}

/** Both revisions in the new sheet's pixels. fade is the value of FadeSlider. */
export function CompareCanvas({
  canvasRef,
  sheet,
  previousSheet,
  comparison,
  fade,
  selectedIndex,
  onSelectRegion,
}) {
  const matrix = comparison?.matrix;
  const regions = comparison?.regions;
  const layers = useMemo(
    () => [
      {
        sheet: previousSheet,
        matrix,
        tint: REMOVED_COLOR,
        opacity: Math.min(1, 2 * (1 - fade)),
      },
      { sheet, tint: ADDED_COLOR, opacity: Math.min(1, 2 * fade) },
    ],
    [sheet, previousSheet, matrix, fade],
  );
  const scene = useMemo(
    () => buildRegionScene(regions ?? [], selectedIndex),
    [regions, selectedIndex],
  );

  function selectRegionAt(point, tolerancePx) {
    const regionIndex = findRegionAt(regions ?? [], point, tolerancePx);
    if (regionIndex >= 0) onSelectRegion(regionIndex);
  }

  return (
    <SheetCanvas
      ref={canvasRef}
      label={`Both revisions of ${sheet.name}`}
      layers={layers}
      scene={scene}
      onTap={selectRegionAt}
    />
  );
}
