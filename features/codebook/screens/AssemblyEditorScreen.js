import { useState } from 'react';
import { AutosaveTextField, NumberField } from '../../../components/AutosaveFields';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card, Divider } from '../../../components/Card';
import { ResourceRow } from '../../../components/codebook/ResourceRow';
import { ResourceSearch } from '../../../components/codebook/ResourceSearch';
import { useCodebookEdits } from '../../../components/codebook/useCodebookEdits';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useToast } from '../../../components/useToast';
import { ValueRow } from '../../../components/ValueRow';
import { useAppState } from '../../../contexts/useAppStore';
import { useSetting } from '../../../contexts/useSettings';
import { findAssemblyRates, isCrewMember } from '../../../lib/codebook/computeLineRates';
import { COST_TYPE_LABELS, formatUnitRate } from '../../../lib/codebook/rateLabels';
import { computeUnitCost, COST_TYPES } from '../../../lib/pricing/priceLine';
import { formatMoney } from '../../../lib/units/formatMoney';
import { createCodebookStore } from '../../../store/codebook/createCodebookStore';
import { removeComponent, saveCodebookRecord, setComponent } from '../../../store/codebook/edits';
import { listAssemblies, listRateItems } from '../../../store/codebook/selectors';
import { CodebookBanners } from '../components/CodebookBanners';

function ComponentCard({ assembly, component }) {
  const currency = useSetting('currency');
  const { applyEdit, tryEdit } = useCodebookEdits();
  const { rateItemId, description, costType, rate, unit, quantity } = component;
  const target = { assemblyId: assembly.id, rateItemId };

  function removeFromAssembly() {
    // A quantity still being typed would save on unmount, and add the rate back.
    commitPendingFields();
    tryEdit(removeComponent, target, () => `Removed ${description}`);
  }

  return (
    <Card>
      <Row>
        <Fill>
          <Text numberOfLines={2}>{description}</Text>
          <Text variant="caption" color="muted">
            {COST_TYPE_LABELS[costType]} ·{' '}
            {rate === null ? 'Unpriced' : formatUnitRate(rate, unit, currency)}
          </Text>
        </Fill>
        <IconButton
          icon="trash-outline"
          label={`Remove ${description}`}
          onPress={removeFromAssembly}
        />
      </Row>
      <NumberField
        aria-label={`Quantity of ${description}`}
        value={quantity}
        suffix={
          isCrewMember(component, assembly.productionPerHour)
            ? 'in the crew'
            : `${unit} per ${assembly.unit}`
        }
        onSave={(value) => applyEdit(setComponent, { ...target, quantity: value })}
      />
    </Card>
  );
}

function CostSummary({ assembly }) {
  const currency = useSetting('currency');
  const rates = findAssemblyRates(assembly);
  if (!rates)
    return <Text color="secondary">Add priced rates to see what this fills in on a line.</Text>;
  const getRateUnit = (costType) =>
    costType === 'labor' && rates.productionPerHour ? 'hour' : assembly.unit;
  return (
    <Card>
      {COST_TYPES.filter((costType) => `${costType}Rate` in rates).map((costType) => (
        <ValueRow
          key={costType}
          label={`${COST_TYPE_LABELS[costType]} per ${getRateUnit(costType)}`}
          value={formatMoney(rates[`${costType}Rate`], currency)}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={`Cost per ${assembly.unit}`}
        value={formatMoney(computeUnitCost(rates), currency)}
      />
    </Card>
  );
}

function ComponentPicker({ assembly, onClose }) {
  const rateItems = useAppState(createCodebookStore, listRateItems);
  const { applyEdit } = useCodebookEdits();
  const { showError } = useToast();
  const usedIds = new Set(assembly.components.map(({ rateItemId }) => rateItemId));

  function addComponent(rateItemId) {
    onClose();
    try {
      applyEdit(setComponent, { assemblyId: assembly.id, rateItemId, quantity: 1 });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <BottomSheet title="Add a rate" isFlush onClose={onClose}>
      <ResourceSearch
        resources={rateItems.filter(({ id }) => !usedIds.has(id))}
        emptyMessage="No more rates to add. Create them on the codebook’s Rates tab."
        renderResource={(item) => (
          <ResourceRow resource={item} onPress={() => addComponent(item.id)} />
        )}
      />
    </BottomSheet>
  );
}

export function AssemblyEditorScreen({ route }) {
  const { assemblyId } = route.params;
  const assembly = useAppState(createCodebookStore, listAssemblies).find(
    ({ id }) => id === assemblyId,
  );
  const { applyEdit } = useCodebookEdits();
  const [isPicking, setIsPicking] = useState(false);
  if (!assembly) {
    return (
      <Screen title="Crew or assembly">
        <EmptyState
          icon="people-outline"
          title="This was deleted"
          message="Go back to the codebook to choose another."
        />
      </Screen>
    );
  }

  const getFieldProps = (field) => ({
    value: assembly[field],
    onSave: (value) => applyEdit(saveCodebookRecord, { id: assemblyId, [field]: value }),
  });
  return (
    <Screen title={assembly.description} subtitle="Crew or assembly">
      <CodebookBanners />
      <ScrollBody>
        <Stack>
          <AutosaveTextField label="Description" {...getFieldProps('description')} />
          <Row align="flex-start">
            <Fill>
              <AutosaveTextField
                label="Code"
                placeholder="Optional"
                autoCapitalize="characters"
                {...getFieldProps('code')}
              />
            </Fill>
            <Fill>
              <AutosaveTextField
                label="Unit"
                autoCapitalize="characters"
                {...getFieldProps('unit')}
              />
            </Fill>
          </Row>
          <NumberField
            label="Production"
            placeholder="Not set"
            suffix={`${assembly.unit} per hour`}
            hint="With production set, hourly rates count people and machines in the crew."
            {...getFieldProps('productionPerHour')}
          />
        </Stack>
        <Section title="Made of" actionLabel="Add a rate" onAction={() => setIsPicking(true)}>
          {assembly.components.map((component) => (
            <ComponentCard key={component.rateItemId} assembly={assembly} component={component} />
          ))}
        </Section>
        <Section title="Fills a line with">
          <CostSummary assembly={assembly} />
        </Section>
      </ScrollBody>
      {isPicking && <ComponentPicker assembly={assembly} onClose={() => setIsPicking(false)} />}
    </Screen>
  );
}
