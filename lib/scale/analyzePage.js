import { isScanPage } from '../sheets/isScanPage';
import { detectScales } from './detectScales';
import { findDimensions } from './findDimensions';
import { findViews } from './findViews';

/**
 * Returns what a page says about its scale: { isScan, printedScales, views, dimensions }.
 * page is { widthPx, heightPx, textItems, segments, imageAreaPx }.
 */
export function analyzePage(page) {
  return {
    isScan: isScanPage(page),
    printedScales: detectScales(page.textItems),
    views: findViews(page),
    dimensions: findDimensions(page.textItems, page.segments),
  };
}
