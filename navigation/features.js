import { accountFeature } from '../features/account/feature';
import { assistantFeature } from '../features/assistant/feature';
import { codebookFeature } from '../features/codebook/feature';
import { estimateFeature } from '../features/estimate/feature';
import { mapFeature } from '../features/map/feature';
import { model3dFeature } from '../features/model3d/feature';
import { projectsFeature } from '../features/projects/feature';
import { quotesFeature } from '../features/quotes/feature';
import { recoveryFeature } from '../features/recovery/feature';
import { reportsFeature } from '../features/reports/feature';
import { revisionsFeature } from '../features/revisions/feature';
import { rollPlotsFeature } from '../features/rollPlots/feature';
import { scaleFeature } from '../features/scale/feature';
import { scheduleFeature } from '../features/schedule/feature';
import { settingsFeature } from '../features/settings/feature';
import { sheetSearchFeature } from '../features/sheetSearch/feature';
import { takeoffFeature } from '../features/takeoff/feature';
import { takeoffListFeature } from '../features/takeoffList/feature';

/**
 * A feature declares routes, and may declare a Host: a component mounted for the app's lifetime.
 * A route is { name, getComponent }, and may set:
 * - isFullScreen: the screen covers the tab bar.
 * - needsProject: the screen closes when the open project changes.
 */
const FEATURES = [
  projectsFeature,
  takeoffFeature,
  scaleFeature,
  sheetSearchFeature,
  takeoffListFeature,
  estimateFeature,
  scheduleFeature,
  reportsFeature,
  codebookFeature,
  recoveryFeature,
  quotesFeature,
  accountFeature,
  mapFeature,
  rollPlotsFeature,
  revisionsFeature,
  model3dFeature,
  assistantFeature,
  settingsFeature,
];

export const ROUTES = FEATURES.flatMap((feature) => feature.routes);
export const HOSTS = FEATURES.map((feature) => feature.Host).filter(Boolean);
