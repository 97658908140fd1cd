import { Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';

/** Returns what a screen reader says for a cell of describeComparison. */
export function formatCellLabel(column, { text, caption, badge }) {
  return [column.title, text, caption, badge?.label].filter(Boolean).join(', ');
}

function Cell({ text, color, caption, badge, isStrong }) {
  return (
    <>
      <Text variant={isStrong ? 'captionMedium' : 'caption'} color={color} align="right" isNumeric>
        {text}
      </Text>
      {Boolean(caption) && (
        <Text variant="small" color="muted" align="right" numberOfLines={2}>
          {caption}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </>
  );
}

/** row comes from describeComparison, and layout from layOutComparison. */
export function ComparisonRow({ row, layout, selectedQuote, onSelect }) {
  const styles = useStyles(createStyles);
  const { columns, columnWidth, labelWidth } = layout;
  const isLabelBeside = labelWidth > 0;
  return (
    <View style={isLabelBeside && styles.row}>
      <View style={isLabelBeside ? [styles.labelBeside, { width: labelWidth }] : styles.labelAbove}>
        <Text variant="caption" color="secondary" numberOfLines={3} style={styles.labelText}>
          {row.label}
        </Text>
        {row.caption && (
          <Text variant="small" color="muted" isNumeric style={styles.labelCaption}>
            {row.caption}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        {columns.map((column) => (
          <Pressable
            key={column.key}
            aria-label={formatCellLabel(column, row.getCell(column))}
            style={[
              styles.cell,
              isLabelBeside && styles.cellBesideLabel,
              column.quote === selectedQuote && styles.selectedCell,
              { width: columnWidth },
            ]}
            onPress={() => column.quote && onSelect(column.quote)}
          >
            <Cell {...row.getCell(column)} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row' },
  labelBeside: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  labelAbove: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
  labelText: { flexShrink: 1 },
  labelCaption: { flexShrink: 0 },
  cell: { alignItems: 'flex-end', gap: 2, padding: SPACING.sm, paddingLeft: 2 },
  cellBesideLabel: { paddingVertical: SPACING.md },
  selectedCell: { backgroundColor: colors.infoBackground },
});
