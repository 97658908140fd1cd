import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { Divider } from '../../../components/Card';
import { ResourceRow } from '../../../components/codebook/ResourceRow';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { searchRecords } from '../../../lib/codebook/searchRecords';

const CONTENT = { paddingBottom: FLOATING_BUTTON_CLEARANCE };

export function ResourceList({ resources, query, onOpen, onOpenMenu }) {
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchRecords(resources, deferredQuery),
    [resources, deferredQuery],
  );
  if (matches.length === 0)
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        message="Try fewer words, or part of a code."
      />
    );
  return (
    <FlashList
      // A new search starts at the top.
      key={deferredQuery}
      data={matches}
      contentContainerStyle={CONTENT}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <ResourceRow
          resource={item}
          onPress={() => onOpen(item)}
          onOpenMenu={() => onOpenMenu(item)}
        />
      )}
    />
  );
}
