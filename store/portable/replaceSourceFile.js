import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { releaseFiles } from '../trash/cleanup';
import { reattachSourceFile } from './commands';

/** Moves the open project's sheets to storedFile ({ fileUri, kind, pages }), and frees the old file. */
export function replaceSourceFile(services, previousFileUri, storedFile) {
  const { actions } = getStore(services, createProjectStore);
  return releaseFiles(services, [previousFileUri], async () => {
    actions.runCommand(
      reattachSourceFile,
      { previousFileUri, ...storedFile },
      { isUndoable: false },
    );
    actions.clearHistory();
    await actions.flush();
  });
}
