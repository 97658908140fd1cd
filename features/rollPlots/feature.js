import { CropSheetScreen } from './screens/CropSheetScreen';
import { ExportMarkupsScreen } from './screens/ExportMarkupsScreen';
import { JoinSheetsScreen } from './screens/JoinSheetsScreen';
import { PickSheetsScreen } from './screens/PickSheetsScreen';
import { RollPlotEditorScreen } from './screens/RollPlotEditorScreen';
import { RollPlotScreen } from './screens/RollPlotScreen';
import { RollPlotsScreen } from './screens/RollPlotsScreen';
import { SheetOrderScreen } from './screens/SheetOrderScreen';

const FULL_SCREEN = { needsProject: true, isFullScreen: true };

export const rollPlotsFeature = {
  routes: [
    { name: 'RollPlots', getComponent: () => RollPlotsScreen, needsProject: true },
    { name: 'RollPlot', getComponent: () => RollPlotScreen, ...FULL_SCREEN },
    { name: 'RollPlotEditor', getComponent: () => RollPlotEditorScreen, ...FULL_SCREEN },
    { name: 'RollPlotPickSheets', getComponent: () => PickSheetsScreen, ...FULL_SCREEN },
    { name: 'RollPlotOrder', getComponent: () => SheetOrderScreen, ...FULL_SCREEN },
    { name: 'RollPlotCrop', getComponent: () => CropSheetScreen, ...FULL_SCREEN },
    { name: 'RollPlotJoin', getComponent: () => JoinSheetsScreen, ...FULL_SCREEN },
    { name: 'ExportMarkups', getComponent: () => ExportMarkupsScreen, ...FULL_SCREEN },
  ],
};
