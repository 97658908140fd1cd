import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/SelectField';
import { Fill, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useIsWideLayout, useStyles } from '../../../contexts/useTheme';
import { ElementEditor } from './ElementEditor';
import { ElementList } from './ElementList';
import { ModelViewport } from './ModelViewport';
import { PlanPane } from './PlanPane';

const SELECTION_COLOR = '#60A5FA';
const ALL_SHEETS = 'all';
const PANEL_HEIGHT_FRACTION = 0.42;
const SIDE_PANEL_WIDTH = 360;

/** Sheets share no origin, so the model shows one sheet's elements unless the user stacks them all. */
function useSheetChoice(solids, selectedSolid) {
  const [choice, setChoice] = useState(null);
  const options = [
    ...new Map(
      solids.map(({ sheetId, sheetName }) => [sheetId, { value: sheetId, label: sheetName }]),
    ).values(),
  ];
  const chosenSheetId =
    selectedSolid?.sheetId ?? (options.find(({ value }) => value === choice) ?? options[0]).value;
  if (choice !== ALL_SHEETS && choice !== chosenSheetId) setChoice(chosenSheetId);
  const sheet = useProject((project) => project.sheets[chosenSheetId]);
  const allOption = {
    value: ALL_SHEETS,
    label: 'All sheets',
    description: 'Stacked by their top left corners',
  };
  return {
    sheet,
    showsAllSheets: choice === ALL_SHEETS,
    fieldProps: options.length > 1 && {
      options: [...options, allOption],
      value: choice,
      onChange: setChoice,
    },
  };
}

/** The model, the plan or both, with the element list or the editor below or beside them. */
export function ModelWorkspace({
  solids,
  selectedId,
  showsModel,
  showsPlan,
  onSelect,
  onAdd,
  onSaveVersion,
}) {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const [hiddenGroupIds, setHiddenGroupIds] = useState([]);
  const selectedSolid = solids.find(({ id }) => id === selectedId);
  const { sheet, showsAllSheets, fieldProps } = useSheetChoice(solids, selectedSolid);
  const visibleSolids = useMemo(
    () =>
      solids.filter(
        (solid) =>
          (showsAllSheets || solid.sheetId === sheet.id) && !hiddenGroupIds.includes(solid.groupId),
      ),
    [solids, showsAllSheets, sheet.id, hiddenGroupIds],
  );
  const getHighlightColor = useCallback(
    (solid) => (solid.id === selectedId ? SELECTION_COLOR : null),
    [selectedId],
  );
  const toggleGroup = (groupId) =>
    setHiddenGroupIds(
      hiddenGroupIds.includes(groupId)
        ? hiddenGroupIds.filter((id) => id !== groupId)
        : [...hiddenGroupIds, groupId],
    );

  const arePanesInRow = width - SIDE_PANEL_WIDTH > height;
  // The phone's editor is a sheet over the panel, whose rows would show above it.
  const isPanelCovered = !isWide && Boolean(selectedSolid);
  const editor = selectedSolid && (
    <ElementEditor solid={selectedSolid} onClose={() => onSelect(null)} />
  );
  return (
    <View style={[styles.workspace, isWide && styles.row]}>
      <View style={[styles.fill, arePanesInRow && styles.row, styles.panes]}>
        {showsModel && (
          <ModelViewport
            solids={visibleSolids}
            groundSheet={sheet}
            selectedId={selectedId}
            getHighlightColor={getHighlightColor}
            onSelect={onSelect}
          />
        )}
        {showsPlan && (
          <PlanPane
            sheet={sheet}
            solids={visibleSolids}
            selectedSolid={selectedSolid}
            onSelect={onSelect}
          />
        )}
        {fieldProps && !selectedSolid && (
          <View style={styles.sheetField}>
            <SelectField accessibilityLabel="Sheet shown" {...fieldProps} />
          </View>
        )}
      </View>
      <View
        aria-hidden={isPanelCovered}
        pointerEvents={isPanelCovered ? 'none' : 'auto'}
        style={[
          styles.panel,
          isPanelCovered && styles.coveredPanel,
          isWide ? styles.sidePanel : { height: height * PANEL_HEIGHT_FRACTION },
        ]}
      >
        <Fill>
          {(isWide && editor) || (
            <ElementList
              solids={solids}
              hiddenGroupIds={hiddenGroupIds}
              onToggleGroup={toggleGroup}
              onSelect={onSelect}
            />
          )}
        </Fill>
        <Row style={styles.buttons}>
          <Button variant="secondary" icon="add" label="Add" onPress={onAdd} />
          <Button label="Save version" style={styles.fill} onPress={onSaveVersion} />
        </Row>
      </View>
      {!isWide && editor}
    </View>
  );
}

const createStyles = (colors) => ({
  fill: { flex: 1 },
  workspace: { flex: 1, backgroundColor: colors.canvas },
  row: { flexDirection: 'row' },
  panes: { gap: 1, backgroundColor: colors.inputBorder },
  panel: { backgroundColor: colors.surface },
  coveredPanel: { opacity: 0 },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.border },
  sheetField: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, width: 132 },
  buttons: { padding: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
});
