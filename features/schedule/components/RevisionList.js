import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { ListRow } from '../../../components/ListRow';
import { SectionBand } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { formatCount, formatNumber } from '../../../lib/units/formatNumber';
import { describeChanges, formatItemQuantity, formatItemReference } from '../itemLabels';
import { ScheduleItemRow } from './ScheduleItemList';

const HEADER = { padding: SPACING.gutter };

function QuestionRow({ question: { item, candidates }, answer, onAnswer }) {
  const getChoiceProps = (entryId) => ({
    role: 'radio',
    isChecked: answer === entryId,
    onChange: () => onAnswer(item.rowNumber, entryId),
  });
  return (
    <View role="radiogroup" aria-label={`Match for ${item.description}`}>
      <ScheduleItemRow item={item} />
      {candidates.map((entry) => (
        <CheckRow
          key={entry.id}
          title={`Same as ${entry.description}`}
          subtitle={[formatItemReference(entry), formatItemQuantity(entry)]
            .filter(Boolean)
            .join(' · ')}
          {...getChoiceProps(entry.id)}
        />
      ))}
      <CheckRow title="A new item" {...getChoiceProps(null)} />
    </View>
  );
}

function toListRows(title, kind, values) {
  return values.length === 0
    ? []
    : [{ kind: 'band', title, count: values.length }, ...values.map((value) => ({ kind, value }))];
}

/** What a revised schedule adds, changes and removes, after the matches that the user must choose. */
export function RevisionList({ revision, questions, answers, onAnswer }) {
  const { added, changed, removed, kept } = revision;
  const rows = [
    ...toListRows('Which line is this?', 'question', questions),
    ...toListRows('Changed', 'change', changed),
    ...toListRows('Added, unpriced', 'item', added),
    ...toListRows('Removed, goes to Trash', 'item', removed),
  ];

  function renderRow({ item: { kind, title, count, value } }) {
    if (kind === 'band') return <SectionBand title={title} value={formatNumber(count)} />;
    if (kind === 'item') return <ScheduleItemRow item={value} />;
    if (kind === 'change')
      return <ListRow title={value.item.description} subtitle={describeChanges(value)} />;
    return (
      <QuestionRow question={value} answer={answers[value.item.rowNumber]} onAnswer={onAnswer} />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Stack gap="xs" style={HEADER}>
          <Text variant="bodyMedium">
            {rows.length === 0
              ? 'Nothing has changed'
              : `${changed.length} changed · ${added.length} added · ${removed.length} removed`}
          </Text>
          <Text variant="caption" color="secondary">
            {formatCount(kept.length, 'line keeps its', 'lines keep their')} prices. A line with a
            new quantity, unit or description is marked for review.
          </Text>
        </Stack>
      }
    />
  );
}
