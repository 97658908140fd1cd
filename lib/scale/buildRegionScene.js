import { getBoxCorners } from '../geometry/points';
import { formatShortScale } from './formatScale';

const REGION_COLOR = '#475569';

/** Returns the { shapes, labels } that outline a sheet's scale regions on the sheet canvas. */
export function buildRegionScene({ scaleRegions, kind }, units) {
  return {
    shapes: scaleRegions.map(({ box }) => ({
      points: getBoxCorners(box),
      color: REGION_COLOR,
      isClosed: true,
      isDashed: true,
      width: 1.5,
    })),
    labels: scaleRegions.map(({ box, scaleFtPerPx }) => ({
      point: [(box[0] + box[2]) / 2, box[1]],
      text: formatShortScale({ scaleFtPerPx, kind }, units),
      color: REGION_COLOR,
    })),
  };
}
