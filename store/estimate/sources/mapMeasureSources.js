import { listMapMeasures } from '../../map/selectors';
import { memoizeByReference } from '../../memoizeByReference';

function createSource({ id, name, kind, valueFt }) {
  const quantities = kind === 'polygon' ? { area: valueFt } : { length: valueFt };
  const evidence = {
    kind: 'mapMeasure',
    id,
    name,
    locationNames: ['the map'],
    route: { name: 'Map', params: { mapMeasureId: id } },
    quantities,
    getVariables: () => quantities,
  };
  return { id, name, evidence: [evidence] };
}

const listSources = memoizeByReference((mapMeasures) => mapMeasures.map(createSource));

export const mapMeasureSourceKind = {
  title: 'Map measurements',
  listSources: (project) => listSources(listMapMeasures(project)),
};
