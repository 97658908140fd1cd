import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useProject } from '../contexts/useProject';
import { useStyles } from '../contexts/useTheme';
import { filterSheets } from '../lib/sheets/filterSheets';
import { listCurrentSheets } from '../store/sheets/selectors';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SheetThumbnail } from './SheetThumbnail';
import { Text } from './Text';

const ROWS_PER_PAGE = 40;
const MIN_SHEETS_FOR_SEARCH = 8;

/** A sheet's thumbnail, number and title. Other props go to the ListRow. */
export function SheetRow({ sheet, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      title={sheet.name}
      subtitle={sheet.title}
      leading={<SheetThumbnail sheet={sheet} style={styles.thumbnail} />}
      {...props}
    />
  );
}

function SheetRows({ sheets, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const matches = filterSheets(sheets, query);
  return (
    <>
      {sheets.length >= MIN_SHEETS_FOR_SEARCH && (
        <View style={styles.inset}>
          <SearchField placeholder="Sheet number or title" value={query} onChangeText={setQuery} />
        </View>
      )}
      {matches.slice(0, rowCount).map((sheet) => (
        <SheetRow
          key={sheet.id}
          sheet={sheet}
          trailing={sheet.id === selectedId && <Icon name="checkmark" color="accent" />}
          onPress={() => onSelect(sheet)}
        />
      ))}
      {matches.length === 0 && (
        <Text color="muted" style={styles.inset}>
          No sheet matches.
        </Text>
      )}
      {matches.length > rowCount && (
        <Button
          variant="link"
          label="Show more sheets"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

/** sheets defaults to the open project's current sheets. onClose runs before onSelect(sheet). */
export function SheetPicker({ title = 'Sheets', sheets, selectedId, onSelect, onClose }) {
  const currentSheets = useProject(listCurrentSheets);
  return (
    <BottomSheet title={title} isFlush onClose={onClose}>
      <SheetRows
        sheets={sheets ?? currentSheets ?? []}
        selectedId={selectedId}
        onSelect={(sheet) => {
          onClose();
          onSelect(sheet);
        }}
      />
    </BottomSheet>
  );
}

const createStyles = (colors) => ({
  inset: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  thumbnail: {
    width: 66,
    height: 44,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
});
