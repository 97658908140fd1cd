import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScrollBody } from '../../../components/Screen';
import { SheetThumbnail } from '../../../components/SheetThumbnail';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { formatDateTime } from '../../../lib/formatDate';
import { formatCount } from '../../../lib/units/formatNumber';
import { undoPlacement } from '../../../store/map/commands';
import { listPlacedSheets, listPlacements } from '../../../store/map/selectors';
import { FitSummary } from '../components/FitSummary';

const THUMBNAIL = { width: 60, height: 40, borderRadius: RADIUS.badge };
const ACTION = { flex: 1, paddingHorizontal: SPACING.xs };
const STATUS_BADGES = {
  shown: { label: 'Active', tone: 'success' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  undone: { label: 'Undone', tone: 'neutral' },
};

function PlacementCard({ navigation, placement, isShown }) {
  const { tryCommand } = useCommands();
  const { id: placementId, sheetId, controls, residualFt, savedAt, status } = placement;
  const sheet = useProject((project) => project.sheets[sheetId]);
  const inactiveStatus = status === 'undone' ? 'undone' : 'replaced';
  return (
    <Card>
      <Row gap="md">
        <SheetThumbnail sheet={sheet} style={THUMBNAIL} />
        <Fill>
          <Text variant="bodyMedium" numberOfLines={2}>
            {sheet.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatCount(controls.length, 'control')} · {formatDateTime(savedAt)}
          </Text>
        </Fill>
        <View>
          <Badge {...STATUS_BADGES[isShown ? 'shown' : inactiveStatus]} />
        </View>
      </Row>
      <FitSummary placement={placement} residualFt={residualFt} sheet={sheet} />
      {isShown && (
        <Row align="stretch">
          <Button
            variant="secondary"
            label="Show on map"
            style={ACTION}
            onPress={() => navigation.popTo('Map', { placementId })}
          />
          <IconButton
            isOutlined
            icon="navigate-outline"
            label={`My position on ${sheet.name}`}
            color="text"
            onPress={() => navigation.navigate('FieldPosition', { sheetId })}
          />
          <Button
            variant="secondary"
            label="Undo"
            aria-label={`Undo placement of ${sheet.name}`}
            onPress={() =>
              tryCommand(undoPlacement, { placementId }, `Placement of ${sheet.name} undone`)
            }
          />
        </Row>
      )}
    </Card>
  );
}

export function PlacementsScreen({ navigation }) {
  const placements = useProject(listPlacements);
  const placedSheets = useProject(listPlacedSheets);
  const openAlign = () => navigation.navigate('AlignSheet');
  if (placements.length === 0) {
    return (
      <Screen title="Placements">
        <EmptyState
          icon="layers-outline"
          title="No sheets on the map yet"
          message="Match two points on a sheet to the map, and see the plan and its takeoffs on the ground."
          actionLabel="Align a sheet"
          onAction={openAlign}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Placements" footer={<Button label="Align a sheet" onPress={openAlign} />}>
      <Banner message="Alignment is local and horizontal only, with no elevation. Review it before you rely on it." />
      <ScrollBody>
        <Stack>
          {placements.map((placement) => (
            <PlacementCard
              key={placement.id}
              navigation={navigation}
              placement={placement}
              isShown={placedSheets.some((placed) => placed.placement === placement)}
            />
          ))}
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
