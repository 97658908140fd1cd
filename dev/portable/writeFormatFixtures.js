// Writes the fixtures of the current format version. Run it once for each new version:
// npx esbuild dev/portable/writeFormatFixtures.js --bundle --platform=node | node

import fs from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { SCHEMA_VERSION } from '../../store/migrations/schemaVersion';
import { ALL_CATEGORIES } from '../../store/portable/exportContents';
import { exportToZip } from '../../store/portable/exportProject';
import { SAMPLE_FILE_KEY } from '../../tests/support/buildProject';
import { openStoredProject } from '../../tests/support/storageHarness';
import { SHEET_SIZE } from '../sample/createPen';
import { SAMPLE_SHEETS } from '../sample/createSamplePlanSet';

async function createBlankPlans() {
  const pdfDocument = await PDFDocument.create();
  SAMPLE_SHEETS.forEach(() => pdfDocument.addPage(SHEET_SIZE));
  return pdfDocument.save();
}

async function writeFixtures() {
  const { services, checkpointStore, getProject } = await openStoredProject();
  await services.fileStore.put(SAMPLE_FILE_KEY, { bytes: await createBlankPlans() });
  await checkpointStore.actions.createCheckpoint('Automatic');
  await exportToZip(services, getProject(), ALL_CATEGORIES);

  const [checkpoint] = checkpointStore.getState().checkpoints;
  const contentsByName = {
    'storedProject.json': JSON.stringify(
      Object.fromEntries(services.keyValueStore.values),
      null,
      2,
    ),
    'checkpoint.json': JSON.stringify(checkpoint, null, 2),
    'checkpoint.zip': await services.fileStore.get(checkpoint.archiveUri),
    'portableFolder.zip': services.bytesByUri.get(
      services.sharing.sharedFiles[0].content.sourceUri,
    ),
  };
  const outputDirectory = `tests/fixtures/version${SCHEMA_VERSION}`;
  fs.mkdirSync(outputDirectory, { recursive: true });
  // A released version's fixtures never change, so the "wx" flag refuses to replace one.
  for (const [name, content] of Object.entries(contentsByName))
    fs.writeFileSync(`${outputDirectory}/${name}`, content, { flag: 'wx' });
}

writeFixtures();
