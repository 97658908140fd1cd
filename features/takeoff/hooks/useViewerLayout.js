import { useIsShortLayout, useIsWideLayout } from '../../../contexts/useTheme';

/**
 * Returns the viewer's arrangement. A phone in portrait has bottom sheets. In landscape it has a
 * side panel and a tool rail, which leave the canvas the full height. A tablet has a side panel
 * and every tool in its bar.
 */
export function useViewerLayout() {
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  return {
    isTablet: isWide && !isShort,
    hasToolRail: isShort,
    hasSidePanel: isWide || isShort,
    sidePanelWidth: isWide ? 360 : 320,
  };
}
