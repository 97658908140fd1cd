import { Button } from '../../../components/Button';
import { Fill, Row, Stack } from '../../../components/Stack';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { SPACING } from '../../../constants/theme';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { formatNumber } from '../../../lib/units/formatNumber';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { countTakeoffs } from '../../../store/takeoffList/selectors';
import { BidSummaryCard } from './BidSummaryCard';
import { MissingFilesBanner } from './MissingFilesBanner';
import { ProjectShortcuts } from './ProjectShortcuts';

const CARDS = { padding: SPACING.gutter, paddingBottom: SPACING.xs };
const TABS = { paddingRight: SPACING.gutter, marginBottom: SPACING.xs };

/** The top of project home, which scrolls with the list below it. */
export function ProjectOverview({ tab, onChangeTab, onImport }) {
  const project = useFocusedProject();
  const isWide = useIsWideLayout();
  const summaryCard = <BidSummaryCard project={project} />;
  const shortcuts = <ProjectShortcuts project={project} />;
  const tabOptions = [
    { value: 'sheets', label: `Sheets ${formatNumber(listCurrentSheets(project).length)}` },
    { value: 'takeoffs', label: `Takeoffs ${formatNumber(countTakeoffs(project))}` },
  ];
  return (
    <>
      <Stack gap="sm" style={CARDS}>
        <MissingFilesBanner />
        {isWide ? (
          <Row align="stretch">
            <Fill>{summaryCard}</Fill>
            <Fill>{shortcuts}</Fill>
          </Row>
        ) : (
          <>
            {summaryCard}
            {shortcuts}
          </>
        )}
      </Stack>
      <Row style={TABS}>
        <Fill>
          <UnderlineTabs options={tabOptions} value={tab} onChange={onChangeTab} />
        </Fill>
        <Button variant="link" icon="add" label="Import" onPress={onImport} />
      </Row>
    </>
  );
}
