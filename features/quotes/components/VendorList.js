import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { filterVendors } from '../../../lib/quotes/vendors';
import { listVendors } from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';

const MIN_SEARCHABLE_COUNT = 8;
const PADDED = { padding: SPACING.gutter };
const CONTENT = { paddingBottom: FLOATING_BUTTON_CLEARANCE };

/** Lists the vendors with renderVendor(vendor), below an optional header. A long list has a search field. */
export function VendorList({ header, renderVendor }) {
  const vendors = listVendors(useQuoteData());
  const [query, setQuery] = useState('');
  const isSearchable = vendors.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <FlashList
      data={filterVendors(vendors, query)}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT}
      renderItem={({ item }) => (
        <View>
          {renderVendor(item)}
          <Divider />
        </View>
      )}
      ListHeaderComponent={
        <Stack style={(header || isSearchable) && PADDED}>
          {header}
          {isSearchable && (
            <SearchField placeholder="Search name or trade" value={query} onChangeText={setQuery} />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <Text color="muted" align="center" style={PADDED}>
          {query ? 'No vendor matches that search.' : 'Add the suppliers and subs you want to ask.'}
        </Text>
      }
    />
  );
}
