import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../../components/Banner';
import { RowCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Stack } from '../../../../components/Stack';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { useCommands } from '../../../../components/useCommands';
import { useProject } from '../../../../contexts/useProject';
import { useSetting } from '../../../../contexts/useSettings';
import {
  compareOwnerQuantity,
  formatOwnerDifference,
  hasUnacceptedDifference,
} from '../../../../lib/estimate/compareOwnerQuantity';
import { describeEvidence } from '../../../../lib/estimate/formatEvidence';

import { formatLineQuantity } from '../../../../lib/estimate/lineLabels';
import { describeFormula } from '../../../../lib/formula/describeFormula';
import { getErrorMessage } from '../../../../lib/getErrorMessage';
import { updateLineItem } from '../../../../store/estimate/commands';
import { getLineMeasurement } from '../../../../store/estimate/evidence';
import { isSingleLumpSum } from '../../isSingleLumpSum';
import { FigureStrip } from '../FigureStrip';

/** Switches the costed quantity. It shows only while the two quantities differ. */
export function CostBasisBanner({ line }) {
  const { tryCommand } = useCommands();
  if (!compareOwnerQuantity(line)?.difference) return null;
  const isOwnerCosted = line.quantityBasis === 'owner';
  return (
    <Banner
      isInset
      tone="neutral"
      message={isOwnerCosted ? 'Costed on the owner’s quantity' : 'Costed on your takeoff'}
      actionLabel={isOwnerCosted ? 'Use my takeoff' : 'Use the owner’s'}
      onAction={() =>
        tryCommand(updateLineItem, {
          lineItemId: line.id,
          changes: { quantityBasis: isOwnerCosted ? 'takeoff' : 'owner' },
        })
      }
    />
  );
}

function EvidenceSummary({ line, measurement: { countedEvidence, quantity, error } }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const openRoute = (name) => () => navigation.navigate(name, { lineItemId: line.id });
  return (
    <>
      {error && (
        <Banner
          isInset
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel="Fix"
          onAction={openRoute('LineTakeoffs')}
        />
      )}
      {quantity !== line.takeoffQty && (
        <Banner
          isInset
          message={`The takeoffs now give ${formatLineQuantity(quantity, line.unit)}`}
          actionLabel="Refresh"
          onAction={() => navigation.navigate('RefreshQuantities')}
        />
      )}
      {countedEvidence.some((evidence) => evidence.isChangedByAddendum) && (
        <Banner
          isInset
          tone="warning"
          message="An addendum changed the drawing under this line’s measurements"
          actionLabel="Review"
          onAction={openRoute('LineEvidence')}
        />
      )}
      <RowCard>
        <ListRow
          icon="analytics-outline"
          title={describeEvidence(countedEvidence)}
          subtitle={describeFormula(line, units)}
          hasChevron
          onPress={openRoute('LineEvidence')}
        />
      </RowCard>
    </>
  );
}

function LinkTakeoffsRow({ line }) {
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        icon="analytics-outline"
        title="Link takeoffs"
        subtitle="Use what you measured"
        hasChevron
        onPress={() =>
          commitPendingFields() && navigation.navigate('LineTakeoffs', { lineItemId: line.id })
        }
      />
    </RowCard>
  );
}

function DifferenceBanner({ line, difference }) {
  const { tryCommand } = useCommands();
  const amountText = formatLineQuantity(Math.abs(difference), line.unit);
  return (
    <Banner
      isInset
      tone="warning"
      message={`${amountText} ${difference > 0 ? 'above' : 'below'} the owner’s quantity`}
      actionLabel="Mark checked"
      onAction={() =>
        tryCommand(
          updateLineItem,
          { lineItemId: line.id, changes: { acceptedDifference: difference } },
          'Difference checked',
        )
      }
    />
  );
}

function ReviewBanner({ line: { previousQty, unit } }) {
  return (
    <Banner
      isInset
      tone="warning"
      message={
        previousQty === null
          ? 'Needs review: check that the rates fit the quantity and the unit.'
          : `Needs review: the takeoff was ${formatLineQuantity(previousQty, unit)}. Check that the rates still hold.`
      }
    />
  );
}

export function QuantitySummary({ line }) {
  const measurement = useProject((project) => getLineMeasurement(project, line));
  const comparison = compareOwnerQuantity(line);
  const reviewBanner = line.needsReview && <ReviewBanner line={line} />;
  if (isSingleLumpSum(line)) return reviewBanner;
  return (
    <Stack gap="sm">
      {reviewBanner}
      <FigureStrip
        figures={[
          { label: 'Takeoff', value: formatLineQuantity(line.takeoffQty, line.unit) },
          { label: 'Owner', value: formatLineQuantity(line.ownerQty, line.unit) },
          {
            label: 'Difference',
            value: comparison ? formatOwnerDifference(comparison) : '—',
            color: comparison?.isFlagged ? 'warning' : 'text',
          },
        ]}
      />
      {hasUnacceptedDifference(line) && (
        <DifferenceBanner line={line} difference={comparison.difference} />
      )}
      {line.quantityBasis === 'owner' && <CostBasisBanner line={line} />}
      {measurement && <EvidenceSummary line={line} measurement={measurement} />}
      {!measurement && line.takeoffQty === null && <LinkTakeoffsRow line={line} />}
    </Stack>
  );
}
