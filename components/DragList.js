import { Pressable, View } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Icon } from './Icon';
import { Fill } from './Stack';

function DragRow({ itemKey, children }) {
  const styles = useStyles(createStyles);
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        focusable={false}
        testID={`dragHandle-${itemKey}`}
        style={styles.handle}
        onPressIn={startDrag}
      >
        <Icon name="reorder-three-outline" size={24} color="muted" />
      </Pressable>
      <Fill>{children}</Fill>
    </View>
  );
}

/**
 * A list whose rows are reordered by a drag handle, which calls onMove(item, toIndex). Screen
 * readers skip the handle, so each row must offer move actions of its own.
 */
export function DragList({ items, getKey, renderRow, onMove }) {
  return (
    <ReorderableList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <DragRow itemKey={getKey(item)}>{renderRow(item)}</DragRow>}
      onReorder={({ from, to }) => onMove(items[from], to)}
    />
  );
}

const createStyles = (colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: TOUCH_TARGET,
    paddingLeft: 12,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
