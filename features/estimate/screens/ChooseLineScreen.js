import { useMemo, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { formatLineQuantity, getLineNumber, getLineTitle } from '../../../lib/estimate/lineLabels';
import { groupByKey } from '../../../lib/groupByKey';
import { getUnitDimension } from '../../../lib/units/bidUnits';
import { linkLineToTakeoffs } from '../../../store/estimate/quantityCommands';
import { listLineItems } from '../../../store/estimate/selectors';
import { createBand, ListBlock, ListNote, RowList } from '../components/RowList';
import { searchLines } from '../searchLines';

const SECTION_TITLES = {
  direct: 'In a matching unit, with no takeoff yet',
  other: 'Other lines',
  linked: 'Linked to other takeoffs',
};

/** A 'direct' line takes the takeoff without a formula, and has no quantity to overwrite. */
function getSectionName(line, dimension) {
  if (line.quantityMode === 'takeoff') return 'linked';
  const isDirect = line.takeoffQty === null && getUnitDimension(line.unit) === dimension;
  return isDirect ? 'direct' : 'other';
}

function listItems(lines, dimension) {
  const linesBySection = groupByKey(
    lines.filter((line) => line.quantityMode !== 'lumpSum'),
    (line) => getSectionName(line, dimension),
  );
  return Object.entries(SECTION_TITLES)
    .filter(([name]) => linesBySection.has(name))
    .flatMap(([name, title]) => [
      createBand(name, title),
      ...linesBySection.get(name).map((line) => ({ type: name, key: line.id, line })),
    ]);
}

/** Chooses the line that a takeoff feeds. Params: { takeoffName, dimension, quantitySources }. */
export function ChooseLineScreen({ navigation, route }) {
  const { takeoffName, dimension, quantitySources } = route.params;
  const lines = useProject(listLineItems);
  const { tryCommand } = useCommands();
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => listItems(searchLines(lines, query), dimension),
    [lines, query, dimension],
  );

  function linkLine(line) {
    const { isApplied } = tryCommand(
      linkLineToTakeoffs,
      { lineItemId: line.id, link: { quantitySources, formula: null, formulaPreset: null } },
      `Linked to line ${getLineNumber(line)}`,
    );
    if (isApplied) navigation.goBack();
  }

  const openLinkEditor = (line) =>
    navigation.replace('LineTakeoffs', { lineItemId: line.id, addedSources: quantitySources });
  const renderRow = ({ type, line }) => (
    <ListRow
      title={getLineTitle(line)}
      value={formatLineQuantity(line.ownerQty ?? line.takeoffQty, line.unit)}
      hasChevron={type !== 'direct'}
      onPress={() => (type === 'direct' ? linkLine(line) : openLinkEditor(line))}
    />
  );
  return (
    <Screen title="Link to a line" subtitle={takeoffName}>
      <RowList
        items={items}
        renderRow={renderRow}
        header={
          <ListBlock>
            <SearchField placeholder="Search lines" value={query} onChangeText={setQuery} />
          </ListBlock>
        }
        footer={items.length === 0 && <ListNote>No line matches your search.</ListNote>}
      />
    </Screen>
  );
}
