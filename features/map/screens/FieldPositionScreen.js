import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { Fill } from '../../../components/Stack';
import { buildTakeoffScene } from '../../../components/takeoff/buildTakeoffScene';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatAccuracy, formatMapLength } from '../../../lib/geodesy/formatMapValue';
import { buildPositionScene } from '../../../lib/geodesy/mapScene';
import { describeCheck } from '../../../lib/placement/describeFit';
import { computeDistanceOffSheet, toSheetPoint } from '../../../lib/placement/placementGeometry';
import { EMPTY_SCENE } from '../../../lib/takeoff/markupScene';
import { findActivePlacement } from '../../../store/map/selectors';
import { listSheetMeasurements } from '../../../store/measurements/selectors';
import { LocationErrorBanner } from '../components/LocationErrorBanner';
import { MapButton } from '../components/MapButton';
import { Panel } from '../components/Panel';
import { usePosition } from '../hooks/usePosition';

const CENTER_BUTTON = { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm };
/** The view around the position, as a fraction of the sheet's width. */
const VIEW_RADIUS = 0.08;

function describePosition(position, distanceOffSheetFt, error, units) {
  if (!position) return error ? 'Position unknown' : 'Finding your position…';
  if (distanceOffSheetFt > 0)
    return `${formatMapLength(distanceOffSheetFt, units)} outside this sheet`;
  return `On this sheet, ${formatAccuracy(position.accuracyFt, units)}`;
}

function PositionOnSheet({ sheet, placement }) {
  const units = useSetting('units');
  const canvasRef = useRef(null);
  const measurements = useProject((project) => listSheetMeasurements(project, sheet.id));
  const groups = useProject((project) => project.groups);
  const layers = useMemo(() => [{ sheet }], [sheet]);
  const scene = useMemo(
    () => buildTakeoffScene({ measurements, groups, units }),
    [measurements, groups, units],
  );
  const { position, error, requestPosition } = usePosition({ isImmediate: true });
  const distanceOffSheetFt = position && computeDistanceOffSheet(placement, sheet, position.coord);
  const isOnSheet = distanceOffSheetFt === 0;

  function centerOnPosition() {
    const [x, y] = toSheetPoint(placement, position.coord);
    const radius = sheet.widthPx * VIEW_RADIUS;
    canvasRef.current.zoomToBox([x - radius, y - radius, x + radius, y + radius]);
  }

  return (
    <>
      {error && <LocationErrorBanner error={error} onRetry={requestPosition} />}
      <Fill>
        <SheetCanvas
          ref={canvasRef}
          label={`Sheet ${sheet.name}`}
          layers={layers}
          scene={scene}
          activeScene={
            isOnSheet
              ? buildPositionScene(position, (coord) => toSheetPoint(placement, coord))
              : EMPTY_SCENE
          }
        />
        {isOnSheet && (
          <View style={CENTER_BUTTON}>
            <MapButton
              isOn
              icon="navigate"
              label="Center on my position"
              onPress={centerOnPosition}
            />
          </View>
        )}
      </Fill>
      <Panel
        caption="Your position"
        title={describePosition(position, distanceOffSheetFt, error, units)}
        note={`${describeCheck(placement.residualFt, units).text}. A phone’s position is not for staking out.`}
      />
    </>
  );
}

/** Params: sheetId. It needs neither the map nor the internet. */
export function FieldPositionScreen({
  navigation,
  route: {
    params: { sheetId },
  },
}) {
  const sheet = useProject((project) => project.sheets[sheetId]);
  const placement = useProject((project) => findActivePlacement(project, sheetId));
  return (
    <Screen
      isDark
      title="My position"
      subtitle={sheet && [sheet.name, sheet.title].filter(Boolean).join(' · ')}
    >
      {placement ? (
        <PositionOnSheet sheet={sheet} placement={placement} />
      ) : (
        <EmptyState
          icon="navigate-outline"
          title="This sheet is not aligned"
          message="Align it with the map once. After that it shows where you stand, with no internet."
          actionLabel="Align sheet"
          onAction={() => navigation.navigate('AlignSheet', { sheetId })}
        />
      )}
    </Screen>
  );
}
