import { readFloats, withHeapBuffer } from './runtime';

const OBJECT_TYPES = { image: 3, form: 5 };

function measureObject(pdfium, object, pointer) {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type !== OBJECT_TYPES.image && type !== OBJECT_TYPES.form) return 0;
  pdfium.FPDFPageObj_GetMatrix(object, pointer);
  const [a, b, c, d] = readFloats(pdfium, pointer, 4);
  // An image fills the unit square, so the determinant of its matrix is its area.
  const areaScale = Math.abs(a * d - b * c);
  if (type === OBJECT_TYPES.image) return areaScale;
  let area = 0;
  const childCount = pdfium.FPDFFormObj_CountObjects(object);
  for (let index = 0; index < childCount; index += 1)
    area += measureObject(pdfium, pdfium.FPDFFormObj_GetObject(object, index), pointer);
  return area * areaScale;
}

/** Returns the summed area of the page's raster images, in square sheet pixels. */
export function measureImageArea(pdfium, page) {
  return withHeapBuffer(pdfium, 24, (pointer) => {
    let area = 0;
    const objectCount = pdfium.FPDFPage_CountObjects(page.handle);
    for (let index = 0; index < objectCount; index += 1)
      area += measureObject(pdfium, pdfium.FPDFPage_GetObject(page.handle, index), pointer);
    return area;
  });
}
