import { useEffect } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { startTitleBlockReader } from '../../../store/sheets/startTitleBlockReader';

export function TitleBlockHost() {
  const services = useServices();
  useEffect(() => startTitleBlockReader(services), [services]);
  return null;
}
