import { FlashList } from '@shopify/flash-list';
import { Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { NoPlansState } from '../../../components/NoPlansState';
import { SectionBand } from '../../../components/Section';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { RADIUS } from '../../../constants/theme';

const THUMBNAIL = { width: 72, height: 48, borderRadius: RADIUS.badge };

/** Chooses a sheet or a file to work from. describeSheet(sheet) returns ListRow props. */
export function SourceList({ heading, sheets, describeSheet, onSelect }) {
  if (sheets.length === 0) return <NoPlansState message="Import a PDF or an image first." />;
  return (
    <FlashList
      data={sheets}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<SectionBand title={heading} />}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ListRow
          leading={<SheetThumbnail sheet={item} style={THUMBNAIL} />}
          hasChevron
          onPress={() => onSelect(item)}
          {...describeSheet(item)}
        />
      )}
    />
  );
}
