import { PAGE_SIZE } from '../../lib/assistant/tools';
import { doBoxesIntersect } from '../../lib/geometry/points';
import { RATE_FIELDS } from '../../lib/pricing/priceLine';
import { formatScale } from '../../lib/scale/formatScale';
import { searchTextItems } from '../../lib/sheets/searchTextItems';
import { getEffectiveQuantity } from '../../lib/takeoff/quantities';
import { createProjectStore } from '../createProjectStore';
import { getEstimateTotals, listLineItems } from '../estimate/selectors';
import { getStore } from '../getStore';
import { findGroup } from '../groups/selectors';
import { listSheetCallouts, listSheetMeasurements } from '../measurements/selectors';
import { listVendors } from '../quotes/selectors';
import { listScopes } from '../scopes/selectors';
import { listCurrentSheets } from '../sheets/selectors';
import { getOpenProject } from './changeActions';
import { readQuoteData } from './edits/quoteDraft';
import { getCurrentSheet, pickFields } from './edits/targets';

const IMAGE_SIZE_PX = 1024;
const MAX_IMAGE_SCALE = 8;
const LINE_FIELDS = [
  'id',
  'itemNumber',
  'description',
  'scopeCode',
  'unit',
  'takeoffQty',
  'ownerQty',
  'quantityBasis',
  'quantityMode',
  ...RATE_FIELDS,
  'wastePct',
  'productionPerHour',
  'total',
  'needsReview',
];

function getPage(items, offset, toItem = (item) => item) {
  const endIndex = offset + PAGE_SIZE;
  return {
    items: items.slice(offset, endIndex).map(toItem),
    nextOffset: endIndex < items.length ? endIndex : null,
  };
}

function selectSheets(project, sheetId) {
  return sheetId ? [getCurrentSheet(project, sheetId)] : listCurrentSheets(project);
}

function listProjects(services, { offset }) {
  const { summaries, project } = getStore(services, createProjectStore).getState();
  const toItem = ({ id, name, updatedAt }) => ({
    id,
    name,
    updatedAt,
    isOpen: id === project?.info.id,
  });
  return {
    data: getPage(
      summaries.filter(({ deletedAt }) => !deletedAt),
      offset,
      toItem,
    ),
  };
}

function listSheets(services, { offset }) {
  const toItem = (sheet) => ({
    ...pickFields(sheet, [
      'id',
      'name',
      'title',
      'kind',
      'widthPx',
      'heightPx',
      'scaleFtPerPx',
      'scaleRegions',
    ]),
    scale: formatScale(sheet, 'imperial'),
  });
  return { data: getPage(listCurrentSheets(getOpenProject(services)), offset, toItem) };
}

async function viewRegion(services, { sheetId, box }, { signal }) {
  const sheet = getCurrentSheet(getOpenProject(services), sheetId);
  const [minX, minY, maxX, maxY] = box ?? [0, 0, sheet.widthPx, sheet.heightPx];
  const scale = Math.min(MAX_IMAGE_SCALE, IMAGE_SIZE_PX / Math.max(maxX - minX, maxY - minY));
  const toSize = (lengthPx) => Math.max(1, Math.round(lengthPx * scale));
  const tile = {
    scale,
    x: Math.round(minX * scale),
    y: Math.round(minY * scale),
    width: toSize(maxX - minX),
    height: toSize(maxY - minY),
  };
  const { pngBase64 } = await services.sheetDocuments.request(
    'renderTile',
    sheet,
    { tile },
    { signal },
  );
  return {
    data: { originPoint: [tile.x / scale, tile.y / scale], imagePixelsPerSheetPixel: scale },
    pngBase64,
  };
}

/** An empty query matches every line. */
async function findLines(services, sheet, query, signal) {
  const textItems = await services.sheetDocuments.getTextItems(sheet, { signal });
  return searchTextItems(textItems, query).map(({ text, box }) => ({
    text,
    box: box.map(Math.round),
  }));
}

async function readText(services, { sheetId, box, offset }, { signal }) {
  const lines = await findLines(
    services,
    getCurrentSheet(getOpenProject(services), sheetId),
    '',
    signal,
  );
  return {
    data: getPage(
      lines.filter((line) => !box || doBoxesIntersect(line.box, box)),
      offset,
    ),
  };
}

async function searchText(services, { query, sheetId, offset }, { signal }) {
  const matches = [];
  for (const sheet of selectSheets(getOpenProject(services), sheetId)) {
    for (const line of await findLines(services, sheet, query, signal))
      matches.push({ sheetId: sheet.id, sheetName: sheet.name, ...line });
    if (matches.length > offset + PAGE_SIZE) break;
  }
  return { data: getPage(matches, offset) };
}

function toTakeoffItem(project, record) {
  if (!record.type)
    return {
      type: 'note',
      ...pickFields(record, ['id', 'sheetId', 'text', 'point', 'leaderPoint']),
    };
  return {
    ...pickFields(record, [
      'id',
      'sheetId',
      'type',
      'label',
      'scopeCode',
      'unit',
      'source',
      'points',
    ]),
    quantity: getEffectiveQuantity(record),
    groupName: findGroup(project, record.groupId)?.name ?? null,
    diameterFt: record.pipe?.diameterFt,
    isReviewed: record.reviewedAt !== null,
  };
}

function listTakeoffs(services, { sheetId, offset }) {
  const project = getOpenProject(services);
  const records = selectSheets(project, sheetId).flatMap(({ id }) => [
    ...listSheetMeasurements(project, id),
    ...listSheetCallouts(project, id),
  ]);
  return { data: getPage(records, offset, (record) => toTakeoffItem(project, record)) };
}

function readEstimate(services, { offset }) {
  const project = getOpenProject(services);
  return {
    data: {
      totals: getEstimateTotals(project),
      scopes: listScopes(project).map(({ code, name }) => ({ code, name })),
      ...getPage(listLineItems(project), offset, (line) => pickFields(line, LINE_FIELDS)),
    },
  };
}

function listQuoteVendors(services, { offset }) {
  return {
    data: getPage(listVendors(readQuoteData(services)), offset, ({ id, name, trade }) => ({
      id,
      name,
      trade,
    })),
  };
}

/** Each is (services, input, { signal }) and returns a tool result. list_plan_files runs in the companion. */
export const READ_TOOLS = {
  list_projects: listProjects,
  list_sheets: listSheets,
  view_region: viewRegion,
  read_text: readText,
  search_text: searchText,
  list_takeoffs: listTakeoffs,
  read_estimate: readEstimate,
  list_vendors: listQuoteVendors,
};
