import { Fill, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../../constants/theme';
import { useStyles } from '../../../../contexts/useTheme';
import { RATE_FIELDS } from '../../../../lib/pricing/priceLine';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { useMoney } from '../../hooks/useMoney';

const COLUMN_TITLES = ['Labor', 'Material', 'Equipment', 'Subs', 'Production'];
const COLUMN = { minWidth: 80 };
export const TOTAL_COLUMN = { minWidth: 112 };

/** The rate cells of a line, in the wide layout. */
export function CostCells({ line }) {
  const { formatUnitRate } = useMoney();
  const [laborText, ...otherTexts] = RATE_FIELDS.map(
    (field) => line[field] !== 0 && formatUnitRate(line[field]),
  );
  const isHourly = line.productionPerHour !== null;
  const texts = [
    laborText && `${laborText}${isHourly ? '/h' : ''}`,
    ...otherTexts,
    isHourly && `${formatNumber(line.productionPerHour)}/h`,
  ];
  return texts.map((text, index) => (
    <Text
      key={COLUMN_TITLES[index]}
      variant="caption"
      color="secondary"
      align="right"
      isNumeric
      style={COLUMN}
    >
      {text || '—'}
    </Text>
  ));
}

export function CostColumnTitles() {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.titles}>
      <Fill>
        <Text variant="captionMedium" color="muted">
          Bid item
        </Text>
      </Fill>
      {COLUMN_TITLES.map((title) => (
        <Text
          key={title}
          variant="captionMedium"
          color="muted"
          align="right"
          numberOfLines={1}
          style={COLUMN}
        >
          {title}
        </Text>
      ))}
      <Text variant="captionMedium" color="muted" align="right" style={TOTAL_COLUMN}>
        Total
      </Text>
    </Row>
  );
}

const createStyles = (colors) => ({
  titles: {
    paddingLeft: SPACING.gutter,
    paddingRight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
});
