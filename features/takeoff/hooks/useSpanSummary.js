import { useMemo } from 'react';
import { useProject } from '../../../contexts/useProject';
import { getSpanVariables } from '../../../lib/takeoff/measurementVariables';
import { sumEffectiveQuantities } from '../../../lib/takeoff/quantities';
import { listSpanParts } from '../../../store/measurements/selectors';

/** Returns the figures of measurement together with the other parts of its span, or null for none. */
export function useSpanSummary(measurement) {
  const project = useProject((openProject) => openProject);
  return useMemo(() => {
    if (!measurement) return null;
    const parts = listSpanParts(project, measurement);
    const quantity = sumEffectiveQuantities(parts);
    return {
      quantity,
      manualQty: measurement.manualQty === null ? null : quantity,
      computedQty: parts.reduce((sum, part) => sum + part.computedQty, 0),
      variables: getSpanVariables(parts, project.sheets),
      sheetNames: [...new Set(parts.map((part) => project.sheets[part.sheetId].name))],
    };
  }, [project, measurement]);
}
