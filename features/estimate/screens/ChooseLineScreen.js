import { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useProject } from '../../../contexts/useProject';
import { formatLineQuantity, getLineTitle } from '../../../lib/estimate/lineLabels';
import { listLineItems } from '../../../store/estimate/selectors';
import { createBand, ListBlock, ListNote, RowList } from '../components/RowList';

const SECTIONS = [
  { quantityMode: 'typed', title: 'Not linked to takeoffs' },
  { quantityMode: 'takeoff', title: 'Linked to other takeoffs' },
];

function listItems(lines, query) {
  const searchText = query.trim().toLowerCase();
  const matches = lines.filter((line) => getLineTitle(line).toLowerCase().includes(searchText));
  return SECTIONS.flatMap(({ quantityMode, title }) => {
    const items = matches
      .filter((line) => line.quantityMode === quantityMode)
      .map((line) => ({ type: 'line', key: line.id, line }));
    return items.length > 0 ? [createBand(quantityMode, title), ...items] : [];
  });
}

/** Chooses the line that a takeoff feeds. Params: { takeoffName, quantitySources }. */
export function ChooseLineScreen({ navigation, route }) {
  const { takeoffName, quantitySources } = route.params;
  const [query, setQuery] = useState('');
  const items = listItems(useProject(listLineItems), query);
  const renderRow = ({ line }) => (
    <ListRow
      title={getLineTitle(line)}
      value={formatLineQuantity(line.ownerQty ?? line.takeoffQty, line.unit)}
      hasChevron
      onPress={() =>
        navigation.replace('LineTakeoffs', { lineItemId: line.id, addedSources: quantitySources })
      }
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
