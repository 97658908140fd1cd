import { Badge } from '../../../components/Badge';
import { CheckRow } from '../../../components/CheckRow';
import { ListRow } from '../../../components/ListRow';
import { ScaleBadge } from '../../../components/ScaleBadge';
import { useSetting } from '../../../contexts/useSettings';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { formatScale } from '../../../lib/scale/formatScale';
import { formatCount } from '../../../lib/units/formatNumber';

const BADGES = {
  confirmed: { label: 'Matches', tone: 'success' },
  unverified: { label: 'Not checked', tone: 'warning' },
  contradicted: { label: 'No match', tone: 'danger' },
  printsOtherScale: { label: 'No match', tone: 'danger' },
  needsTapCheck: { label: 'Needs a check', tone: 'warning' },
  failed: { label: 'Not read', tone: 'danger' },
};

function describePlan({ outcome, check, scaleRegions, error }, units) {
  const regionNote =
    scaleRegions?.length > 0 ? ` With ${formatCount(scaleRegions.length, 'region')}.` : '';
  switch (outcome) {
    case 'confirmed':
      return `Matches ${formatCount(check.dimensions.length, 'dimension')}.${regionNote}`;
    case 'unverified':
      return `No dimensions to check.${regionNote}`;
    case 'contradicted':
      return `Its dimensions give ${formatScale({ scaleFtPerPx: check.measuredScaleFtPerPx }, units)}.`;
    case 'printsOtherScale':
      return 'It prints a different scale.';
    case 'needsTapCheck':
      return 'A scan or a small page needs a two-tap check.';
    default:
      return getErrorMessage(error);
  }
}

/** plan is the sheet's planScaleCopy result, or undefined until the sheet is checked. */
export function ApplyScaleRow({ sheet, plan, isSelected, onSelect, onCalibrate }) {
  const units = useSetting('units');
  const props = {
    title: [sheet.name, sheet.title].filter(Boolean).join(' · '),
    subtitle: plan && describePlan(plan, units),
    trailing: plan ? <Badge {...BADGES[plan.outcome]} /> : <ScaleBadge sheet={sheet} />,
  };
  if (plan && !plan.isApplicable)
    return (
      <ListRow
        {...props}
        icon="close-circle-outline"
        hasChevron
        accessibilityHint="Opens Calibrate for this sheet"
        onPress={onCalibrate}
      />
    );
  return <CheckRow {...props} isChecked={isSelected} onChange={onSelect} />;
}
