import { useSetting } from '../../contexts/useSettings';
import { getFittingCount } from '../../lib/takeoff/pipe';
import { sumEffectiveQuantities } from '../../lib/takeoff/quantities';
import { formatCount } from '../../lib/units/formatNumber';
import { formatQuantity } from '../../lib/units/formatQuantity';
import { Badge } from '../Badge';
import { CheckRow } from '../CheckRow';
import { ColorSwatch } from '../ColorSwatch';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';
import { Text } from '../Text';

const TRAILING = { alignItems: 'flex-end' };

function getStatus({ parts, isReviewed }, overlapIds) {
  if (parts.some((part) => part.changedByAddendumId))
    return { label: 'Drawing changed', tone: 'warning' };
  if (parts.some((part) => overlapIds.has(part.id)))
    return { label: 'Possible double count', tone: 'warning' };
  return isReviewed
    ? { label: 'Reviewed', tone: 'success' }
    : { label: 'Not reviewed', tone: 'neutral' };
}

function describeTakeoff({ measurement, parts, sheetName, scope }) {
  const fittingCount =
    measurement.type === 'pipe' && parts.reduce((total, part) => total + getFittingCount(part), 0);
  return [
    sheetName,
    scope?.name,
    fittingCount && formatCount(fittingCount, 'fitting'),
    measurement.multiplier !== 1 && `× ${measurement.multiplier}`,
    measurement.manualQty !== null && 'Overridden',
    measurement.source === 'ai' && 'By AI',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** isSelected is null outside selection mode. */
export function TakeoffRow({ takeoff, overlapIds, isSelected, onToggle, onOpen }) {
  const units = useSetting('units');
  const rowProps = {
    title: takeoff.name,
    subtitle: describeTakeoff(takeoff),
    trailing: (
      <Stack gap="xs" style={TRAILING}>
        <Text variant="bodyMedium" isNumeric>
          {formatQuantity(sumEffectiveQuantities(takeoff.parts), takeoff.measurement.unit, units)}
        </Text>
        <Badge {...getStatus(takeoff, overlapIds)} />
      </Stack>
    ),
  };
  if (isSelected !== null)
    return <CheckRow {...rowProps} isChecked={isSelected} onChange={onToggle} />;
  return (
    <ListRow
      {...rowProps}
      leading={<ColorSwatch color={takeoff.color} />}
      onPress={onOpen}
      onLongPress={onToggle}
    />
  );
}
