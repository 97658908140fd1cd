import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList, CardListRow } from '../../../components/CardList';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ProgressDialog } from '../../../components/Progress';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTask } from '../../../components/useTask';
import { TRASH_RETENTION_DAYS } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../contexts/useAppStore';
import { formatCount } from '../../../lib/units/formatNumber';
import { createTrashClockStore } from '../../../store/trash/createTrashClockStore';
import { computeDaysLeft } from '../../../store/trash/retention';

const ROW_FOOTER = { marginTop: -SPACING.sm, paddingHorizontal: SPACING.gutter };

function formatDaysLeft(daysLeft) {
  return daysLeft === 0 ? 'Deleting soon' : `${formatCount(daysLeft, 'day')} left`;
}

function TrashRow({ item, describeItem, onRestore, onOpenMenu }) {
  const spans = useAppState(createTrashClockStore, (state) => state.value.spans);
  const { title, detail, leading } = describeItem(item);
  return (
    <>
      <ListRow
        title={title}
        subtitle={detail}
        leading={leading}
        onOpenMenu={() => onOpenMenu(item)}
      />
      <Row style={ROW_FOOTER}>
        <Fill>
          <Text variant="caption" color="muted">
            {formatDaysLeft(computeDaysLeft(item.deletedAt, spans))}
          </Text>
        </Fill>
        <Button
          variant="link"
          icon="arrow-undo-outline"
          label="Restore"
          aria-label={`Restore ${title}`}
          onPress={() => onRestore(item)}
        />
      </Row>
    </>
  );
}

/**
 * items is [{ id, deletedAt }], and describeItem(item) returns { title, detail, leading }.
 * describeLoss(items) names what a purge removes. onPurge(items) returns a promise.
 */
export function TrashList({ items, describeItem, emptyMessage, describeLoss, onRestore, onPurge }) {
  const [menuItem, setMenuItem] = useState(null);
  const [itemsToPurge, setItemsToPurge] = useState(null);
  const { progress, runTask } = useTask();

  if (items.length === 0)
    return <EmptyState icon="trash-outline" title="Trash is empty" message={emptyMessage} />;

  const purgeSubject =
    itemsToPurge?.length === 1
      ? `“${describeItem(itemsToPurge[0]).title}”`
      : `all ${items.length} items`;
  return (
    <>
      <Banner
        tone="neutral"
        message={`Items are deleted for good after ${TRASH_RETENTION_DAYS} days.`}
        actionLabel="Empty Trash"
        onAction={() => setItemsToPurge(items)}
      />
      <CardList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardListRow isFirst={index === 0} isLast={index === items.length - 1}>
            <TrashRow
              item={item}
              describeItem={describeItem}
              onRestore={onRestore}
              onOpenMenu={setMenuItem}
            />
          </CardListRow>
        )}
      />
      {menuItem && (
        <ActionMenu
          title={describeItem(menuItem).title}
          onClose={() => setMenuItem(null)}
          actions={[
            { label: 'Restore', icon: 'arrow-undo-outline', onPress: () => onRestore(menuItem) },
            {
              label: 'Delete permanently',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setItemsToPurge([menuItem]),
            },
          ]}
        />
      )}
      {itemsToPurge && (
        <ConfirmDialog
          title={`Delete ${purgeSubject} permanently?`}
          message={`${describeLoss(itemsToPurge)} This can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          onClose={() => setItemsToPurge(null)}
          onConfirm={() => runTask('Deleting', () => onPurge(itemsToPurge))}
        />
      )}
      {progress && <ProgressDialog title={progress.title} />}
    </>
  );
}
