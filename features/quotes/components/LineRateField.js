import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { getLineTitle } from '../../../lib/estimate/lineLabels';
import { getCostedQuantity } from '../../../lib/pricing/priceLine';
import { formatNumber } from '../../../lib/units/formatNumber';

const FIELD = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md };
const CHECKBOX = { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm };

/**
 * A vendor's rate for one line, or its exclusion. Memoized, since a scope may have hundreds. Each
 * field registers in the Map inputsByLineId, so that the keyboard's Next key reaches nextLineId.
 */
export const LineRateField = memo(function LineRateField({
  line,
  text,
  error,
  isExcluded,
  inputsByLineId,
  nextLineId,
  onChangeText,
  onToggleExcluded,
}) {
  return (
    <Stack gap="sm" style={FIELD}>
      <Row>
        <Fill>
          <Text numberOfLines={3}>{getLineTitle(line)}</Text>
        </Fill>
        <Text variant="caption" color="muted" isNumeric>
          {formatNumber(getCostedQuantity(line))} {line.unit}
        </Text>
      </Row>
      <Row gap="md" align="flex-start">
        <Fill>
          <TextField
            aria-label={`Rate for ${line.description}`}
            ref={(input) => {
              inputsByLineId.set(line.id, input);
            }}
            inputMode="decimal"
            returnKeyType={nextLineId ? 'next' : 'done'}
            submitBehavior={nextLineId ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => inputsByLineId.get(nextLineId)?.focus()}
            suffix={`per ${line.unit}`}
            editable={!isExcluded}
            placeholder={isExcluded ? 'Excluded' : 'No rate'}
            value={isExcluded ? '' : text}
            error={error}
            onChangeText={(nextText) => onChangeText(line.id, nextText)}
          />
        </Fill>
        <Touchable
          role="checkbox"
          aria-checked={isExcluded}
          aria-label={`${line.description} is excluded`}
          style={CHECKBOX}
          onPress={() => onToggleExcluded(line.id)}
        >
          <Icon
            name={isExcluded ? 'checkbox' : 'square-outline'}
            size={22}
            color={isExcluded ? 'accent' : 'muted'}
          />
          <Text variant="caption" color="secondary">
            Excluded
          </Text>
        </Touchable>
      </Row>
    </Stack>
  );
});
