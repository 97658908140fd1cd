import JSZip from 'jszip';
import { saveEstimateSnapshot } from '../../store/estimate/snapshotCommands';
import { ALL_CATEGORIES } from '../../store/portable/exportContents';
import { exportToDirectory, exportToZip } from '../../store/portable/exportProject';
import { importDirectory, importZip } from '../../store/portable/importProject';
import { deleteRecord } from '../../store/records';
import { addWall, buildWallProject, openStoredProject } from './storageHarness';

const PICKED_ZIP_URI = 'memory://picked/project.zip';

function addDeletedSpanAndSnapshot(draft) {
  const spanId = '7b1c2f0e-55aa-4c1d-9e3b-0a1b2c3d4e5f';
  deleteRecord(draft, 'measurements', addWall(draft, { label: 'Mur ½ 🧱', spanId }));
  saveEstimateSnapshot(draft, { reason: 'named', name: 'First pass' });
}

/** Resolves to a stored project and the functions that export and import it in memory. */
export async function createPortableHarness() {
  const { services, getProject } = await openStoredProject(
    buildWallProject(addDeletedSpanAndSnapshot),
  );
  const project = getProject();
  const { exportedFiles } = services.portableFiles;
  return {
    services,
    project,
    exportedFiles,
    readText: async (key) => Buffer.from(await services.fileStore.get(key)).toString(),
    exportDirectory: (categories, task) =>
      exportToDirectory(services, project, { ...ALL_CATEGORIES, ...categories }, task),
    importExportedDirectory: async (task) =>
      importDirectory(services, await services.portableFiles.pickImportDirectory(), task),

    async exportZipBytes() {
      await exportToZip(services, project, ALL_CATEGORIES);
      return services.bytesByUri.get(services.sharing.sharedFiles.at(-1).content.sourceUri);
    },

    importZipBytes(bytes) {
      services.bytesByUri.set(PICKED_ZIP_URI, bytes);
      return importZip(services, { uri: PICKED_ZIP_URI, size: bytes.length });
    },

    /** Zips the exported directory as another tool would. */
    zipExportedFiles(prefix = '') {
      const zip = new JSZip();
      exportedFiles.forEach((bytes, path) => zip.file(prefix + path, bytes));
      return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
    },
  };
}
