import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionBand } from '../../../components/Section';
import { SheetRow } from '../../../components/SheetPicker';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { filterSheets } from '../../../lib/sheets/filterSheets';
import { formatCount } from '../../../lib/units/formatNumber';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { MAX_MATCH_COUNT, useSheetSearch } from '../hooks/useSheetSearch';

const SEARCH = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md };

function describeSearch(search, sheetCount) {
  if (!search) return formatCount(sheetCount, 'sheet');
  if (search.matches.length === MAX_MATCH_COUNT) return `First ${MAX_MATCH_COUNT} matches`;
  const matchText = formatCount(search.matches.length, 'match', 'matches');
  return search.isDone
    ? matchText
    : `${matchText} in ${search.searchedCount} of ${sheetCount} sheets`;
}

/** Returns the list's rows. Sheets found by number or title come before the text that cites them. */
function listRows(namedSheets, matches) {
  const matchRows = matches.map((match) => ({ type: 'match', ...match }));
  if (namedSheets.length === 0) return matchRows;
  return [
    { type: 'band', title: 'Sheets' },
    ...namedSheets.map((sheet) => ({ type: 'sheet', sheet })),
    ...(matches.length > 0 ? [{ type: 'band', title: 'Text on sheets' }, ...matchRows] : []),
  ];
}

export function SheetSearchScreen({ navigation }) {
  const sheets = useProject(listCurrentSheets);
  const [query, setQuery] = useState('');
  const search = useSheetSearch(sheets, query);
  const rows = search ? listRows(filterSheets(sheets, query), search.matches) : [];

  function renderRow({ item: { type, title, sheet, text, box, focusBox } }) {
    if (type === 'band') return <SectionBand title={title} />;
    const openSheet = () =>
      navigation.navigate('SheetViewer', { sheetId: sheet.id, focusBox, highlightBox: box });
    if (type === 'sheet') return <SheetRow hasChevron sheet={sheet} onPress={openSheet} />;
    return (
      <ListRow
        hasChevron
        title={text}
        subtitle={[sheet.name, sheet.title].filter(Boolean).join(' · ')}
        onPress={openSheet}
      />
    );
  }

  return (
    <Screen
      title="Search the plans"
      subtitle={describeSearch(search, sheets.length)}
      headerContent={
        <Stack gap="sm" style={SEARCH}>
          <SearchField
            autoFocus
            placeholder="Text on any sheet"
            value={query}
            onChangeText={setQuery}
          />
          {search && !search.isDone && (
            <ProgressBar
              label="Searching"
              fraction={search.searchedCount / Math.max(1, sheets.length)}
            />
          )}
        </Stack>
      }
    >
      {search?.isDone && search.textlessCount > 0 && (
        <Banner
          message={`${formatCount(search.textlessCount, 'sheet has', 'sheets have')} no searchable text, as with scans.`}
        />
      )}
      {!search && (
        <EmptyState
          icon="search-outline"
          title="Find a sheet, note or tag"
          message="Type two or more characters, then tap a match to go to it."
        />
      )}
      {search?.isDone && rows.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No matches"
          message="Try fewer words. Drawings often abbreviate."
        />
      )}
      {rows.length > 0 && (
        <FlashList
          data={rows}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={Divider}
          getItemType={({ type }) => type}
          renderItem={renderRow}
        />
      )}
    </Screen>
  );
}
