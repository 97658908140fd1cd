import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { ProgressBar } from '../../../../components/Progress';
import { Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { useChecks } from '../../../../contexts/useChecks';
import { useFocusedProject } from '../../../../contexts/useFocusedProject';
import { formatNumber } from '../../../../lib/units/formatNumber';
import { createBand, ListBlock, ListNote, RowList } from '../RowList';
import { DueDateFields } from './DueDateFields';

const COLLAPSED_ISSUE_COUNT = 3;

function listFailedCheckItems(check, isExpanded) {
  const issues = isExpanded ? check.issues : check.issues.slice(0, COLLAPSED_ISSUE_COUNT);
  return [
    createBand(check.id, check.title, formatNumber(check.issues.length)),
    ...issues.map((issue) => ({ type: 'issue', key: `${check.id} ${issue.key}`, issue })),
    ...(issues.length < check.issues.length ? [{ type: 'expand', key: check.id, check }] : []),
  ];
}

function listItems(checks, expandedIds) {
  const passedItems = checks
    .filter(({ issues }) => issues.length === 0)
    .map((check) => ({ type: 'passed', key: check.id, check }));
  return [
    ...checks
      .filter(({ issues }) => issues.length > 0)
      .flatMap((check) => listFailedCheckItems(check, expandedIds.includes(check.id))),
    ...(passedItems.length > 0 ? [createBand('passed', 'Done'), ...passedItems] : []),
  ];
}

export function ChecksTab() {
  const navigation = useNavigation();
  const checks = useChecks(useFocusedProject());
  const [expandedIds, setExpandedIds] = useState([]);
  const items = useMemo(() => listItems(checks, expandedIds), [checks, expandedIds]);
  const passedCount = checks.filter(({ issues }) => issues.length === 0).length;

  function renderRow({ type, check, issue }) {
    if (type === 'passed')
      return (
        <ListRow
          title={check.passedTitle}
          leading={<Icon name="checkmark-circle" size={22} color="success" />}
        />
      );
    if (type === 'expand')
      return (
        <ListRow
          color="accent"
          title={`Show all ${formatNumber(check.issues.length)}`}
          onPress={() => setExpandedIds([...expandedIds, check.id])}
        />
      );
    return (
      <ListRow
        title={issue.title}
        subtitle={issue.subtitle}
        leading={<Icon name="alert-circle-outline" size={22} color="warning" />}
        hasChevron
        onPress={() => navigation.navigate(issue.route.name, issue.route.params)}
      />
    );
  }

  return (
    <RowList
      items={items}
      renderRow={renderRow}
      header={
        <ListBlock>
          <DueDateFields />
          <Stack gap="sm">
            <Text variant="bodyMedium">{`${passedCount} of ${checks.length} checks done`}</Text>
            <ProgressBar label="Checks done" fraction={passedCount / checks.length} />
          </Stack>
        </ListBlock>
      }
      footer={
        <ListNote>
          Checks can’t find work that was never measured. Review the scope and the prices before you
          bid.
        </ListNote>
      }
    />
  );
}
