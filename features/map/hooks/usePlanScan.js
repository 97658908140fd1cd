import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { isCancellationError } from '../../../lib/cancellation';
import { scanPlan } from '../../../lib/location/scanPlan';

const STARTING = {
  status: 'scanning',
  pages: [],
  candidates: [],
  message: 'Opening the file',
  fraction: 0,
};

/** Scans a file on mount. status is 'scanning', 'done', 'cancelled' or 'failed'. */
export function usePlanScan({ fileUri, kind }) {
  const services = useServices();
  const [scan, setScan] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const controllerRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const updateScan = (fields) =>
      !controller.signal.aborted && setScan((previous) => ({ ...previous, ...fields }));
    scanPlan(
      services,
      { fileUri, kind },
      { signal: controller.signal, onProgress: updateScan },
    ).then(
      (result) => updateScan({ ...result, status: 'done' }),
      (error) => !isCancellationError(error) && updateScan({ error, status: 'failed' }),
    );
    return () => controller.abort();
  }, [services, fileUri, kind, attempt]);

  return {
    ...scan,
    cancelScan() {
      controllerRef.current.abort();
      setScan({ ...scan, status: 'cancelled' });
    },
    restartScan() {
      setScan(STARTING);
      setAttempt(attempt + 1);
    },
  };
}
