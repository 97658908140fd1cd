import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { CheckRow } from '../../../../components/CheckRow';
import { EmptyState } from '../../../../components/EmptyState';
import { SearchField } from '../../../../components/SearchField';
import { useSetting } from '../../../../contexts/useSettings';
import {
  describeEvidence,
  formatEvidenceQuantities,
} from '../../../../lib/estimate/formatEvidence';
import { resolveSources } from '../../../../store/estimate/evidence';
import { SOURCE_KINDS } from '../../../../store/estimate/sources/sourceKinds';
import { createBand, ListBlock, ListNote, RowList } from '../RowList';

/** A source without measurements is listed only when it is one of linkedSources. */
function listItems(sourceIndex, linkedSources, query) {
  const searchText = query.trim().toLowerCase();
  const isMatch = ({ name, evidence }) =>
    `${name} ${evidence[0]?.locationNames.join(' ') ?? ''}`.toLowerCase().includes(searchText);
  return Object.entries(SOURCE_KINDS).flatMap(([kind, { title }]) => {
    const sources = [...new Set(sourceIndex[kind].values())]
      .filter((source) => source.evidence.length > 0 || linkedSources.includes(source))
      .filter(isMatch);
    if (sources.length === 0) return [];
    return [
      createBand(kind, title),
      ...sources.map((source) => ({ type: 'source', key: `${kind} ${source.id}`, kind, source })),
    ];
  });
}

/** Lists every source of a quantity. value is a line's quantitySources. */
export function SourcePicker({ sourceIndex, value, onChange }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const [initialValue] = useState(value);
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => listItems(sourceIndex, resolveSources(sourceIndex, initialValue), query),
    [sourceIndex, initialValue, query],
  );

  if (items.length === 0 && query === '') {
    return (
      <EmptyState
        icon="analytics-outline"
        title="No takeoffs yet"
        message="Measure a sheet or the map first, then choose the measurements here."
        actionLabel="Open the sheets"
        onAction={() => navigation.navigate('ProjectHome')}
      />
    );
  }

  function renderRow({ kind, source }) {
    const otherSources = value.filter((entry) => sourceIndex[entry.kind]?.get(entry.id) !== source);
    const quantities = formatEvidenceQuantities(source.evidence, units);
    return (
      <CheckRow
        title={source.name}
        subtitle={[quantities, describeEvidence(source.evidence)].filter(Boolean).join(' · ')}
        isChecked={otherSources.length < value.length}
        onChange={(isChecked) =>
          onChange(isChecked ? [...value, { kind, id: source.id }] : otherSources)
        }
      />
    );
  }

  return (
    <RowList
      items={items}
      renderRow={renderRow}
      header={
        <ListBlock>
          <SearchField placeholder="Search takeoffs" value={query} onChangeText={setQuery} />
        </ListBlock>
      }
      footer={
        <ListNote>
          {items.length === 0
            ? 'No takeoff matches your search.'
            : 'A group or a scope also includes what you add to it later. A measurement counts once, however often it is selected.'}
        </ListNote>
      }
    />
  );
}
