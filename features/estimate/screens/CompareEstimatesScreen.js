import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { useCommands } from '../../../components/useCommands';
import { ValueRow } from '../../../components/ValueRow';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { compareEstimates } from '../../../lib/estimate/compareEstimates';
import { formatDateTime } from '../../../lib/formatDate';
import { formatNumber } from '../../../lib/units/formatNumber';
import { listEstimateSnapshots } from '../../../store/estimate/selectors';
import { restoreEstimateSnapshot } from '../../../store/estimate/snapshotCommands';
import { decodeSnapshot, getCurrentContent } from '../../../store/estimate/snapshotContent';
import { Columns } from '../components/fields';
import { getSnapshotTitle } from '../components/getSnapshotTitle';
import { LineChangeRow } from '../components/LineChangeRow';
import { createBand, ListBlock, ListNote, RowList } from '../components/RowList';
import { useMoney } from '../hooks/useMoney';

const STEP_LABELS = {
  directCost: 'Direct cost',
  salesTax: 'Sales tax',
  itemizedIndirect: 'Itemized indirect costs',
  indirect: 'Indirect',
  profit: 'Profit',
  bond: 'Bond',
};

/** Returns the content of snapshot, or of the current estimate when it is undefined. */
function getContent(project, snapshot) {
  return snapshot ? decodeSnapshot(snapshot) : getCurrentContent(project);
}

function listItems({ steps, lineChanges }) {
  return [
    ...(steps.length > 0
      ? [
          createBand('steps', 'Totals'),
          ...steps.map((step) => ({ type: 'step', key: step.name, step })),
        ]
      : []),
    ...(lineChanges.length > 0
      ? [createBand('lines', 'Changed lines', formatNumber(lineChanges.length))]
      : []),
    ...lineChanges.map((change) => ({
      type: 'line',
      key: (change.after ?? change.before).id,
      change,
    })),
  ];
}

export function CompareEstimatesScreen({ navigation, route }) {
  const project = useFocusedProject();
  const { tryCommand } = useCommands();
  const { formatAmount, formatChange } = useMoney();
  const [beforeId, setBeforeId] = useState(route.params.snapshotId);
  const [afterId, setAfterId] = useState(null);
  const [before, after] = [project.estimateSnapshots[beforeId], project.estimateSnapshots[afterId]];
  const comparison = useMemo(
    () => compareEstimates(getContent(project, before), getContent(project, after)),
    [project, before, after],
  );
  const items = listItems(comparison);
  const options = [
    { value: null, label: 'Current estimate' },
    ...listEstimateSnapshots(project).map((snapshot) => ({
      value: snapshot.id,
      label: getSnapshotTitle(snapshot),
      description: formatDateTime(snapshot.createdAt),
    })),
  ];

  function restoreSnapshot() {
    if (
      tryCommand(restoreEstimateSnapshot, { snapshotId: beforeId }, 'Estimate restored').isApplied
    )
      navigation.goBack();
  }

  const renderRow = ({ step, change }) =>
    step ? (
      <ListRow
        title={STEP_LABELS[step.name]}
        subtitle={`${formatAmount(step.before)} → ${formatAmount(step.after)}`}
        value={formatChange(step.difference)}
      />
    ) : (
      <LineChangeRow change={change} />
    );
  const header = (
    <ListBlock>
      <Columns>
        <SelectField
          label="From"
          hint={before && formatDateTime(before.createdAt)}
          options={options}
          value={beforeId}
          onChange={setBeforeId}
        />
        <SelectField
          label="To"
          hint={after && formatDateTime(after.createdAt)}
          options={options}
          value={afterId}
          onChange={setAfterId}
        />
      </Columns>
      <Card>
        <ValueRow label="Bid total from" value={formatAmount(comparison.bidTotal.before)} />
        <ValueRow label="Bid total to" value={formatAmount(comparison.bidTotal.after)} />
        <Divider />
        <ValueRow isTotal label="Change" value={formatChange(comparison.bidTotal.difference)} />
      </Card>
    </ListBlock>
  );
  return (
    <Screen
      title="Compare"
      footer={
        before && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={`Restore “${getSnapshotTitle(before)}”`}
            onPress={restoreSnapshot}
          />
        )
      }
    >
      <RowList
        items={items}
        renderRow={renderRow}
        header={header}
        footer={
          items.length === 0 ? (
            <ListNote>The lines and totals are the same in both.</ListNote>
          ) : null
        }
      />
    </Screen>
  );
}
