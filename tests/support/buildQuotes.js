import { addLineItems } from '../../store/estimate/commands';
import { ensureScope } from '../../store/scopes/commands';
import { buildProject } from './buildProject';

export const SEWER_SCOPE = { code: 'Sanitary sewer', name: 'Sanitary sewer' };

/** A project whose one scope has the lines main (1,100 LF), manhole (9 EA) and lateral (400 LF). */
export function buildSewerProject() {
  return buildProject((draft) => {
    const scopeCode = ensureScope(draft, SEWER_SCOPE);
    const lines = [
      {
        id: 'main',
        description: '8" PVC main',
        unit: 'LF',
        takeoffQty: 1100,
        materialRate: 39.25,
        laborRate: 28,
      },
      {
        id: 'manhole',
        description: '48" manhole',
        unit: 'EA',
        takeoffQty: 9,
        materialRate: 3300,
        laborRate: 900,
      },
      {
        id: 'lateral',
        description: '6" lateral',
        unit: 'LF',
        takeoffQty: 400,
        materialRate: 20,
        laborRate: 14,
      },
    ];
    addLineItems(draft, { lines: lines.map((line) => ({ ...line, scopeCode })) });
  }, 'Oak Street Sewer');
}

const SYNC_FIELDS = { updatedAt: 1, isDeleted: false };

export function buildVendor(fields) {
  return {
    id: 'vendor',
    ...SYNC_FIELDS,
    name: 'Valley Pipe',
    trade: 'Pipe and fittings',
    contactEmail: 'quotes@example.com',
    ...fields,
  };
}

export function buildRequest(fields) {
  return {
    id: 'request',
    ...SYNC_FIELDS,
    projectId: 'project',
    projectName: 'Oak Street Sewer',
    linkedProjectIds: [],
    vendorId: 'vendor',
    scopeCode: SEWER_SCOPE.code,
    scopeName: SEWER_SCOPE.name,
    sentAt: null,
    followUpAt: null,
    status: 'draft',
    emailSubject: null,
    emailBody: null,
    ...fields,
  };
}

export function buildReply(fields) {
  return {
    id: 'reply',
    ...SYNC_FIELDS,
    requestId: 'request',
    revision: 1,
    receivedAt: '2027-01-06',
    price: 0,
    unitRate: null,
    lineRates: [],
    sourceRef: '',
    note: '',
    ...fields,
  };
}

/** rates has a value for each of lines: a number, null for excluded, or undefined for no entry. */
export function buildLineRates(lines, rates) {
  return lines
    .map(({ id, description, unit }, index) => ({
      lineItemId: id,
      description,
      unit,
      rate: rates[index],
    }))
    .filter(({ rate }) => rate !== undefined);
}
