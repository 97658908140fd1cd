import { Screen } from '../../../components/Screen';

export function EstimateScreen() {
  return <Screen title="Estimate" isTabRoot />;
}
