import fc from 'fast-check';
import { createPortableHarness } from '../../tests/support/portableHarness';
import {
  listStoredKeys,
  normalizeIds,
  readStoredProject,
  SOURCE_TEXT,
} from '../../tests/support/storageHarness';
import { listFileKeys } from '../persistence/listFileKeys';
import { purgeProject } from '../trash/purge';

let harness;
let services;
let project;

beforeEach(async () => {
  harness = await createPortableHarness();
  ({ services, project } = harness);
});

test('each of 500 mutations of a zip imports whole or is refused without a change', async () => {
  const zipBytes = await harness.exportZipBytes();
  const keys = await listStoredKeys(services);
  const mutationArbitrary = fc.record({
    kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'remove', 'truncate'),
    fraction: fc.nat(9999).map((value) => value / 10_000),
    values: fc.array(fc.nat(255), { minLength: 1, maxLength: 4 }),
  });
  const outcomes = new Set();

  for (const { kind, fraction, values } of fc.sample(fc.noBias(mutationArbitrary), {
    seed: 20270110,
    numRuns: 500,
  })) {
    const bytes = [...zipBytes];
    const removedCount = {
      overwrite: values.length,
      insert: 0,
      remove: values.length,
      truncate: Infinity,
    }[kind];
    bytes.splice(
      Math.floor(fraction * bytes.length),
      removedCount,
      ...(['overwrite', 'insert'].includes(kind) ? values : []),
    );

    const result = await harness.importZipBytes(Uint8Array.from(bytes)).catch((error) => error);
    outcomes.add(result.code ? 'refused' : 'imported');
    if (result.info) {
      expect(normalizeIds(await readStoredProject(services, result.info.id))).toEqual(
        normalizeIds(project),
      );
      expect(await harness.readText(listFileKeys(result)[0])).toBe(SOURCE_TEXT);
      await purgeProject(services, result.info.id);
    } else {
      expect(result.code).toMatch(/^archive|^newerSchemaVersion$/);
    }
    expect(await listStoredKeys(services)).toEqual(keys);
  }
  expect(outcomes).toEqual(new Set(['imported', 'refused']));
});
