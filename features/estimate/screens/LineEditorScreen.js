import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TwoColumnBody } from '../../../components/TwoColumnBody';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { getLineNumber, getScopeName } from '../../../lib/estimate/lineLabels';
import { markLinesReviewed } from '../../../store/estimate/commands';
import { findLineItem, listLineSections } from '../../../store/estimate/selectors';
import { findScopeByCode } from '../../../store/scopes/selectors';
import { Columns } from '../components/fields';
import { CostBreakdown } from '../components/lineEditor/CostBreakdown';
import { BidItemSection, QuantitySection } from '../components/lineEditor/LineDetails';
import { QuantitySummary } from '../components/lineEditor/QuantitySummary';
import { RatesSection } from '../components/lineEditor/RatesSection';
import { LineMenu } from '../components/LineMenu';
import { MissingLineScreen } from '../components/MissingLineScreen';

function findNextLineId(sections, line) {
  const sectionIndex = sections.findIndex(({ lines }) => lines.includes(line));
  const { lines } = sections[sectionIndex];
  return (lines[lines.indexOf(line) + 1] ?? sections[sectionIndex + 1]?.lines[0])?.id ?? null;
}

/** Only the summary changes columns, so a rotation keeps every field mounted. */
function LineSections({ line }) {
  const isWide = useIsWideLayout();
  const summary = <QuantitySummary line={line} />;
  const details = (
    <>
      {isWide && summary}
      <QuantitySection line={line} />
      <BidItemSection line={line} />
    </>
  );
  return (
    <TwoColumnBody secondColumn={details}>
      {!isWide && summary}
      <RatesSection line={line} />
      <CostBreakdown line={line} />
    </TwoColumnBody>
  );
}

function LineEditor({ navigation, line }) {
  const scope = useProject((project) => findScopeByCode(project, line.scopeCode));
  const nextLineId = findNextLineId(useProject(listLineSections), line);
  const { tryCommand } = useCommands();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeEditor = () => commitPendingFields() && navigation.goBack();
  const markReviewed = () =>
    commitPendingFields() && tryCommand(markLinesReviewed, { lineItemIds: [line.id] });
  return (
    <Screen
      title={line.description}
      subtitle={`Line ${getLineNumber(line)} · ${getScopeName(scope)}`}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Line actions"
          onPress={() => commitPendingFields() && setIsMenuOpen(true)}
        />
      }
      footer={
        <Columns>
          {nextLineId && (
            <Button
              variant="secondary"
              label="Next line"
              onPress={() =>
                commitPendingFields() && navigation.setParams({ lineItemId: nextLineId })
              }
            />
          )}
          {line.needsReview ? (
            <Button label="Mark reviewed" onPress={markReviewed} />
          ) : (
            <Button label="Done" onPress={closeEditor} />
          )}
        </Columns>
      }
    >
      <LineSections key={line.id} line={line} />
      {isMenuOpen && (
        <LineMenu
          line={line}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function LineEditorScreen({ navigation, route }) {
  const line = useProject((project) => findLineItem(project, route.params.lineItemId));
  return line ? <LineEditor navigation={navigation} line={line} /> : <MissingLineScreen />;
}
