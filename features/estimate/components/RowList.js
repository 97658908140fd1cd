import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Divider } from '../../../components/Card';
import { SectionBand } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FORM_MAX_WIDTH, SPACING } from '../../../constants/theme';

const KEYBOARD_CLEARANCE = 64;
const CENTERED = { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' };
const PADDED = { padding: SPACING.gutter };
/** Rows that appear at the top of the list must be shown, not scrolled past. */
const KEEP_SCROLL_OFFSET = { disabled: true };

const getKey = (item) => item.key;
const getType = (item) => item.type;

function ScrollComponent(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

/** Returns the item for a band above a run of rows. */
export function createBand(key, title, value) {
  return { type: 'band', key: `band ${key}`, title, value };
}

/**
 * A long list of items, each { key, type }. renderRow(item) draws all but those of createBand.
 * It is as wide as a form, or with isTable as wide as the window.
 */
export function RowList({ items, renderRow, header, footer, isTable = false }) {
  const widthStyle = isTable ? undefined : CENTERED;
  const renderItem = ({ item }) => (
    <View style={widthStyle}>
      {item.type === 'band' ? (
        <SectionBand title={item.title} value={item.value} />
      ) : (
        <>
          {renderRow(item)}
          <Divider />
        </>
      )}
    </View>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={renderItem}
      ListHeaderComponent={<View style={widthStyle}>{header}</View>}
      ListFooterComponent={<View style={widthStyle}>{footer}</View>}
      renderScrollComponent={ScrollComponent}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** Padded content in the header or footer of a RowList. */
export function ListBlock({ children }) {
  return <Stack style={PADDED}>{children}</Stack>;
}

export function ListNote({ children }) {
  return (
    <View style={PADDED}>
      <Text variant="caption" color="muted">
        {children}
      </Text>
    </View>
  );
}
