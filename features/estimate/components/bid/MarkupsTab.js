import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Divider, RowCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';

import { Section } from '../../../../components/Section';
import { Fill, Row, Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TwoColumnBody } from '../../../../components/TwoColumnBody';
import { useCommands } from '../../../../components/useCommands';
import { ValueRow } from '../../../../components/ValueRow';
import { useProject } from '../../../../contexts/useProject';
import { getScopeName } from '../../../../lib/estimate/lineLabels';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { updateEstimate } from '../../../../store/estimate/commands';
import { listScopes } from '../../../../store/scopes/selectors';
import { useMoney } from '../../hooks/useMoney';
import { PercentField } from '../fields';
import { IndirectCostDialog } from './IndirectCostDialog';

const PERCENT_COLUMN = { maxWidth: 128 };
const AMOUNT_COLUMN = { marginLeft: 'auto' };

function MarkupRow({ label, basis, field, estimate, amount }) {
  const { runCommand } = useCommands();
  const { formatAmount } = useMoney();
  return (
    <Stack gap="xs">
      <Text variant="caption" color="secondary">{`${label} on ${basis}`}</Text>
      <Row>
        <Fill style={PERCENT_COLUMN}>
          <PercentField
            aria-label={`${label} %`}
            value={estimate[field]}
            onSave={(percent) => runCommand(updateEstimate, { changes: { [field]: percent } })}
          />
        </Fill>
        <Text align="right" isNumeric style={AMOUNT_COLUMN}>
          {formatAmount(amount)}
        </Text>
      </Row>
    </Stack>
  );
}

function AlternateTotals({ alternates }) {
  const scopes = useProject(listScopes);
  const { formatAmount } = useMoney();
  return (
    <Section
      title="Alternates"
      note="Alternates carry the percentage markups, and are not part of the base bid."
    >
      <RowCard>
        {alternates.map(({ scopeCode, directCost, bidTotal }) => (
          <ListRow
            key={scopeCode}
            title={getScopeName(scopes.find(({ code }) => code === scopeCode))}
            subtitle={`Direct cost ${formatAmount(directCost)}`}
            value={formatAmount(bidTotal)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function MarkupSteps({ estimate, totals }) {
  const { formatAmount } = useMoney();
  return (
    <Card>
      <ValueRow isTotal label="Direct cost" value={formatAmount(totals.directCost)} />
      <MarkupRow
        label="Sales tax"
        basis="material"
        field="salesTaxPct"
        estimate={estimate}
        amount={totals.salesTax}
      />
      <MarkupRow
        label="Indirect"
        basis="direct cost"
        field="indirectPct"
        estimate={estimate}
        amount={totals.indirect}
      />
      <ValueRow label="Itemized indirect costs" value={formatAmount(totals.itemizedIndirect)} />
      <Divider />
      <ValueRow isTotal label="Total cost" value={formatAmount(totals.totalCost)} />
      <MarkupRow
        label="Profit"
        basis="total cost"
        field="profitPct"
        estimate={estimate}
        amount={totals.profit}
      />
      <MarkupRow
        label="Bond"
        basis="cost and profit"
        field="bondPct"
        estimate={estimate}
        amount={totals.bond}
      />
      <Divider />
      <ValueRow isTotal label="Bid total" value={formatAmount(totals.bidTotal)} />
      <ValueRow
        label="Margin"
        value={`${formatNumber(totals.marginPct, { minDecimals: 1, maxDecimals: 1 })}%`}
      />
    </Card>
  );
}

function IndirectCosts({ estimate }) {
  const { formatAmount } = useMoney();
  const [editedCost, setEditedCost] = useState(null);
  return (
    <>
      <Section title="Itemized indirect costs">
        <RowCard>
          {estimate.indirectCosts.map((cost) => (
            <ListRow
              key={cost.id}
              title={cost.name}
              value={formatAmount(cost.amount)}
              hasChevron
              onPress={() => setEditedCost(cost)}
            />
          ))}
          <ListRow
            icon="add"
            color="accent"
            title="Add an indirect cost"
            onPress={() => setEditedCost({})}
          />
        </RowCard>
      </Section>
      {editedCost && <IndirectCostDialog cost={editedCost} onClose={() => setEditedCost(null)} />}
    </>
  );
}

export function MarkupsTab({ estimate, totals }) {
  const navigation = useNavigation();
  return (
    <TwoColumnBody
      secondColumn={
        <>
          <IndirectCosts estimate={estimate} />
          {totals.alternates.length > 0 && <AlternateTotals alternates={totals.alternates} />}
          <RowCard>
            <ListRow
              icon="people-outline"
              title="Production review"
              subtitle="Crew hours and days by line and scope"
              hasChevron
              onPress={() => navigation.navigate('ProductionReview')}
            />
          </RowCard>
        </>
      }
    >
      <MarkupSteps estimate={estimate} totals={totals} />
    </TwoColumnBody>
  );
}
