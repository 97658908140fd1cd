import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Stack';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { GroupPicker } from '../../../components/takeoff/GroupPicker';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import {
  computeQuantity,
  MIN_POINT_COUNT_BY_TYPE,
  UNIT_BY_TYPE,
} from '../../../lib/takeoff/quantities';
import { formatQuantity } from '../../../lib/units/formatQuantity';

const OPTIONS = { paddingLeft: SPACING.gutter, paddingRight: SPACING.xs };

/** drawing is the result of useRollPlotDrawing. */
export function MeasureBar({ drawing, scaleFtPerPx }) {
  const { type, points, livePoints, groupId } = drawing;
  const units = useSetting('units');
  const isMeasurable = livePoints.length >= MIN_POINT_COUNT_BY_TYPE[type];
  const quantity = isMeasurable
    ? computeQuantity({ type, points: livePoints, cutouts: [], multiplier: 1 }, scaleFtPerPx)
    : 0;
  return (
    <DrawingBar
      caption={points.length === 0 && 'Tap to place points, across joins too.'}
      quantityText={livePoints.length > 0 && formatQuantity(quantity, UNIT_BY_TYPE[type], units)}
      canUndo={points.length > 0}
      onUndo={drawing.removeLastPoint}
      onDone={() => drawing.finishShape(null)}
    >
      <Row style={OPTIONS}>
        <Fill>
          <GroupPicker groupId={groupId} onChange={drawing.setGroupId} />
        </Fill>
        <IconButton icon="close" label="Cancel drawing" onPress={drawing.discardShape} />
      </Row>
    </DrawingBar>
  );
}
