import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';

const KIND_LABELS = { added: 'Added', removed: 'Removed', changed: 'Changed' };
const LOCATIONS = [
  ['top left', 'top center', 'top right'],
  ['left', 'center', 'right'],
  ['bottom left', 'bottom center', 'bottom right'],
];

export function describeRegion({ box, kind }, { widthPx, heightPx }) {
  const getThird = (start, end, size) => Math.min(2, Math.floor((1.5 * (start + end)) / size));
  const location = LOCATIONS[getThird(box[1], box[3], heightPx)][getThird(box[0], box[2], widthPx)];
  return `${KIND_LABELS[kind]}, ${location}`;
}

export function RegionList({ sheet, regions, selectedIndex, onSelect }) {
  return regions.map((region, index) => (
    <ListRow
      key={index}
      title={`Change ${index + 1}`}
      subtitle={describeRegion(region, sheet)}
      color={index === selectedIndex ? 'accent' : 'text'}
      trailing={
        region.isViewed ? (
          <Badge label="Viewed" tone="success" />
        ) : (
          <Badge label="Not viewed" tone="warning" />
        )
      }
      onPress={() => onSelect(index)}
    />
  ));
}
