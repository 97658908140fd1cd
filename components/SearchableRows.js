import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { formatNumber } from '../lib/units/formatNumber';
import { Divider } from './Card';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 25;
/** Keeps the sheet from changing height with each letter typed. */
const RESULTS = { minHeight: 280 };
const PADDED = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md };

/**
 * A search field, children and the first rows of listMatches(query), for a bottom sheet, whose
 * content is not virtualized. emptyMessage shows when nothing matches a blank query.
 */
export function SearchableRows({ placeholder, emptyMessage, listMatches, renderRow, children }) {
  const [query, setQuery] = useState('');
  const matches = listMatches(query);

  function getFootnote() {
    if (matches.length === 0)
      return query.trim() === '' ? emptyMessage : 'Nothing matches. Try fewer words.';
    const hiddenCount = matches.length - MAX_SHOWN_COUNT;
    return hiddenCount > 0 ? `${formatNumber(hiddenCount)} more. Search to narrow the list.` : '';
  }

  return (
    <>
      <View style={PADDED}>
        <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
      </View>
      <View style={RESULTS}>
        {children}
        {matches.slice(0, MAX_SHOWN_COUNT).map((match, index) => (
          <View key={`${match.id}/${index}`}>
            <Divider />
            {renderRow(match)}
          </View>
        ))}
        <Text color="secondary" style={PADDED}>
          {getFootnote()}
        </Text>
      </View>
    </>
  );
}
