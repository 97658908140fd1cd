import { useProject } from '../../../contexts/useProject';
import { findRollPlot, getRollPlotLayout } from '../../../store/rollPlots/selectors';

/** Returns { rollPlot, layout }. Both are null when the roll plot is deleted. */
export function useRollPlot(rollPlotId) {
  const rollPlot = useProject((project) => findRollPlot(project, rollPlotId));
  const layout = useProject((project) => rollPlot && getRollPlotLayout(project, rollPlot));
  return { rollPlot, layout };
}
