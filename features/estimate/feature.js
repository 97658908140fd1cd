import { AddTakeoffLinesScreen } from './screens/AddTakeoffLinesScreen';
import { ChooseLineScreen } from './screens/ChooseLineScreen';
import { CompareEstimatesScreen } from './screens/CompareEstimatesScreen';
import { EstimateHistoryScreen } from './screens/EstimateHistoryScreen';
import { EstimateScreen } from './screens/EstimateScreen';
import { ExternalDocumentsScreen } from './screens/ExternalDocumentsScreen';
import { LineEditorScreen } from './screens/LineEditorScreen';
import { LineEvidenceScreen } from './screens/LineEvidenceScreen';
import { LineTakeoffsScreen } from './screens/LineTakeoffsScreen';
import { NewLineScreen } from './screens/NewLineScreen';
import { ProductionReviewScreen } from './screens/ProductionReviewScreen';
import { RefreshQuantitiesScreen } from './screens/RefreshQuantitiesScreen';

export const estimateFeature = {
  routes: [
    { name: 'Estimate', getComponent: () => EstimateScreen },
    { name: 'NewLine', getComponent: () => NewLineScreen, needsProject: true },
    { name: 'LineEditor', getComponent: () => LineEditorScreen, needsProject: true },
    { name: 'LineEvidence', getComponent: () => LineEvidenceScreen, needsProject: true },
    { name: 'LineTakeoffs', getComponent: () => LineTakeoffsScreen, needsProject: true },
    { name: 'AddTakeoffLines', getComponent: () => AddTakeoffLinesScreen, needsProject: true },
    { name: 'ChooseLine', getComponent: () => ChooseLineScreen, needsProject: true },
    { name: 'RefreshQuantities', getComponent: () => RefreshQuantitiesScreen, needsProject: true },
    { name: 'ProductionReview', getComponent: () => ProductionReviewScreen, needsProject: true },
    { name: 'EstimateHistory', getComponent: () => EstimateHistoryScreen, needsProject: true },
    { name: 'CompareEstimates', getComponent: () => CompareEstimatesScreen, needsProject: true },
    { name: 'ExternalDocuments', getComponent: () => ExternalDocumentsScreen, needsProject: true },
  ],
};
