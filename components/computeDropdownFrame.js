import { SPACING } from '../constants/theme';

const MAX_HEIGHT = 400;

/**
 * Returns the { left, top, width, maxHeight } of a panel for anchor { x, y, width, height }, inside
 * bounds { left, top, right, bottom }. The panel is below the anchor where contentHeight fits,
 * else above it, else over it.
 */
export function computeDropdownFrame({ anchor, bounds, minWidth, contentHeight }) {
  const width = Math.min(Math.max(anchor.width, minWidth), bounds.right - bounds.left);
  const left = Math.max(bounds.left, Math.min(anchor.x, bounds.right - width));
  const maxHeight = Math.min(MAX_HEIGHT, bounds.bottom - bounds.top);
  const height = Math.min(contentHeight, maxHeight);
  const topBelowAnchor = anchor.y + anchor.height + SPACING.xs;
  const topAboveAnchor = anchor.y - SPACING.xs - height;
  const top = [topBelowAnchor, topAboveAnchor].find(
    (candidate) => candidate >= bounds.top && candidate + height <= bounds.bottom,
  );
  return { left, top: top ?? bounds.bottom - height, width, maxHeight };
}
