import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { NoPlansState } from '../../../components/NoPlansState';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useCommands } from '../../../components/useCommands';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatScale } from '../../../lib/scale/formatScale';
import { formatCount } from '../../../lib/units/formatNumber';
import { addRollPlotSheets, createRollPlot } from '../../../store/rollPlots/commands';
import { listRollPlots } from '../../../store/rollPlots/selectors';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { SheetChecklist } from '../components/SheetChecklist';
import { useRollPlot } from '../hooks/useRollPlot';

const NAME_FIELD = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.gutter,
  paddingBottom: SPACING.xs,
};

/** Picks the sheets of a new roll plot, or with params.rollPlotId more sheets for that one. */
export function PickSheetsScreen({ navigation, route }) {
  const { rollPlot, layout } = useRollPlot(route.params?.rollPlotId);
  const currentSheets = useProject(listCurrentSheets);
  const defaultName = `Roll plot ${useProject(listRollPlots).length + 1}`;
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const [name, setName] = useState('');
  const [sheetIds, setSheetIds] = useState([]);
  const sheets = currentSheets.filter(
    (sheet) => !layout?.layers.some((layer) => layer.sheet === sheet),
  );
  const title = rollPlot ? 'Add sheets' : 'New roll plot';

  function saveSheets() {
    if (rollPlot) {
      if (tryCommand(addRollPlotSheets, { rollPlotId: rollPlot.id, sheetIds }).isApplied)
        navigation.goBack();
      return;
    }
    const { isApplied, result: rollPlotId } = tryCommand(createRollPlot, {
      name: name.trim() || defaultName,
      sheetIds,
    });
    if (isApplied) navigation.replace('RollPlotEditor', { rollPlotId });
  }

  if (sheets.length === 0) {
    return (
      <Screen title={title}>
        <NoPlansState title="No sheets to add" message="Import more plans, then join them here." />
      </Screen>
    );
  }
  const buttonLabel = `${rollPlot ? 'Add' : 'Create with'} ${formatCount(sheetIds.length, 'sheet')}`;
  return (
    <Screen
      title={title}
      subtitle="Pick sheets in order, from left to right"
      footer={
        <Button
          label={sheetIds.length > 0 ? buttonLabel : 'Select sheets'}
          isDisabled={sheetIds.length === 0}
          onPress={saveSheets}
        />
      }
    >
      <SheetChecklist
        sheets={sheets}
        selectedIds={sheetIds}
        describeSheet={(sheet) =>
          [sheet.title, formatScale(sheet, units)].filter(Boolean).join(' · ')
        }
        isOrdered
        onChange={setSheetIds}
        header={
          !rollPlot && (
            <View style={NAME_FIELD}>
              <TextField
                label="Name"
                placeholder={defaultName}
                maxLength={MAX_NAME_LENGTH}
                value={name}
                onChangeText={setName}
              />
            </View>
          )
        }
      />
    </Screen>
  );
}
