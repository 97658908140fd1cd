import { useState } from 'react';
import { CardList, CardListRow } from '../../../components/CardList';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { filterVendors } from '../../../lib/quotes/vendors';
import { listVendors } from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';

const MIN_SEARCHABLE_COUNT = 8;
const HEADER = { paddingBottom: SPACING.sm };
const MESSAGE = { padding: SPACING.gutter };

/** Lists the vendors with renderVendor(vendor), below an optional header. A long list has a search field. */
export function VendorList({ header, renderVendor }) {
  const vendors = listVendors(useQuoteData());
  const [query, setQuery] = useState('');
  const isSearchable = vendors.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const shownVendors = filterVendors(vendors, query);
  return (
    <CardList
      data={shownVendors}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardListRow isFirst={index === 0} isLast={index === shownVendors.length - 1}>
          {renderVendor(item)}
        </CardListRow>
      )}
      ListHeaderComponent={
        <Stack style={(header || isSearchable) && HEADER}>
          {header}
          {isSearchable && (
            <SearchField placeholder="Search name or trade" value={query} onChangeText={setQuery} />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <Text color="muted" align="center" style={MESSAGE}>
          {query ? 'No vendor matches that search.' : 'Add the suppliers and subs you want to ask.'}
        </Text>
      }
    />
  );
}
