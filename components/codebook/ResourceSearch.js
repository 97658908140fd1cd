import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { searchRecords } from '../../lib/codebook/searchRecords';
import { formatNumber } from '../../lib/units/formatNumber';
import { Divider } from '../Card';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

const MAX_SHOWN_COUNT = 25;
/** Keeps the sheet from changing height with each letter typed. */
const RESULTS = { minHeight: 280 };
const PADDED = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md };

/** A search field, children and the first results, for a bottom sheet. Priced resources come first. */
export function ResourceSearch({ resources, emptyMessage, renderResource, children }) {
  const [query, setQuery] = useState('');
  const matches = searchRecords(resources, query);
  const shownMatches = [
    ...matches.filter(({ rate }) => rate !== null),
    ...matches.filter(({ rate }) => rate === null),
  ].slice(0, MAX_SHOWN_COUNT);

  function getFootnote() {
    if (resources.length === 0) return emptyMessage;
    if (matches.length === 0) return 'Nothing matches. Try fewer words.';
    const hiddenCount = matches.length - shownMatches.length;
    return hiddenCount > 0 ? `${formatNumber(hiddenCount)} more. Search to narrow the list.` : '';
  }

  return (
    <>
      <View style={PADDED}>
        <SearchField
          placeholder="Search code or description"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <View style={RESULTS}>
        {children}
        {shownMatches.map((resource, index) => (
          <View key={`${resource.id}/${index}`}>
            <Divider />
            {renderResource(resource)}
          </View>
        ))}
        <Text color="secondary" style={PADDED}>
          {getFootnote()}
        </Text>
      </View>
    </>
  );
}
