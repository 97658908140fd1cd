import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ProgressDialog } from '../../../components/Progress';
import { PromptDialog } from '../../../components/PromptDialog';
import { Screen } from '../../../components/Screen';
import { useTask } from '../../../components/useTask';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject, useProjectStore } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { parseAddendumName } from '../../../store/revisions/addendumCommands';
import { applyPendingAddendum, discardPendingPages } from '../../../store/revisions/addendumTasks';
import { listPendingPairs, suggestAddendumName } from '../../../store/revisions/selectors';
import { listPendingBadges } from '../components/pairBadges';
import { PairRow } from '../components/PairRow';
import { PendingPageActions } from '../components/PendingPageActions';
import { useAddendumImport } from '../hooks/useAddendumImport';

function describePairs(pairs) {
  const revisedCount = pairs.filter(({ previousSheet }) => previousSheet).length;
  const skippedCount = pairs.filter(({ sheet }) => sheet.isSkipped).length;
  return [
    [revisedCount, 'revised'],
    [pairs.length - revisedCount - skippedCount, 'new'],
    [skippedCount, 'left out'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, word]) => `${count} ${word}`)
    .join(' · ');
}

function PairsBanner({ navigation, pairs, onReadPages }) {
  const unreadCount = pairs.filter(({ sheet }) => sheet.nameSource === 'pending').length;
  const unalignedPair = pairs.find(({ comparison }) => comparison?.alignment === 'failed');
  if (unreadCount > 0)
    return (
      <Banner
        tone="warning"
        message={`${formatCount(unreadCount, 'sheet number')} not read yet`}
        actionLabel="Read"
        onAction={onReadPages}
      />
    );
  if (!unalignedPair)
    return <Banner message="Check each pair. Nothing counts until you apply the addendum." />;
  return (
    <Banner
      tone="warning"
      message={`${unalignedPair.sheet.name} doesn’t line up with the current sheet. Applied as is, its takeoffs all need review, and it must be placed again on roll plots and the map.`}
      actionLabel="Align"
      onAction={() => navigation.navigate('AlignRevisions', { sheetId: unalignedPair.sheet.id })}
    />
  );
}

export function ConfirmAddendumScreen({ navigation }) {
  const services = useServices();
  const projectStore = useProjectStore();
  const pairs = useProject(listPendingPairs);
  const fileNames = pairs.map(({ sheet }) => sheet.fileName);
  const suggestedName = useProject((project) => suggestAddendumName(project, fileNames));
  const { showToast, showError } = useToast();
  const { progress, runTask } = useTask();
  const { importPages, readPages, importDialog } = useAddendumImport();
  const [menuPair, setMenuPair] = useState(null);
  const [dialogName, setDialogName] = useState(null);
  const [typedName, setTypedName] = useState(null);
  const closeDialog = () => setDialogName(null);

  /** Throws for an invalid name, which the dialog shows. The work goes on after it closes. */
  function startApplying(text) {
    const name = parseAddendumName(projectStore.getState().project, text);
    setTypedName(name);
    runTask(`Applying ${name}`, async (task) => {
      const { isApplied } = await applyPendingAddendum(services, name, task);
      showToast(
        isApplied ? `${name} applied` : 'Not applied yet. Check the sheets that are not aligned.',
      );
      if (isApplied) navigation.goBack();
    });
  }

  function discardPages() {
    discardPendingPages(services).catch(showError);
    navigation.goBack();
  }

  if (pairs.length === 0) {
    return (
      <Screen title="Confirm sheets">
        <EmptyState
          icon="checkmark-circle-outline"
          title="No sheets to confirm"
          message="Imported sheets wait here until you apply their addendum."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Confirm sheets"
      subtitle={describePairs(pairs)}
      actions={
        <>
          <IconButton icon="add" label="Add files" onPress={importPages} />
          <IconButton
            icon="trash-outline"
            label="Discard these sheets"
            onPress={() => setDialogName('discard')}
          />
        </>
      }
      footer={<Button label="Apply addendum" onPress={() => setDialogName('apply')} />}
    >
      <FlashList
        data={pairs}
        keyExtractor={({ sheet }) => sheet.id}
        ListHeaderComponent={
          <PairsBanner navigation={navigation} pairs={pairs} onReadPages={readPages} />
        }
        ItemSeparatorComponent={Divider}
        ListFooterComponent={Divider}
        renderItem={({ item }) => (
          <PairRow
            sheet={item.sheet}
            badges={listPendingBadges(item)}
            onPress={() => setMenuPair(item)}
            onOpenMenu={() => setMenuPair(item)}
          />
        )}
      />
      <PendingPageActions pair={menuPair} onClose={() => setMenuPair(null)} />
      {dialogName === 'apply' && !progress && (
        <PromptDialog
          title="Name the addendum"
          message="The bid acknowledges it by this name. You can undo it later from Addenda."
          label="Name"
          initialValue={typedName ?? suggestedName}
          confirmLabel="Apply"
          onSubmit={startApplying}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'discard' && (
        <ConfirmDialog
          isDestructive
          title={`Discard ${formatCount(pairs.length, 'imported sheet')}?`}
          message="The current sheets and their takeoffs stay as they are."
          confirmLabel="Discard"
          onConfirm={discardPages}
          onClose={closeDialog}
        />
      )}
      {progress ? <ProgressDialog {...progress} /> : importDialog}
    </Screen>
  );
}
