import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { PromptDialog } from '../../../components/PromptDialog';
import { Screen } from '../../../components/Screen';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { formatDate } from '../../../lib/formatDate';
import { formatCount } from '../../../lib/units/formatNumber';
import { addAddendum } from '../../../store/revisions/addendumCommands';
import {
  countUnviewedRegions,
  listAddendumSummaries,
  listPendingPairs,
  suggestAddendumName,
} from '../../../store/revisions/selectors';
import { AddendumActions } from '../components/AddendumActions';
import { listAppliedBadges } from '../components/pairBadges';
import { PairRow } from '../components/PairRow';
import { useAddendumImport } from '../hooks/useAddendumImport';

const LIST_CONTENT = { paddingBottom: FLOATING_BUTTON_CLEARANCE };
const ACKNOWLEDGE_LABEL = 'Add an addendum with no sheets';

/** Returns the [name, params] of what a sheet needs next: its changes, then its takeoffs. */
function getNextRoute({ sheet, previousSheet, comparison, isCurrent, changedMeasurementIds }) {
  if (isCurrent && changedMeasurementIds.length > 0 && countUnviewedRegions(comparison) === 0)
    return ['TakeoffList', { measurementIds: changedMeasurementIds }];
  return [previousSheet ? 'CompareRevisions' : 'SheetViewer', { sheetId: sheet.id }];
}

function AddendumHeader({ addendum, pairs, onOpenMenu }) {
  const styles = useStyles(createStyles);
  const sheetText = pairs.length > 0 ? formatCount(pairs.length, 'sheet') : 'No sheets';
  return (
    <Row style={styles.header}>
      <Fill>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {addendum.name}
        </Text>
        <Text
          variant="caption"
          color="muted"
        >{`${formatDate(addendum.createdAt)} · ${sheetText} · Listed on the bid`}</Text>
      </Fill>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${addendum.name}`}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

function SheetMenu({ navigation, pair, onClose }) {
  const { sheet, previousSheet, isCurrent, changedMeasurementIds: measurementIds } = pair;
  const openRoute =
    (name, { id }) =>
    () =>
      navigation.navigate(name, { sheetId: id });
  return (
    <ActionMenu
      title={sheet.name}
      subtitle={sheet.title}
      onClose={onClose}
      actions={[
        previousSheet && {
          label: 'Compare revisions',
          icon: 'git-compare-outline',
          onPress: openRoute('CompareRevisions', sheet),
        },
        isCurrent &&
          measurementIds.length > 0 && {
            label: 'Review changed takeoffs',
            icon: 'checkmark-done-outline',
            onPress: () => navigation.navigate('TakeoffList', { measurementIds }),
          },
        {
          label: 'Open this revision',
          icon: 'document-outline',
          onPress: openRoute('SheetViewer', sheet),
        },
        previousSheet &&
          !previousSheet.deletedAt && {
            label: 'Open the earlier revision',
            icon: 'time-outline',
            onPress: openRoute('SheetViewer', previousSheet),
          },
      ]}
    />
  );
}

export function AddendaScreen({ navigation }) {
  const projectName = useProject((project) => project.info.name);
  const summaries = useProject(listAddendumSummaries);
  const pendingCount = useProject((project) => listPendingPairs(project).length);
  const suggestedName = useProject(suggestAddendumName);
  const { runCommand } = useCommands();
  const { importPages, importDialog } = useAddendumImport();
  const [menuAddendum, setMenuAddendum] = useState(null);
  const [menuPair, setMenuPair] = useState(null);
  const [isAcknowledging, setIsAcknowledging] = useState(false);

  const openPendingPages = () => navigation.navigate('ConfirmAddendum');
  const startAcknowledging = () => setIsAcknowledging(true);

  async function startAddendum() {
    if (await importPages()) openPendingPages();
  }

  function renderItem({ item }) {
    if (item.addendum)
      return <AddendumHeader {...item} onOpenMenu={() => setMenuAddendum(item.addendum)} />;

    return (
      <PairRow
        sheet={item.sheet}
        badges={listAppliedBadges(item)}
        onPress={() => navigation.navigate(...getNextRoute(item))}
        onOpenMenu={() => setMenuPair(item)}
      />
    );
  }

  return (
    <Screen title="Addenda" subtitle={projectName}>
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(pendingCount, 'imported sheet')} not applied yet`}
          actionLabel="Review"
          onAction={openPendingPages}
        />
      )}
      {summaries.length === 0 ? (
        <EmptyState
          icon="git-compare-outline"
          title="No addenda yet"
          message="Import the revised sheets. Your takeoffs carry over, and the ones that a change touches are marked for review."
          actionLabel="Import addendum"
          onAction={startAddendum}
        >
          <Button variant="link" label={ACKNOWLEDGE_LABEL} onPress={startAcknowledging} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={summaries.flatMap((summary) => [summary, ...summary.pairs])}
            keyExtractor={({ addendum, sheet }) => (addendum ?? sheet).id}
            getItemType={({ addendum }) => (addendum ? 'addendum' : 'sheet')}
            renderItem={renderItem}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={
              <>
                <Divider />
                <Button variant="link" label={ACKNOWLEDGE_LABEL} onPress={startAcknowledging} />
              </>
            }
            contentContainerStyle={LIST_CONTENT}
          />
          <FloatingButton label="Import addendum" onPress={startAddendum} />
        </>
      )}
      {menuPair && (
        <SheetMenu navigation={navigation} pair={menuPair} onClose={() => setMenuPair(null)} />
      )}
      <AddendumActions addendum={menuAddendum} onClose={() => setMenuAddendum(null)} />
      {isAcknowledging && (
        <PromptDialog
          title="Acknowledge an addendum"
          message="For one that changes no drawings. The bid lists it by name."
          label="Name"
          initialValue={suggestedName}
          confirmLabel="Acknowledge"
          onSubmit={(name) => runCommand(addAddendum, { name })}
          onClose={() => setIsAcknowledging(false)}
        />
      )}
      {importDialog}
    </Screen>
  );
}

const createStyles = (colors) => ({
  header: {
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: colors.section,
  },
});
