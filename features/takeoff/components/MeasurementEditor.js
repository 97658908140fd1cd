import { Banner } from '../../../components/Banner';
import { ValueRow } from '../../../components/ValueRow';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import {
  getMeasurementName,
  MEASUREMENT_TYPE_LABELS,
} from '../../../lib/takeoff/getMeasurementName';
import { formatCount } from '../../../lib/units/formatNumber';
import { formatLength, formatQuantity } from '../../../lib/units/formatQuantity';
import { findGroup } from '../../../store/groups/selectors';
import { findOverlaps } from '../../../store/measurements/findOverlaps';
import { findScopeByCode } from '../../../store/scopes/selectors';
import { useSpanSummary } from '../hooks/useSpanSummary';
import { LinkedLines } from './LinkedLines';
import { MainActions, ShapeActions } from './MeasurementActions';
import { MeasurementFields, RepeatFields } from './MeasurementFields';
import { PipeFields } from './PipeFields';
import { ReviewToggle } from './ReviewToggle';
import { ViewerPanel } from './ViewerPanel';

function formatSubtitle(measurement, { manualQty, computedQty, variables, sheetNames }, units) {
  const text = [
    manualQty !== null && `overrides ${formatQuantity(computedQty, measurement.unit, units)}`,
    measurement.type === 'area' && `perimeter ${formatLength(variables.perimeter, units)}`,
    measurement.type === 'pipe' && formatCount(variables.fittings, 'fitting'),
    measurement.multiplier !== 1 && `×${measurement.multiplier}`,
    sheetNames.length > 1 && `on ${sheetNames.join(' and ')}`,
    measurement.source === 'ai' && 'measured by AI',
  ]
    .filter(Boolean)
    .join(' · ');
  return text ? text[0].toUpperCase() + text.slice(1) : MEASUREMENT_TYPE_LABELS[measurement.type];
}

function Warnings({ measurement }) {
  const isOverlapping = useProject((project) => findOverlaps(project).has(measurement.id));
  const isUnreviewedAi = measurement.source === 'ai' && measurement.reviewedAt === null;
  return (
    <>
      {isOverlapping && (
        <Banner
          isInset
          tone="warning"
          message="Possible double count: it overlaps another takeoff in its group."
        />
      )}
      {measurement.changedByAddendumId !== null && (
        <Banner
          isInset
          tone="warning"
          message="An addendum changed the drawing here. Check the shape, then mark it reviewed."
        />
      )}
      {isUnreviewedAi && (
        <Banner isInset message="The assistant drew this. Check it against the drawing." />
      )}
    </>
  );
}

function ReadOnlyDetails({ measurement }) {
  const group = useProject((project) => findGroup(project, measurement.groupId));
  const scope = useProject((project) => findScopeByCode(project, measurement.scopeCode));
  return (
    <>
      <ValueRow label="Takeoff" value={getMeasurementName(measurement)} />
      <ValueRow label="Group" value={group?.name ?? 'No group'} />
      <ValueRow label="Scope" value={scope?.name ?? 'No scope'} />
    </>
  );
}

/** onSelect(id, mode) changes the selection, and onStartDrawing(drawing) activates a tool. */
export function MeasurementEditor({
  measurement,
  sheet,
  isReadOnly,
  onSelect,
  onStartDrawing,
  onOpenCalculator,
  onClose,
}) {
  const units = useSetting('units');
  const summary = useSpanSummary(measurement);
  return (
    <ViewerPanel
      title={formatQuantity(summary.quantity, measurement.unit, units)}
      subtitle={formatSubtitle(measurement, summary, units)}
      trailing={!isReadOnly && <ReviewToggle measurement={measurement} />}
      onClose={onClose}
    >
      {isReadOnly ? (
        <ReadOnlyDetails measurement={measurement} />
      ) : (
        <>
          <Warnings measurement={measurement} />
          <MeasurementFields
            measurement={measurement}
            manualQty={summary.manualQty}
            onOpenCalculator={onOpenCalculator}
          />
          <MainActions
            measurement={measurement}
            onSelect={onSelect}
            onStartDrawing={onStartDrawing}
          />
          <LinkedLines measurement={measurement} />
          <ShapeActions measurement={measurement} onSelect={onSelect} />
          {measurement.type === 'pipe' && (
            <PipeFields
              measurement={measurement}
              sheet={sheet}
              fittingCount={summary.variables.fittings}
            />
          )}
          <RepeatFields measurement={measurement} />
        </>
      )}
    </ViewerPanel>
  );
}
