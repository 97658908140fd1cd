import { Screen } from '../../../components/Screen';
import { TakeoffList } from '../../../components/takeoffList/TakeoffList';
import { useProject } from '../../../contexts/useProject';

export function TakeoffListScreen({ route }) {
  const projectName = useProject((project) => project.info.name);
  return (
    <Screen title="Takeoffs" subtitle={projectName}>
      <TakeoffList measurementIds={route.params?.measurementIds} />
    </Screen>
  );
}
