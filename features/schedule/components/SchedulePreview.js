import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { navigateToTab } from '../../../components/navigateToTab';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { TablePreviewScreen } from '../../../components/tableImport/TablePreviewScreen';
import { TableSummary } from '../../../components/tableImport/TableSummary';
import { useCommands } from '../../../components/useCommands';
import { useAppStore } from '../../../contexts/useAppStore';
import { formatCount } from '../../../lib/units/formatNumber';
import { createCheckpointStore } from '../../../store/checkpoints/createCheckpointStore';
import { importScheduleInSteps, reviseScheduleInSteps } from '../../../store/schedule/commands';
import { FIELD_LABELS } from '../itemLabels';
import { useScheduleRevision } from '../useScheduleRevision';
import { RevisionList } from './RevisionList';
import { ScheduleItemList } from './ScheduleItemList';

const MODES = [
  { value: 'revise', label: 'Revises my schedule' },
  { value: 'add', label: 'Adds more items' },
];

export function SchedulePreview({ tableImport }) {
  const navigation = useNavigation();
  const { runCommandInSlices } = useCommands();
  const { createCheckpoint } = useAppStore(createCheckpointStore).actions;
  const { content, overrides } = tableImport.table;
  const { items, skippedRows } = content;
  const { canRevise, mode, setMode, revision, questions, answers, answerQuestion } =
    useScheduleRevision(content);
  const [tab, setTab] = useState('items');
  const [alternateChoices, setAlternateChoices] = useState(new Map());
  const sections = useMemo(
    () =>
      content.sections.map((section) => ({
        ...section,
        isAlternate: alternateChoices.get(section.name) ?? section.isAlternate,
      })),
    [content, alternateChoices],
  );
  const isRevising = mode === 'revise';
  const itemCountText = formatCount(items.length, 'item');

  async function applySchedule({ signal }) {
    if (isRevising) {
      await createCheckpoint('Before a revised schedule');
      await runCommandInSlices(
        reviseScheduleInSteps,
        { revision, sections },
        { signal, undoMessage: 'Schedule revised' },
      );
    } else {
      await runCommandInSlices(
        importScheduleInSteps,
        { items, sections },
        { signal, undoMessage: `Imported ${itemCountText}` },
      );
    }
    navigateToTab(navigation, 'Estimate', { tab: 'lines' });
  }

  function getMainAction() {
    const onPress = () => tableImport.runTask('Updating the estimate', applySchedule);
    if (!isRevising) return { label: `Import ${itemCountText}`, onPress };
    if (tab !== 'changes') return { label: 'Review changes', onPress: () => setTab('changes') };
    if (revision.unansweredCount === 0) return { label: 'Apply revision', onPress };
    return { label: `${formatCount(revision.unansweredCount, 'item')} to match`, isDisabled: true };
  }

  return (
    <TablePreviewScreen
      title="Owner schedule"
      tableImport={tableImport}
      fieldLabels={FIELD_LABELS}
      tab={tab}
      extraTab={isRevising && { value: 'changes', label: 'Changes' }}
      onChangeTab={setTab}
      footer={<Button isDisabled={items.length === 0} {...getMainAction()} />}
    >
      {tab === 'items' && (
        <ScheduleItemList
          items={items}
          sections={sections}
          onChangeAlternate={(name, isAlternate) =>
            setAlternateChoices(new Map(alternateChoices).set(name, isAlternate))
          }
          header={
            <TableSummary tableImport={tableImport} fieldLabels={FIELD_LABELS} onShowTab={setTab}>
              {(overrides.ignoresHeadings ||
                skippedRows.some(({ reason }) => reason === 'section')) && (
                <RowCard>
                  <SwitchRow
                    title="Make scopes from heading rows"
                    isOn={!overrides.ignoresHeadings}
                    onChange={(isOn) => tableImport.changeOverrides({ ignoresHeadings: !isOn })}
                  />
                </RowCard>
              )}
              {canRevise && (
                <SegmentedControl
                  label="This file"
                  options={MODES}
                  value={mode}
                  onChange={setMode}
                />
              )}
            </TableSummary>
          }
        />
      )}
      {tab === 'changes' && (
        <RevisionList
          revision={revision}
          questions={questions}
          answers={answers}
          onAnswer={answerQuestion}
        />
      )}
    </TablePreviewScreen>
  );
}
