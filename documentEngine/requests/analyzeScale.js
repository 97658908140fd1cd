import { analyzePage } from '../../lib/scale/analyzePage';
import { withPage } from '../pdfium/documents';
import { measureImageArea } from '../pdfium/measureImageArea';
import { readSegments } from '../pdfium/readSegments';
import { readTextItems } from '../pdfium/readTextItems';

/** Resolves to the page's scale analysis (see analyzePage). */
export function handleRequest({ source, pageIndex }) {
  return withPage(source, pageIndex, (pdfium, page) =>
    analyzePage({
      widthPx: page.widthPx,
      heightPx: page.heightPx,
      textItems: readTextItems(pdfium, page),
      segments: readSegments(pdfium, page),
      imageAreaPx: measureImageArea(pdfium, page),
    }),
  );
}
