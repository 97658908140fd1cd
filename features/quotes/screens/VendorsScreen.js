import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { QuoteSyncBanner } from '../../../components/QuoteSyncBanner';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../contexts/useProject';
import { describeVendor } from '../../../lib/quotes/vendors';
import { formatCount } from '../../../lib/units/formatNumber';
import { deleteVendor } from '../../../store/quotes/commands';
import { QuotesGate } from '../components/QuotesGate';
import { VendorDialog } from '../components/VendorDialog';
import { VendorList } from '../components/VendorList';
import { useQuoteCommands, useQuoteData } from '../hooks/useQuotes';

function VendorMenu({ vendor, navigation, onEdit, onClose }) {
  const { quoteRequests } = useQuoteData();
  const { tryCommand } = useQuoteCommands();
  const projectName = useProject((project) => project.info.name);
  const requestCount = [...quoteRequests.values()].filter(
    ({ vendorId }) => vendorId === vendor.id,
  ).length;
  const actions = [
    projectName && {
      label: 'Request a quote',
      description: `For ${projectName}`,
      icon: 'pricetags-outline',
      onPress: () => navigation.navigate('NewQuoteRequest', { vendorId: vendor.id }),
    },
    { label: 'Edit', icon: 'create-outline', onPress: onEdit },
    {
      label: 'Delete',
      description:
        requestCount > 0 && `Also deletes ${formatCount(requestCount, 'request')} and any replies`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => tryCommand(deleteVendor, { vendorId: vendor.id }, `${vendor.name} deleted.`),
    },
  ];
  return <ActionMenu title={vendor.name} actions={actions} onClose={onClose} />;
}

export function VendorsScreen({ navigation }) {
  const { vendors, refusedIds } = useQuoteData();
  const [editing, setEditing] = useState(null);
  const [menuVendor, setMenuVendor] = useState(null);
  const addVendor = () => setEditing({ vendor: null });

  const renderVendor = (vendor) => (
    <ListRow
      title={vendor.name}
      subtitle={describeVendor(vendor)}
      trailing={refusedIds.has(vendor.id) && <Badge label="Not synced" tone="danger" />}
      onPress={() => setEditing({ vendor })}
      onOpenMenu={() => setMenuVendor(vendor)}
    />
  );

  return (
    <Screen title="Vendors" subtitle="Shared by all your projects">
      <QuotesGate>
        <QuoteSyncBanner />
        {vendors.size > 0 ? (
          <>
            <VendorList renderVendor={renderVendor} />
            <FloatingButton label="New vendor" onPress={addVendor} />
          </>
        ) : (
          <EmptyState
            icon="people-outline"
            title="No vendors yet"
            message="Add the suppliers and subcontractors you ask for prices."
            actionLabel="New vendor"
            onAction={addVendor}
          />
        )}
      </QuotesGate>
      {editing && <VendorDialog vendor={editing.vendor} onClose={() => setEditing(null)} />}
      {menuVendor && (
        <VendorMenu
          vendor={menuVendor}
          navigation={navigation}
          onEdit={() => setEditing({ vendor: menuVendor })}
          onClose={() => setMenuVendor(null)}
        />
      )}
    </Screen>
  );
}
