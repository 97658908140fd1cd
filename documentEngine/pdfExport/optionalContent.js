import { PDFArray, PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { BYTES_PER_MB } from '../../constants/limits';
import { withDocument } from '../pdfium/documents';
import { saveDocument } from './extractPages';

// CAD layers are optional content groups. Which of them are hidden is recorded in the catalog,
// which a page import leaves behind, so an export would otherwise show them all.

/** Reading the catalog takes a copy of the whole file in memory. */
const MAX_SOURCE_BYTES = 100 * BYTES_PER_MB;

function getGroupName(group) {
  return group.lookup(PDFName.of('Name'))?.decodeText();
}

function lookUpGroups(dictionary, key) {
  const groups = dictionary?.lookupMaybe(PDFName.of(key), PDFArray);
  return (groups?.asArray() ?? [])
    .map((ref) => groups.context.lookup(ref))
    .filter((group) => group instanceof PDFDict);
}

/** Returns [{ ref, name }] for each optional content group in pdfDocument. */
export function listContentGroups(pdfDocument) {
  return pdfDocument.context
    .enumerateIndirectObjects()
    .filter(
      ([, object]) =>
        object instanceof PDFDict && object.get(PDFName.of('Type')) === PDFName.of('OCG'),
    )
    .map(([ref, group]) => ({ ref, name: getGroupName(group) }));
}

/** Resolves to the names of the groups that source hides, except those a visible group shares. */
export async function readHiddenGroupNames(source) {
  const bytes = await withDocument(source, (pdfium, { blob, handle }) => {
    if (blob.size > MAX_SOURCE_BYTES) return null;
    pdfium.EPDF_RemoveEncryption(handle);
    return saveDocument(pdfium, handle);
  });
  if (!bytes) return [];
  const properties = (await PDFDocument.load(bytes)).catalog.lookupMaybe(
    PDFName.of('OCProperties'),
    PDFDict,
  );
  const configuration = properties?.lookupMaybe(PDFName.of('D'), PDFDict);
  const isOffByDefault = configuration?.lookup(PDFName.of('BaseState')) === PDFName.of('OFF');
  const exceptions = lookUpGroups(configuration, isOffByDefault ? 'ON' : 'OFF');
  const groups = lookUpGroups(properties, 'OCGs');
  const visibleNames = groups
    .filter((group) => exceptions.includes(group) === isOffByDefault)
    .map(getGroupName);
  return groups.map(getGroupName).filter((name) => !visibleNames.includes(name));
}

/** Records groups, [{ ref, isHidden }], in the catalog of output. */
export function writeContentGroups(output, groups) {
  if (groups.length === 0) return;
  const listRefs = (list) => list.map(({ ref }) => ref);
  output.catalog.set(
    PDFName.of('OCProperties'),
    output.context.obj({
      OCGs: listRefs(groups),
      D: { OFF: listRefs(groups.filter(({ isHidden }) => isHidden)) },
    }),
  );
}
