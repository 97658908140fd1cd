import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatEvidenceQuantities } from '../../../lib/estimate/formatEvidence';
import { listLineEvidence } from '../../../store/estimate/evidence';
import { findLineItem } from '../../../store/estimate/selectors';
import { MissingLineScreen } from '../components/MissingLineScreen';
import { createBand, RowList } from '../components/RowList';

function listItems(evidenceList, units) {
  const toItem = (evidence) => ({ type: 'evidence', key: evidence.id, evidence });
  const counted = evidenceList.filter((evidence) => evidence.isCounted);
  const ignored = evidenceList.filter((evidence) => !evidence.isCounted);
  return [
    ...(counted.length > 0
      ? [
          createBand('counted', 'Counted', formatEvidenceQuantities(counted, units)),
          ...counted.map(toItem),
        ]
      : []),
    ...(ignored.length > 0
      ? [createBand('ignored', 'Not counted: a different kind of quantity'), ...ignored.map(toItem)]
      : []),
  ];
}

function describeStatus({ locationName, isChangedByAddendum, isReviewed }) {
  if (isChangedByAddendum) return `On ${locationName} · Changed by an addendum`;
  return isReviewed === false ? `On ${locationName} · Not reviewed` : `On ${locationName}`;
}

function LineEvidence({ navigation, line }) {
  const units = useSetting('units');
  const evidenceList = useProject((project) => listLineEvidence(project, line));
  const items = useMemo(() => listItems(evidenceList, units), [evidenceList, units]);
  const renderRow = ({ evidence }) => (
    <ListRow
      title={evidence.name}
      subtitle={describeStatus(evidence)}
      value={formatEvidenceQuantities([evidence], units)}
      hasChevron
      onPress={() => navigation.navigate(evidence.route.name, evidence.route.params)}
    />
  );
  return (
    <Screen
      title="Measurements"
      subtitle={line.description}
      footer={
        <Button
          label="Change takeoffs or formula"
          onPress={() => navigation.navigate('LineTakeoffs', { lineItemId: line.id })}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="analytics-outline"
          title="No measurements"
          message="This line’s takeoffs are empty or were deleted. Measure them, or choose others."
        />
      ) : (
        <RowList items={items} renderRow={renderRow} />
      )}
    </Screen>
  );
}

export function LineEvidenceScreen({ navigation, route }) {
  const line = useProject((project) => findLineItem(project, route.params.lineItemId));
  return line ? <LineEvidence navigation={navigation} line={line} /> : <MissingLineScreen />;
}
