import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { SectionBand } from '../../../components/Section';
import { ToolIcon } from '../../../components/ToolIcon';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatCoordinate, formatMapValue } from '../../../lib/geodesy/formatMapValue';
import { listLocationPins, listMapMeasures, listPlacedSheets } from '../../../store/map/selectors';

/** Everything that the map shows, as rows. onSelect receives a measurement, pin or placement id. */
export function SavedList({ onSelect }) {
  const units = useSetting('units');
  const measures = useProject(listMapMeasures);
  const pins = useProject(listLocationPins);
  const placedSheets = useProject(listPlacedSheets);
  return (
    <View>
      <SectionBand title="Measurements" />
      {measures.length === 0 && (
        <ListRow
          title="No measurements yet"
          subtitle="Choose Line or Area, then tap the map."
          color="secondary"
        />
      )}
      {measures.map((measure) => (
        <ListRow
          key={measure.id}
          leading={
            <ToolIcon name={measure.kind === 'line' ? 'length' : 'area'} color="secondary" />
          }
          title={measure.name}
          subtitle={formatMapValue(measure, units)}
          hasChevron
          onPress={() => onSelect(measure.id)}
        />
      ))}
      {pins.length > 0 && <SectionBand title="Site pins" />}
      {pins.map(({ id, label, lat, lng }) => (
        <ListRow
          key={id}
          icon="location-outline"
          title={label}
          subtitle={formatCoordinate([lng, lat])}
          hasChevron
          onPress={() => onSelect(id)}
        />
      ))}
      {placedSheets.length > 0 && <SectionBand title="Aligned sheets" />}
      {placedSheets.map(({ sheet, placement }) => (
        <ListRow
          key={placement.id}
          icon="layers-outline"
          title={sheet.name}
          subtitle={sheet.title}
          hasChevron
          onPress={() => onSelect(placement.id)}
        />
      ))}
    </View>
  );
}
