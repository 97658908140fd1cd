import { buildCostReportInSteps } from '../../lib/reports/buildCostReport';
import { buildCustomerBidInSteps } from '../../lib/reports/buildCustomerBid';
import { buildQuantityReportInSteps } from '../../lib/reports/buildQuantityReport';
import { getTakeoffStatus, listLineEvidence } from '../estimate/evidence';
import {
  getBidForm,
  getEstimate,
  getEstimateTotals,
  listLineSections,
} from '../estimate/selectors';
import { listActiveRecords } from '../records';

const REPORT_BUILDERS = {
  bid: buildCustomerBidInSteps,
  cost: buildCostReportInSteps,
  quantity: buildQuantityReportInSteps,
};

export function listAddendumNames(project) {
  return listActiveRecords(project.addenda).map(({ name }) => name);
}

/** Builds the report of kind ('bid', 'cost' or 'quantity') for a project that has an estimate. */
export function* buildProjectReportInSteps(
  project,
  kind,
  { company, currency, units },
  date = new Date(),
) {
  return yield* REPORT_BUILDERS[kind]({
    projectName: project.info.name,
    company,
    currency,
    units,
    date,
    estimate: getEstimate(project),
    sections: listLineSections(project),
    totals: getEstimateTotals(project),
    bidForm: getBidForm(project),
    addendumNames: listAddendumNames(project),
    listEvidence: (line) => listLineEvidence(project, line).filter(({ isCounted }) => isCounted),
    staleLines: new Set(getTakeoffStatus(project).quantityChanges.map(({ line }) => line)),
  });
}
