import { AutosaveTextField } from '../../../components/AutosaveFields';
import { Banner } from '../../../components/Banner';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { navigateToTab } from '../../../components/navigateToTab';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TwoColumnBody } from '../../../components/TwoColumnBody';
import { useCommands } from '../../../components/useCommands';
import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { useChecks } from '../../../contexts/useChecks';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatMoney } from '../../../lib/units/formatMoney';
import { formatCount } from '../../../lib/units/formatNumber';
import { updateEstimate } from '../../../store/estimate/commands';
import { getBidForm, getEstimate, listLineItems } from '../../../store/estimate/selectors';
import { listAddendumNames } from '../../../store/reports/selectors';
import { ReportCard } from '../components/ReportCard';
import { useReportExport } from '../useReportExport';

const TERM_FIELDS = [
  {
    field: 'inclusions',
    label: 'Inclusions',
    placeholder: 'What your price covers, one on each line',
  },
  { field: 'exclusions', label: 'Exclusions', placeholder: 'What it leaves out, one on each line' },
];

function BidTotal() {
  const currency = useSetting('currency');
  const { total, estimateTotal, difference, alternates } = useProject(getBidForm);
  const notes = [
    'Base bid',
    alternates.length > 0 && `${formatCount(alternates.length, 'alternate')} priced apart`,
  ];
  return (
    <Stack gap="xs">
      <Text variant="title" isNumeric>
        {formatMoney(total, currency)}
      </Text>
      <Text variant="caption" color="muted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {Number(difference) !== 0 && (
        <Text variant="caption" color="muted">
          Your estimate totals {formatMoney(estimateTotal, currency)}. The Bid form tab explains the
          difference.
        </Text>
      )}
    </Stack>
  );
}

function BidTerms({ onOpenCompany }) {
  const { runCommand } = useCommands();
  const estimate = useProject(getEstimate);
  const addendumText = useProject((project) => listAddendumNames(project).join(', '));
  const company = useSetting('company');
  return (
    <Section title="On the customer’s bid">
      <RowCard>
        <ListRow
          icon="business-outline"
          title="Company details"
          subtitle={company.name || 'Add your name and contact details'}
          hasChevron
          onPress={onOpenCompany}
        />
        {addendumText !== '' && (
          <ListRow icon="documents-outline" title="Addenda acknowledged" subtitle={addendumText} />
        )}
      </RowCard>
      {TERM_FIELDS.map(({ field, ...props }) => (
        <AutosaveTextField
          key={field}
          multiline
          maxLength={MAX_TEXT_LENGTH}
          value={estimate[field]}
          onSave={(text) => runCommand(updateEstimate, { changes: { [field]: text } })}
          {...props}
        />
      ))}
    </Section>
  );
}

function describeOpenChecks(checks) {
  return checks
    .filter(({ issues }) => issues.length > 0)
    .map(({ title }) => title.toLowerCase())
    .join(', ');
}

function OtherReports({ exportReport }) {
  return (
    <>
      <ReportCard
        title="Cost report"
        description="Every rate, cost and markup, by line and scope."
        badge={{ label: 'Internal', tone: 'warning' }}
        onExport={(format) => exportReport('cost', format)}
      />
      <ReportCard
        title="Quantity report"
        description="Your takeoff against the owner’s quantities, with the sheets behind each line."
        badge={{ label: 'No prices' }}
        onExport={(format) => exportReport('quantity', format)}
      />
      <Row align="flex-start">
        <Icon name="lock-closed-outline" size={16} color="muted" />
        <Fill>
          <Text variant="caption" color="muted">
            A shared file leaves this phone, and anyone who receives it can read and forward your
            pricing. Each export saves a snapshot in the estimate’s history.
          </Text>
        </Fill>
      </Row>
    </>
  );
}

function ReportList({ navigation }) {
  const { exportReport, progress } = useReportExport();
  const openCheckText = describeOpenChecks(useChecks(useFocusedProject()));
  return (
    <>
      <TwoColumnBody secondColumn={<OtherReports exportReport={exportReport} />}>
        {openCheckText !== '' && (
          <Banner
            isInset
            tone="warning"
            message={`Check before you send: ${openCheckText}.`}
            actionLabel="Review"
            onAction={() => navigateToTab(navigation, 'Estimate', { tab: 'checks' })}
          />
        )}
        <ReportCard
          isMain
          title="Customer’s bid"
          description="Unit prices and totals. No cost, rate or markup."
          badge={{ label: 'To send', tone: 'info' }}
          onExport={(format) => exportReport('bid', format)}
        >
          <BidTotal />
        </ReportCard>
        <BidTerms onOpenCompany={() => navigation.navigate('CompanyDetails')} />
      </TwoColumnBody>
      {progress && <ProgressDialog {...progress} />}
    </>
  );
}

export function ReportsScreen({ navigation }) {
  const projectName = useProject((project) => project.info.name);
  const hasLines = useProject((project) => listLineItems(project).length > 0);
  return (
    <Screen title="Reports" subtitle={projectName}>
      {hasLines ? (
        <ReportList navigation={navigation} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="Nothing to report yet"
          message="Add lines to the estimate, then share the bid, its costs and its quantities from here."
          actionLabel="Open the estimate"
          onAction={() => navigateToTab(navigation, 'Estimate')}
        />
      )}
    </Screen>
  );
}
