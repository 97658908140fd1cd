import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Fill } from '../../../components/Stack';
import { useCommands } from '../../../components/useCommands';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProject, useProjectStore } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { UNKNOWN_GRID_SYSTEM } from '../../../lib/geodesy/gridZones';
import {
  evaluateAlignment,
  getPairName,
  startAlignment,
  updatePair,
} from '../../../lib/placement/alignment';
import { savePlacement } from '../../../store/map/commands';
import { getMapFocus } from '../../../store/map/getMapFocus';
import { findActivePlacement } from '../../../store/map/selectors';
import { usePosition } from '../hooks/usePosition';
import { AlignPanel } from './AlignPanel';
import { AlignPanes } from './AlignPanes';
import { MapPointSheet } from './MapPointSheet';

const DEFAULT_OPACITY = 0.7;
const SINGLE_POINT_ZOOM = 17;

/** Aligns one sheet, starting from its active placement if it has one. */
export function AlignEditor({ sheet }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const store = useProjectStore();
  const { tryCommand } = useCommands();
  const { width, height } = useWindowDimensions();
  const savedPlacement = useProject((project) => findActivePlacement(project, sheet.id));
  const [initialAlignment] = useState(() => startAlignment(savedPlacement));
  const [alignment, setAlignment] = useState(initialAlignment);
  const initialOpacity = savedPlacement?.opacity ?? DEFAULT_OPACITY;
  const [opacity, setOpacity] = useState(initialOpacity);
  const [focus, setFocus] = useState(() =>
    getMapFocus(store.getState().project, savedPlacement?.id),
  );
  const [gridSystem, setGridSystem] = useState(UNKNOWN_GRID_SYSTEM);
  const [isEnteringPoint, setIsEnteringPoint] = useState(false);

  const locator = usePosition();

  const fit = useMemo(() => evaluateAlignment(alignment.pairs), [alignment.pairs]);
  const activePair = fit.pairs.find(({ id }) => id === alignment.activeId);
  const hasChanges =
    opacity !== initialOpacity ||
    JSON.stringify(alignment.pairs) !== JSON.stringify(initialAlignment.pairs);
  const isLandscape = width > height;
  const handleUpdatePair = (id, changes) =>
    setAlignment((current) => updatePair(current, id, changes));

  const { allowLeaving, discardDialog } = useDiscardGuard(
    hasChanges,
    'Your changes are not saved until you tap Save.',
    'Discard this alignment?',
  );

  function closePointSheet() {
    setIsEnteringPoint(false);
    locator.stopWatching();
  }

  function enterPoint(coord) {
    const otherCoords = fit.pairs
      .filter((pair) => pair !== activePair && pair.coord)
      .map((pair) => pair.coord);
    closePointSheet();
    handleUpdatePair(activePair.id, { coord });
    setFocus({
      coords: [coord, ...otherCoords],
      zoom: otherCoords.length === 0 ? SINGLE_POINT_ZOOM : undefined,
    });
  }

  function saveAlignment() {
    const input = {
      sheetId: sheet.id,
      controls: fit.placement.controls,
      checkPoint: fit.checkPoint,
      opacity,
    };
    if (!tryCommand(savePlacement, input).isApplied) return;
    allowLeaving();
    navigation.popTo('Placements');
  }

  return (
    <Screen
      isDark
      title={`Align ${sheet.name}`}
      subtitle="Local and horizontal only"
      actions={
        <Button
          label="Save"
          isDisabled={!fit.placement}
          style={styles.saveButton}
          onPress={saveAlignment}
        />
      }
    >
      <Fill style={isLandscape && styles.row}>
        <AlignPanes
          sheet={sheet}
          pairs={fit.pairs}
          activeId={alignment.activeId}
          placement={fit.placement}
          opacity={opacity}
          focus={focus}
          isSideBySide={isLandscape}
          onUpdatePair={handleUpdatePair}
        />
        <AlignPanel
          sheet={sheet}
          fit={fit}
          activePair={activePair}
          opacity={opacity}
          isBeside={isLandscape}
          editAlignment={setAlignment}
          onChangeOpacity={setOpacity}
          onEnterPoint={() => setIsEnteringPoint(true)}
        />
      </Fill>
      {isEnteringPoint && (
        <MapPointSheet
          title={getPairName(activePair)}
          coord={activePair.coord}
          locator={locator}
          gridSystem={gridSystem}
          onChangeGridSystem={setGridSystem}
          onSubmit={enterPoint}
          onClose={closePointSheet}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row' },
  saveButton: {
    minHeight: TOUCH_TARGET,
    marginRight: SPACING.xs,
    backgroundColor: colors.accentFill,
  },
});
