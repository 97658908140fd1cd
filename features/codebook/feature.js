import { AssemblyEditorScreen } from './screens/AssemblyEditorScreen';
import { CodebookImportScreen } from './screens/CodebookImportScreen';
import { CodebookScreen } from './screens/CodebookScreen';

export const codebookFeature = {
  routes: [
    { name: 'Codebook', getComponent: () => CodebookScreen },
    { name: 'CodebookImport', getComponent: () => CodebookImportScreen },
    { name: 'AssemblyEditor', getComponent: () => AssemblyEditorScreen },
  ],
};
