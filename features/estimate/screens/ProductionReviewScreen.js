import { NumberField } from '../../../components/AutosaveFields';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { navigateToTab } from '../../../components/navigateToTab';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { formatLineQuantity, getLineTitle, getScopeTitle } from '../../../lib/estimate/lineLabels';
import { getCostedQuantity } from '../../../lib/pricing/priceLine';
import { formatCount, formatNumber } from '../../../lib/units/formatNumber';
import { setHoursPerDay } from '../../../store/estimate/bidCommands';
import { getEstimate, listLineSections } from '../../../store/estimate/selectors';
import { FigureStrip } from '../components/FigureStrip';
import { createBand, ListBlock, ListNote, RowList } from '../components/RowList';

const formatTenths = (value) => formatNumber(value, { minDecimals: 1, maxDecimals: 1 });
const sumCrewHours = (lines) => lines.reduce((sum, line) => sum + line.crewHours, 0);

export function ProductionReviewScreen({ navigation }) {
  const hoursPerDay = useProject(getEstimate)?.hoursPerDay;
  const allSections = useProject(listLineSections);
  const { runCommand } = useCommands();
  const sections = allSections
    .map(({ scope, lines }) => ({ scope, lines: lines.filter((line) => line.crewHours !== null) }))
    .filter(({ lines }) => lines.length > 0);

  if (sections.length === 0) {
    return (
      <Screen title="Production review">
        <EmptyState
          icon="people-outline"
          title="No production rates yet"
          message="Give a line a production rate, and its crew hours and days appear here."
          actionLabel="Open the lines"
          onAction={() => navigateToTab(navigation, 'Estimate', { tab: 'lines' })}
        />
      </Screen>
    );
  }

  const baseHours = sumCrewHours(
    sections.filter(({ scope }) => !scope?.isAlternate).flatMap(({ lines }) => lines),
  );
  const untimedCount = allSections
    .flatMap(({ lines }) => lines)
    .filter((line) => line.crewHours === null && line.laborRate !== 0).length;
  const items = sections.flatMap(({ scope, lines }) => [
    createBand(
      scope?.id,
      getScopeTitle(scope),
      `${formatTenths(sumCrewHours(lines))} h · ${formatTenths(sumCrewHours(lines) / hoursPerDay)} days`,
    ),
    ...lines.map((line) => ({ type: 'line', key: line.id, line })),
  ]);
  const renderRow = ({ line }) => (
    <ListRow
      title={getLineTitle(line)}
      subtitle={`${formatLineQuantity(getCostedQuantity(line), line.unit)} at ${formatNumber(line.productionPerHour)} per hour · ${formatTenths(line.crewHours)} h`}
      value={`${formatTenths(line.crewHours / hoursPerDay)} days`}
      onPress={() => navigation.navigate('LineEditor', { lineItemId: line.id })}
    />
  );
  return (
    <Screen title="Production review">
      <RowList
        items={items}
        renderRow={renderRow}
        header={
          <ListBlock>
            <FigureStrip
              figures={[
                { label: 'Base bid crew hours', value: formatTenths(baseHours) },
                { label: 'Crew days', value: formatTenths(baseHours / hoursPerDay) },
              ]}
            />
            <NumberField
              label="Working day"
              suffix="hours"
              value={hoursPerDay}
              onSave={(hours) => runCommand(setHoursPerDay, { hoursPerDay: hours })}
            />
          </ListBlock>
        }
        footer={
          untimedCount > 0 ? (
            <ListNote>{`Not included: ${formatCount(untimedCount, 'line')} with labor but no production rate.`}</ListNote>
          ) : null
        }
      />
    </Screen>
  );
}
