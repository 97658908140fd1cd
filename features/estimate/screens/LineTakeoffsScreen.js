import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { ValueRow } from '../../../components/ValueRow';
import { useProject } from '../../../contexts/useProject';
import { formatLineQuantity } from '../../../lib/estimate/lineLabels';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import {
  computeLinkedQuantity,
  getSourceIndex,
  listDistinctEvidence,
  resolveSources,
} from '../../../store/estimate/evidence';
import { linkLineToTakeoffs } from '../../../store/estimate/quantityCommands';
import { findLineItem } from '../../../store/estimate/selectors';
import { FormulaForm } from '../components/lineTakeoffs/FormulaForm';
import { SourcePicker } from '../components/lineTakeoffs/SourcePicker';
import { MissingLineScreen } from '../components/MissingLineScreen';

const TABS = [
  { value: 'takeoffs', label: 'Takeoffs' },
  { value: 'formula', label: 'Formula and unit' },
];

/** These errors only ask for the next input. */
const PROMPT_CODES = ['incompatibleQuantitySource', 'formulaParameterMissing', 'formulaEmpty'];

function previewLink(sourceIndex, link) {
  try {
    return { quantity: computeLinkedQuantity(sourceIndex, link) };
  } catch (error) {
    return { error };
  }
}

function LinkPreview({ sourceIndex, link, onOpenFormula }) {
  const navigation = useNavigation();
  const { quantity, error } = useMemo(() => previewLink(sourceIndex, link), [sourceIndex, link]);

  function getFixProps() {
    if (error.code !== 'pipeDepthsMissing')
      return onOpenFormula && { actionLabel: 'Formula', onAction: onOpenFormula };
    const { route } = listDistinctEvidence(resolveSources(sourceIndex, link.quantitySources)).find(
      (evidence) => evidence.listDepthSegments?.() === null,
    );
    return {
      actionLabel: 'Open pipe',
      onAction: () => navigation.navigate(route.name, route.params),
    };
  }

  if (link.quantitySources.length === 0)
    return (
      <Text variant="caption" color="muted">
        Select the takeoffs that feed this line.
      </Text>
    );
  if (error)
    return (
      <Banner
        isInset
        tone={PROMPT_CODES.includes(error.code) ? 'info' : 'danger'}
        message={getErrorMessage(error)}
        {...getFixProps()}
      />
    );
  return (
    <ValueRow isTotal label="Takeoff quantity" value={formatLineQuantity(quantity, link.unit)} />
  );
}

function LineTakeoffs({ navigation, line, addedSources = [] }) {
  const sourceIndex = useProject(getSourceIndex);
  const { tryCommand } = useCommands();
  const [tab, setTab] = useState('takeoffs');
  const [initialLink] = useState({
    unit: line.unit,
    quantitySources: [...line.quantitySources, ...addedSources],
    formula: line.formula,
    formulaPreset: line.formulaPreset,
  });
  const [link, setLink] = useState(initialLink);
  // saveLink commits the focused field and reads the result before the next render.
  const latestLink = useRef(initialLink);
  const { allowLeaving, discardDialog } = useDiscardGuard(
    link !== initialLink,
    'The line keeps its current quantity.',
  );

  function updateLink(getChanges) {
    latestLink.current = { ...latestLink.current, ...getChanges(latestLink.current) };
    setLink(latestLink.current);
  }

  function saveLink() {
    if (!commitPendingFields()) return;
    if (
      !tryCommand(linkLineToTakeoffs, { lineItemId: line.id, link: latestLink.current }).isApplied
    )
      return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title="Quantity from takeoffs"
      subtitle={line.description}
      headerContent={
        <UnderlineTabs
          options={TABS}
          value={tab}
          onChange={(value) => commitPendingFields() && setTab(value)}
        />
      }
      footer={
        <>
          <LinkPreview
            sourceIndex={sourceIndex}
            link={link}
            onOpenFormula={tab === 'takeoffs' ? () => setTab('formula') : null}
          />
          <Button
            label={line.quantityBasis === 'owner' ? 'Link to this line' : 'Use this quantity'}
            isDisabled={link.quantitySources.length === 0}
            onPress={saveLink}
          />
        </>
      }
    >
      {tab === 'takeoffs' ? (
        <SourcePicker
          sourceIndex={sourceIndex}
          value={link.quantitySources}
          onChange={(quantitySources) => updateLink(() => ({ quantitySources }))}
        />
      ) : (
        <FormulaForm
          line={line}
          link={link}
          evidenceList={listDistinctEvidence(resolveSources(sourceIndex, link.quantitySources))}
          updateLink={updateLink}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

/** Params: { lineItemId, addedSources? }. addedSources start selected, beside the line's own. */
export function LineTakeoffsScreen({ navigation, route }) {
  const line = useProject((project) => findLineItem(project, route.params.lineItemId));
  return line ? (
    <LineTakeoffs
      key={line.id}
      navigation={navigation}
      line={line}
      addedSources={route.params.addedSources}
    />
  ) : (
    <MissingLineScreen />
  );
}
