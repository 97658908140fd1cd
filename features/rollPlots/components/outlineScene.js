import { lightTheme } from '../../../constants/theme';

/** Drawings stay white in the dark theme, so what is drawn on them has one color. */
export const GUIDE_COLOR = lightTheme.colors.accentFill;

/** Returns the scene of a path being drawn or edited, with a handle on each vertex. */
export function buildOutlineScene(points, { color = GUIDE_COLOR, ...style } = {}) {
  return {
    shapes: [{ points, color, ...style }],
    markers: points.map((point) => ({ point, color, kind: 'handle' })),
    labels: [],
  };
}
