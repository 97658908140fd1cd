import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** Floats over the canvas while there is something to undo or redo. */
export function HistoryButtons({ history: { canUndo, canRedo, undo, redo } }) {
  const styles = useStyles(createStyles);
  if (!canUndo && !canRedo) return null;
  return (
    <Row gap="xs" style={styles.container}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        color="text"
        isDisabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        color="text"
        isDisabled={!canRedo}
        onPress={redo}
      />
    </Row>
  );
}

const createStyles = (colors) => ({
  container: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
});
