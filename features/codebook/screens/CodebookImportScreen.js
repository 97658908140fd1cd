import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { ResourceRow } from '../../../components/codebook/ResourceRow';
import { useCodebookEdits } from '../../../components/codebook/useCodebookEdits';
import { ProgressDialog } from '../../../components/Progress';
import { SelectField } from '../../../components/SelectField';
import { ChooseTableScreen } from '../../../components/tableImport/ChooseTableScreen';
import { TablePreviewScreen } from '../../../components/tableImport/TablePreviewScreen';
import { TableSummary } from '../../../components/tableImport/TableSummary';
import { useTableImport } from '../../../components/tableImport/useTableImport';
import { COST_TYPE_OPTIONS } from '../../../lib/codebook/rateLabels';
import { chooseRateWorksheetInSteps, extractRatesInSteps } from '../../../lib/codebook/rateTable';
import { formatCount, formatNumber } from '../../../lib/units/formatNumber';
import { importRateItemsInSteps } from '../../../store/codebook/edits';

const FIELD_LABELS = {
  description: 'Description',
  code: 'Code',
  unit: 'Unit',
  rate: 'Rate',
  costType: 'Cost type',
  laborRate: 'Labor rate',
  materialRate: 'Material rate',
  equipmentRate: 'Equipment rate',
  subcontractRate: 'Subcontract rate',
};

function describeImport({ addedCount, updatedCount }) {
  return `${formatCount(addedCount, 'rate')} added, ${formatNumber(updatedCount)} updated`;
}

function RatePreview({ tableImport, onImported }) {
  const { applyEditInSlices } = useCodebookEdits();
  const [tab, setTab] = useState('items');
  const [defaultCostType, setDefaultCostType] = useState(null);
  const { items } = tableImport.table.content;
  const untypedCount = items.filter(({ costType }) => costType === null).length;
  const needsCostType = untypedCount > 0 && defaultCostType === null;

  async function importItems({ signal }) {
    await applyEditInSlices(
      importRateItemsInSteps,
      { items, defaultCostType },
      { signal, describeResult: describeImport },
    );
    onImported();
  }

  const summary = (
    <TableSummary tableImport={tableImport} fieldLabels={FIELD_LABELS} onShowTab={setTab}>
      {untypedCount > 0 && (
        <SelectField
          label="Cost type"
          placeholder="Choose"
          hint={`Applies to the ${formatCount(untypedCount, 'item')} without one in the file.`}
          options={COST_TYPE_OPTIONS}
          value={defaultCostType}
          onChange={setDefaultCostType}
        />
      )}
    </TableSummary>
  );
  return (
    <TablePreviewScreen
      title="Import rates"
      tableImport={tableImport}
      fieldLabels={FIELD_LABELS}
      tab={tab}
      onChangeTab={setTab}
      footer={
        <Button
          label={
            needsCostType
              ? 'Choose a cost type to import'
              : `Import ${formatCount(items.length, 'rate')}`
          }
          isDisabled={needsCostType || items.length === 0}
          onPress={() => tableImport.runTask('Importing rates', importItems)}
        />
      }
    >
      {tab === 'items' && (
        <FlashList
          data={items}
          extraData={defaultCostType}
          ListHeaderComponent={summary}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <ResourceRow
              resource={{ ...item, kind: 'rate', costType: item.costType ?? defaultCostType }}
            />
          )}
        />
      )}
    </TablePreviewScreen>
  );
}

export function CodebookImportScreen({ navigation }) {
  const tableImport = useTableImport(chooseRateWorksheetInSteps, extractRatesInSteps);
  const { table, progress } = tableImport;
  return (
    <>
      {table ? (
        <RatePreview
          key={table.file.uri}
          tableImport={tableImport}
          onImported={() => navigation.goBack()}
        />
      ) : (
        <ChooseTableScreen
          title="Import rates"
          heading="Bring in your price book"
          message="Choose a CSV or Excel file with descriptions and units. Rates are optional. An item that is already in the codebook takes the file’s rate."
          tableImport={tableImport}
        />
      )}
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}
