import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { TRASH_RETENTION_DAYS } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { getMeasurementName } from '../../../lib/takeoff/getMeasurementName';
import { sumEffectiveQuantities } from '../../../lib/takeoff/quantities';
import { formatCount } from '../../../lib/units/formatNumber';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { listSheetMeasurements } from '../../../store/measurements/selectors';
import { restoreTrashItem } from '../../../store/trash/commands';
import { purgeRecords } from '../../../store/trash/purge';
import { listTrashItems } from '../../../store/trash/selectors';
import { RowThumbnail } from '../components/RowThumbnail';
import { TrashList } from '../components/TrashList';

const ICONS_BY_COLLECTION = {
  measurements: 'analytics-outline',
  callouts: 'chatbox-outline',
  groups: 'color-palette-outline',
  lineItems: 'calculator-outline',
  mapMeasures: 'map-outline',
  locationPins: 'location-outline',
  rollPlots: 'albums-outline',
};

function describeTrashItem({ collection, records }, project, units) {
  const [record] = records;
  const isSheet = collection.name === 'sheets';
  const isMeasurement = collection.name === 'measurements';
  const details = [
    collection.trash.label,
    project.sheets[record.sheetId]?.name,
    isSheet && formatCount(listSheetMeasurements(project, record.id).length, 'takeoff'),
    isMeasurement && formatQuantity(sumEffectiveQuantities(records), record.unit, units),
  ];
  return {
    title: isMeasurement
      ? getMeasurementName(record, project.groups[record.groupId])
      : collection.trash.getName(record),
    detail: details.filter(Boolean).join(' · '),
    leading: (
      <RowThumbnail
        sheet={isSheet ? record : null}
        icon={ICONS_BY_COLLECTION[collection.name] ?? 'document-outline'}
      />
    ),
  };
}

function describeLoss(items) {
  const undoNote = 'The project’s undo history is cleared too.';
  return items.some(({ collection }) => collection.name === 'sheets')
    ? `A sheet takes its takeoffs, notes and map placements with it. ${undoNote}`
    : undoNote;
}

export function ProjectTrashScreen() {
  const services = useServices();
  const project = useProject((openProject) => openProject);
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const describeItem = (item) => describeTrashItem(item, project, units);
  return (
    <Screen title="Deleted items" subtitle={project.info.name}>
      <TrashList
        items={listTrashItems(project)}
        describeItem={describeItem}
        emptyMessage={`Sheets, takeoffs and estimate lines that you delete from this project stay here for ${TRASH_RETENTION_DAYS} days.`}
        describeLoss={describeLoss}
        onRestore={(item) =>
          tryCommand(restoreTrashItem, item, `Restored ${describeItem(item).title}.`)
        }
        onPurge={(items) => purgeRecords(services, items)}
      />
    </Screen>
  );
}
