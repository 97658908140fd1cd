import { formatNumber } from '../../lib/units/formatNumber';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { UnderlineTabs } from '../UnderlineTabs';
import { ColumnMapping } from './ColumnMapping';
import { SkippedRowList } from './SkippedRowList';

/** The frame of a preview, with its 'columns' and 'skipped' tabs. children fill 'items' and extraTab. */
export function TablePreviewScreen({
  title,
  tableImport,
  fieldLabels,
  tab,
  extraTab,
  onChangeTab,
  footer,
  children,
}) {
  const {
    file,
    content: { items, skippedRows, warnings },
  } = tableImport.table;
  const tabs = [
    { value: 'items', label: `Items ${formatNumber(items.length)}` },
    extraTab,
    { value: 'columns', label: 'Columns' },
    { value: 'skipped', label: `Skipped ${formatNumber(skippedRows.length)}` },
  ].filter(Boolean);
  return (
    <Screen
      title={title}
      subtitle={file.name}
      actions={
        <IconButton
          icon="folder-open-outline"
          label="Choose another file"
          onPress={tableImport.pickFile}
        />
      }
      headerContent={<UnderlineTabs options={tabs} value={tab} onChange={onChangeTab} />}
      footer={footer}
    >
      {children}
      {tab === 'columns' && <ColumnMapping tableImport={tableImport} fieldLabels={fieldLabels} />}
      {tab === 'skipped' && <SkippedRowList skippedRows={skippedRows} warnings={warnings} />}
    </Screen>
  );
}
