import { AddendaScreen } from './screens/AddendaScreen';
import { AlignRevisionsScreen } from './screens/AlignRevisionsScreen';
import { CompareRevisionsScreen } from './screens/CompareRevisionsScreen';
import { ConfirmAddendumScreen } from './screens/ConfirmAddendumScreen';

const FULL_SCREEN = { needsProject: true, isFullScreen: true };

export const revisionsFeature = {
  routes: [
    { name: 'Addenda', getComponent: () => AddendaScreen, needsProject: true },
    { name: 'ConfirmAddendum', getComponent: () => ConfirmAddendumScreen, ...FULL_SCREEN },
    { name: 'CompareRevisions', getComponent: () => CompareRevisionsScreen, ...FULL_SCREEN },
    { name: 'AlignRevisions', getComponent: () => AlignRevisionsScreen, ...FULL_SCREEN },
  ],
};
