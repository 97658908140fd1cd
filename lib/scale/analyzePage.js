import { detectScales } from './detectScales';
import { findDimensions } from './findDimensions';
import { findViews } from './findViews';

const MIN_SCAN_COVERAGE = 0.5;

/**
 * Returns what a page says about its scale: { isScan, printedScales, views, dimensions }.
 * page is { widthPx, heightPx, textItems, segments, imageAreaPx }.
 */
export function analyzePage(page) {
  return {
    isScan: page.imageAreaPx >= MIN_SCAN_COVERAGE * page.widthPx * page.heightPx,
    printedScales: detectScales(page.textItems),
    views: findViews(page),
    dimensions: findDimensions(page.textItems, page.segments),
  };
}
