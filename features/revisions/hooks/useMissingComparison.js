import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { comparePair } from '../../../store/revisions/addendumTasks';

/** Compares a pair that has no stored comparison. Returns { error, retryComparison }. */
export function useMissingComparison({ sheet, previousSheet, comparison }) {
  const services = useServices();
  const [error, setError] = useState(null);
  const shouldCompare = comparison === null && error === null;

  useEffect(() => {
    if (!shouldCompare) return undefined;
    const controller = new AbortController();
    comparePair(services, { sheet, previousSheet }, { signal: controller.signal }).catch(
      (compareError) => !controller.signal.aborted && setError(compareError),
    );
    return () => controller.abort();
  }, [services, sheet, previousSheet, shouldCompare]);

  return { error, retryComparison: () => setError(null) };
}
