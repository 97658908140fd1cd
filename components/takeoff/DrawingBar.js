import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsWideLayout, useStyles } from '../../contexts/useTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../Stack';
import { Text } from '../Text';

/**
 * The bar below a canvas while drawing: the live quantity, Undo and Done. Redo shows when onRedo
 * is given. caption is text above the quantity, and children are a row of options.
 */
export function DrawingBar({
  caption,
  quantityText,
  canUndo = true,
  canRedo,
  canFinish = true,
  onUndo,
  onRedo,
  onDone,
  children,
}) {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  return (
    <View style={styles.bar}>
      {!isWide && children}
      <Row style={styles.mainRow}>
        <Fill>
          {Boolean(caption) && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          )}
          {Boolean(quantityText) && (
            <Text
              variant="title"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
              aria-live="polite"
              testID="live-quantity"
            >
              {quantityText}
            </Text>
          )}
        </Fill>
        {isWide && children && <View style={styles.inlineOptions}>{children}</View>}
        <IconButton
          isOutlined
          icon="arrow-undo-outline"
          label="Undo"
          color="text"
          isDisabled={!canUndo}
          onPress={onUndo}
        />
        {onRedo && canRedo && (
          <IconButton
            isOutlined
            icon="arrow-redo-outline"
            label="Redo"
            color="text"
            onPress={onRedo}
          />
        )}
        <Button label="Done" isDisabled={!canFinish} style={styles.doneButton} onPress={onDone} />
      </Row>
    </View>
  );
}

const createStyles = (colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  mainRow: { minHeight: 68, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  inlineOptions: { width: 380, maxWidth: '52%' },
  doneButton: { minWidth: 80 },
});
