import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/useTheme';
import { computeBoundingBox } from '../../../lib/geometry/points';
import { listNearestLayers } from '../../../lib/rollPlot/listNearestLayers';
import { fitDiagram, LayoutDiagram } from './LayoutDiagram';

const HEIGHT = 48;
const CAPTION = { width: 72 };
const DIAGRAM = { flex: 1, height: HEIGHT };
const ACCESSIBLE_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Shows where the view is on the roll plot. A tap or a drag calls onCenter(point), and a screen
 * reader steps from sheet to sheet through onShowBox(box).
 * The view arrives through ref.setViewBox, so that panning renders only this component.
 */
export function PositionStrip({ ref, layout, onCenter, onShowBox }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [viewBox, setViewBox] = useState(layout.box);
  useImperativeHandle(ref, () => ({ setViewBox }), []);

  const { layers } = layout;
  const index = Math.max(0, layers.indexOf(listNearestLayers(layers, viewBox)[0]));
  const showLayer = (layer) => layer && onShowBox(computeBoundingBox(layer.outline));

  function centerViewAt({ x, y }) {
    const [centerX, centerY] = fitDiagram(layout.box, width, HEIGHT).toWorld([x, y]);
    const clampAxis = (value, axis) =>
      Math.min(layout.box[axis + 2], Math.max(layout.box[axis], value));
    const center = [clampAxis(centerX, 0), clampAxis(centerY, 1)];
    onCenter(center);
  }
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(centerViewAt)
    .onUpdate(centerViewAt);

  return (
    <Row>
      <View style={CAPTION}>
        <Text variant="captionMedium" color="onNavigation" numberOfLines={1}>
          {layers[index].sheet.name}
        </Text>
        <Text
          variant="small"
          color="onNavigationMuted"
          numberOfLines={1}
          isNumeric
        >{`${index + 1} of ${layers.length}`}</Text>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Position on the roll plot"
          aria-valuemin={1}
          aria-valuemax={layers.length}
          aria-valuenow={index + 1}
          aria-valuetext={layers[index].sheet.name}
          accessibilityActions={ACCESSIBLE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            showLayer(layers[index + ACCESSIBLE_STEPS[nativeEvent.actionName]])
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={DIAGRAM}
        >
          {width > 0 && (
            <LayoutDiagram
              layout={layout}
              viewBox={viewBox}
              width={width}
              height={HEIGHT}
              colors={{
                fill: colors.navigationRaised,
                stroke: colors.onNavigationMuted,
                view: colors.accentOnNavigation,
              }}
            />
          )}
        </View>
      </GestureDetector>
    </Row>
  );
}
