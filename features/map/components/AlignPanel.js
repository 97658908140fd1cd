import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { addPair, deletePair, togglePair } from '../../../lib/placement/alignment';
import { useMapStatus } from '../hooks/useMapStatus';
import { FitSummary } from './FitSummary';
import { OpacityRow } from './OpacityRow';
import { PairChips } from './PairChips';

function getInstruction({ sheetPoint, coord }, hasMap) {
  if (sheetPoint && coord) return `Tap the sheet${hasMap ? ' or the map' : ''} to move this point.`;
  if (coord) return 'Now tap the same spot on the sheet.';
  if (sheetPoint)
    return hasMap
      ? 'Now tap the same spot on the map, or enter it.'
      : 'Now enter its coordinates, or use your position.';
  return hasMap
    ? 'Tap a spot on the sheet that you can find on the map.'
    : 'Tap a spot with known coordinates, or where you stand.';
}

/** The pairs, the next step and the fit's quality. editAlignment takes a function of the alignment. */
export function AlignPanel({
  sheet,
  fit,
  activePair,
  opacity,
  isBeside,
  editAlignment,
  onChangeOpacity,
  onEnterPoint,
}) {
  const styles = useStyles(createStyles);
  const hasMap = useMapStatus() === 'ready';
  const { pairs, placement, error } = fit;
  const checkPair = pairs.find(({ isCheck }) => isCheck);
  return (
    <ScrollView
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
      contentContainerStyle={styles.content}
    >
      <PairChips
        pairs={pairs}
        activeId={activePair?.id}
        onSelect={(id) => editAlignment((alignment) => togglePair(alignment, id))}
        onAdd={(isCheck) => editAlignment((alignment) => addPair(alignment, isCheck))}
      />
      {activePair && (
        <Row>
          <Fill>
            <Text variant="captionMedium" aria-live="polite">
              {getInstruction(activePair, hasMap)}
            </Text>
          </Fill>
          <IconButton
            isOutlined
            icon="keypad-outline"
            label="Enter coordinates or use my position"
            color="text"
            onPress={onEnterPoint}
          />
          <IconButton
            isOutlined
            icon="trash-outline"
            label="Delete this point"
            color="danger"
            onPress={() => editAlignment((alignment) => deletePair(alignment, activePair.id))}
          />
        </Row>
      )}
      {error && (
        <Text variant="captionMedium" color="danger" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      {!placement && !error && (
        <Text variant="caption" color="muted">
          Two controls far apart place the sheet. A third also corrects a stretched scan.
        </Text>
      )}
      {placement && (
        <FitSummary
          placement={placement}
          residualFt={checkPair?.residualFt ?? null}
          sheet={sheet}
        />
      )}
      {placement && <OpacityRow value={opacity} onChange={onChangeOpacity} />}
    </ScrollView>
  );
}

const createStyles = (colors) => ({
  panel: { flexGrow: 0, borderColor: colors.border, backgroundColor: colors.surface },
  below: { maxHeight: '40%', borderTopWidth: 1 },
  beside: { width: 300, borderLeftWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
