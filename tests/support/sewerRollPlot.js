import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { applyCommand } from '../../store/applyCommand';
import { listCurrentMeasurements } from '../../store/measurements/selectors';
import { addRollPlotMeasurement } from '../../store/rollPlots/addRollPlotMeasurement';
import { listRollPlots } from '../../store/rollPlots/selectors';
import { buildSampleProject } from './buildProject';
import { insertSewerRollPlot } from './buildRollPlot';

export const SEWER_PROJECT = buildSampleProject(insertSewerRollPlot);
export const rollPlotId = listRollPlots(SEWER_PROJECT)[0].id;

/** stations is [[stationFt, offsetFt]]. The join is at station 500. */
export function toPoints(stations) {
  return stations.map((station) => toUtilityPlanPoint(...station));
}

/** Returns the stations of a line along the pipe, which is 8 ft off the centerline. */
export function listPipeStations(...stationsFt) {
  return stationsFt.map((stationFt) => [stationFt, 8]);
}

/** 200 ft on C-301 and 120 ft on C-302. */
export const ACROSS_JOIN = listPipeStations(300, 620);

export function measureOnRollPlot(type, stations, project = SEWER_PROJECT) {
  return applyCommand(project, addRollPlotMeasurement, {
    rollPlotId,
    type,
    points: toPoints(stations),
  });
}

export function sumQuantities(project) {
  return listCurrentMeasurements(project).reduce((sum, { computedQty }) => sum + computedQty, 0);
}
