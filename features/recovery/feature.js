import { RecoveryHost } from './components/RecoveryHost';
import { CheckpointsScreen } from './screens/CheckpointsScreen';
import { ExportProjectScreen } from './screens/ExportProjectScreen';
import { ImportProjectScreen } from './screens/ImportProjectScreen';
import { ProjectTrashScreen } from './screens/ProjectTrashScreen';
import { ReattachFilesScreen } from './screens/ReattachFilesScreen';
import { RecoverProjectScreen } from './screens/RecoverProjectScreen';
import { StorageScreen } from './screens/StorageScreen';
import { TrashScreen } from './screens/TrashScreen';

export const recoveryFeature = {
  Host: RecoveryHost,
  routes: [
    { name: 'Trash', getComponent: () => TrashScreen },
    { name: 'ProjectTrash', getComponent: () => ProjectTrashScreen, needsProject: true },
    { name: 'Checkpoints', getComponent: () => CheckpointsScreen, needsProject: true },
    { name: 'ExportProject', getComponent: () => ExportProjectScreen, needsProject: true },
    { name: 'ImportProject', getComponent: () => ImportProjectScreen },
    { name: 'RecoverProject', getComponent: () => RecoverProjectScreen },
    { name: 'ReattachFiles', getComponent: () => ReattachFilesScreen, needsProject: true },
    { name: 'Storage', getComponent: () => StorageScreen },
  ],
};
