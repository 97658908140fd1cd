import { RowCard, Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { useSetting, useUpdateSettings } from '../../../contexts/useSettings';
import { CURRENCY_SYMBOLS } from '../../../lib/units/formatMoney';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];
const CURRENCY_OPTIONS = Object.entries(CURRENCY_SYMBOLS).map(([code, symbol]) => ({
  value: code,
  label: `${code} (${symbol})`,
}));

export function SettingsScreen({ navigation }) {
  const updateSettings = useUpdateSettings();
  const units = useSetting('units');
  const currency = useSetting('currency');
  const companyName = useSetting('company').name;
  const isEmailConfigured = useSetting('emailProviderConfigured');
  const renderLink = (routeName, icon, title, subtitle) => (
    <ListRow
      hasChevron
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title="Settings" isTabRoot>
      <ScrollBody>
        <Section
          title="Units"
          note="Estimate lines keep their own units, and amounts are not converted between currencies."
        >
          <Card>
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={units}
              onChange={(value) => updateSettings({ units: value })}
            />
            <SelectField
              label="Currency"
              options={CURRENCY_OPTIONS}
              value={currency}
              onChange={(value) => updateSettings({ currency: value })}
            />
          </Card>
        </Section>
        <Section title="Company">
          <RowCard>
            {renderLink(
              'CompanyDetails',
              'business-outline',
              'Company details',
              companyName || 'Shown on your bids',
            )}
            {renderLink(
              'Codebook',
              'book-outline',
              'Codebook',
              'Your labor, material and equipment rates',
            )}
            {renderLink('Vendors', 'people-outline', 'Vendors', 'Suppliers and subcontractors')}
          </RowCard>
        </Section>
        <Section title="Connections">
          <RowCard>
            {renderLink(
              'Account',
              'person-circle-outline',
              'Account',
              'Sync quotes between devices',
            )}
            {renderLink(
              'EmailProvider',
              'mail-outline',
              'Email provider',
              isEmailConfigured ? 'Ready to send' : 'Not set up',
            )}
            {renderLink(
              'AssistantSettings',
              'sparkles-outline',
              'AI assistant',
              'Optional companion and provider key',
            )}
            {renderLink(
              'AiChanges',
              'checkmark-done-outline',
              'AI Changes',
              'Review and live control',
            )}
          </RowCard>
        </Section>
        <Section
          title="Data and privacy"
          note="Projects stay on this phone. Cost reports and portable folders contain your rates and markups, and anyone you share them with can read them. Only the customer’s bid leaves them out."
        >
          <RowCard>
            {renderLink('Storage', 'server-outline', 'Storage')}
            {renderLink('About', 'information-circle-outline', 'About Tallyrod')}
          </RowCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
