import { ActionMenu } from '../../../components/ActionMenu';
import { useCodebookEdits } from '../../../components/codebook/useCodebookEdits';
import { useCommands } from '../../../components/useCommands';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../contexts/ServicesContext';
import { buildRatesCsv } from '../../../lib/codebook/rateTable';
import { removeLibraryResource } from '../../../store/codebook/commands';
import { deleteCodebookRecord, importRateItems } from '../../../store/codebook/edits';

export function CodebookMenu({ rateItems, isEmpty, onImport, onClear, onClose }) {
  const { sharing } = useServices();
  const { showError } = useToast();
  const exportRates = () =>
    sharing
      .shareFile({
        fileName: 'Codebook.csv',
        mimeType: 'text/csv',
        content: { text: buildRatesCsv(rateItems) },
      })
      .catch(showError);
  const actions = [
    {
      label: 'Import rates',
      description: 'From a CSV or Excel file',
      icon: 'download-outline',
      onPress: onImport,
    },
    {
      label: 'Export rates as CSV',
      description: 'Whoever gets the file sees your costs',
      icon: 'share-outline',
      isDisabled: rateItems.length === 0,
      onPress: exportRates,
    },
    {
      label: 'Delete everything',
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: isEmpty,
      onPress: onClear,
    },
  ];
  return <ActionMenu title="Codebook" actions={actions} onClose={onClose} />;
}

export function RecordMenu({ record, onEdit, onClose }) {
  const { tryEdit } = useCodebookEdits();
  const actions = [
    { label: 'Edit', icon: 'create-outline', onPress: () => onEdit(record) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => tryEdit(deleteCodebookRecord, record, () => `Deleted ${record.description}`),
    },
  ];
  return <ActionMenu title={record.description} actions={actions} onClose={onClose} />;
}

function describeCopy({ addedCount, updatedCount }) {
  if (addedCount > 0) return 'Copied to your codebook';
  return updatedCount > 0 ? 'Replaced the rate in your codebook' : 'Already in your codebook';
}

export function LibraryMenu({ resource, onClose }) {
  const { tryEdit } = useCodebookEdits();
  const { tryCommand } = useCommands();
  const actions = [
    resource.kind === 'rate' && {
      label: 'Copy to my codebook',
      icon: 'copy-outline',
      onPress: () => tryEdit(importRateItems, { items: [resource] }, describeCopy),
    },
    {
      label: 'Remove from this project',
      description: 'Lines keep their prices',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        tryCommand(removeLibraryResource, { resource }, `Removed ${resource.description}`),
    },
  ];
  return (
    <ActionMenu
      title={resource.description}
      subtitle="This project’s copy, as it was when you applied it"
      actions={actions}
      onClose={onClose}
    />
  );
}
