import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { THUMBNAIL } from './thumbnailStyle';

const ORDER_BADGE = { position: 'absolute', top: 0, left: 0 };
const SUMMARY = { paddingHorizontal: SPACING.gutter };

/**
 * selectedIds keeps the order in which sheets were checked, and isOrdered shows that order. header
 * is an element above the list.
 */
export function SheetChecklist({
  sheets,
  selectedIds,
  isOrdered,
  describeSheet,
  header,
  onChange,
}) {
  const isAllSelected = selectedIds.length === sheets.length;
  const renderSheet = ({ item: sheet }) => (
    <CheckRow
      title={sheet.name}
      subtitle={describeSheet(sheet)}
      trailing={
        <View>
          <SheetThumbnail sheet={sheet} style={THUMBNAIL} />
          {isOrdered && selectedIds.includes(sheet.id) && (
            <View style={ORDER_BADGE}>
              <Badge tone="info" label={String(selectedIds.indexOf(sheet.id) + 1)} />
            </View>
          )}
        </View>
      }
      isChecked={selectedIds.includes(sheet.id)}
      onChange={(isChecked) =>
        onChange(
          isChecked ? [...selectedIds, sheet.id] : selectedIds.filter((id) => id !== sheet.id),
        )
      }
    />
  );
  return (
    <FlashList
      data={sheets}
      extraData={selectedIds}
      keyExtractor={(sheet) => sheet.id}
      renderItem={renderSheet}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          <Row style={SUMMARY}>
            <Fill>
              <Text
                variant="captionMedium"
                color="secondary"
              >{`${selectedIds.length} of ${sheets.length} selected`}</Text>
            </Fill>
            <Button
              variant="link"
              label={isAllSelected ? 'Clear' : 'Select all'}
              onPress={() => onChange(isAllSelected ? [] : sheets.map(({ id }) => id))}
            />
          </Row>
          <Divider />
        </>
      }
    />
  );
}
