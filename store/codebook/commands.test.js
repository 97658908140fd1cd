import { buildProject } from '../../tests/support/buildProject';
import { addLineItems } from '../estimate/commands';
import { listLineItems } from '../estimate/selectors';
import { applyResource } from './commands';
import { listLibraryResources } from './selectors';

const resource = {
  id: 'sod',
  kind: 'rate',
  code: 'S-1',
  description: 'Sod',
  unit: 'SF',
  costType: 'material',
  rate: 0.5,
};

const project = buildProject((draft) => {
  const lines = ['North lawn', 'South lawn'].map((description) => ({
    description,
    unit: 'SY',
    takeoffQty: 100,
  }));
  addLineItems(draft, { lines }).forEach((lineItemId) =>
    applyResource(draft, { lineItemId, resource }),
  );
});

test('a line keeps the converted rate and the original one', () => {
  expect(listLineItems(project)[0]).toMatchObject({
    total: 450,
    rateSources: { materialRate: { kind: 'codebook', originalRate: 0.5, originalUnit: 'SF' } },
  });
});

test('the resource library holds one copy of a rate that two lines use', () => {
  expect(listLibraryResources(project)).toEqual([resource]);
});
