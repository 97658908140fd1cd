import { AssistantHost } from './components/AssistantHost';
import { AiChangesScreen } from './screens/AiChangesScreen';
import { AssistantScreen } from './screens/AssistantScreen';
import { AssistantSettingsScreen } from './screens/AssistantSettingsScreen';

export const assistantFeature = {
  Host: AssistantHost,
  routes: [
    { name: 'Assistant', getComponent: () => AssistantScreen, needsProject: true },
    { name: 'AiChanges', getComponent: () => AiChangesScreen },
    { name: 'AssistantSettings', getComponent: () => AssistantSettingsScreen },
  ],
};
