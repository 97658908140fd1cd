import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Canvas, Picture, useFont } from '@shopify/react-native-skia';
import { memo, useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/useTheme';
import { Spinner } from '../Progress';
import { CanvasErrorBanner } from './CanvasErrorBanner';
import { createCanvasController } from './createCanvasController';
import { drawFrame } from './drawFrame';
import { MARKER_SHAPES, SNAP_SHAPES } from './markerPaths';
import { createPath } from './skiaResources';
import { readViewport } from './viewport';

const LABEL_FONT_SIZE = 13;

function createShapePaths(shapes) {
  return Object.fromEntries(
    Object.entries(shapes).map(([kind, { svgPath, style }]) => [
      kind,
      { style, path: createPath(svgPath) },
    ]),
  );
}

const CanvasSurface = memo(function CanvasSurface({ controller, backgroundColor, label }) {
  const { values, handleViewportChange } = controller;
  const [markerShapes] = useState(() => createShapePaths(MARKER_SHAPES));
  const [snapShapes] = useState(() => createShapePaths(SNAP_SHAPES));

  const picture = useDerivedValue(() =>
    drawFrame({
      viewport: readViewport(values.viewport),
      size: values.bounds.get().size,
      layers: values.layers.get(),
      scenes: [values.scene.get(), values.activeScene.get()],
      pointer: values.pointer.get(),
      font: values.font.get(),
      backgroundColor,
      markerShapes,
      snapShapes,
    }),
  );

  const viewportValues = values.viewport;
  useAnimatedReaction(
    () => readViewport(viewportValues),
    (viewport, previousViewport) => {
      if (previousViewport) scheduleOnRN(handleViewportChange, viewport);
    },
  );

  return (
    <GestureDetector gesture={controller.gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID="sheetCanvas"
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent }) => controller.setSize(nativeEvent.layout)}
      >
        <Canvas style={styles.fill} colorSpace="srgb" pointerEvents="none">
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
});

/**
 * The one canvas for sheets. Points are in world pixels, which are sheet pixels for a layer with
 * no matrix. Memoize layers and scene.
 *
 * - layers: [{ sheet, matrix?, clip?, opacity?, tint? }]. clip is a polygon in sheet pixels.
 * - scene, which may be large, and activeScene, which may change on every frame:
 *   { shapes: [{ points, holes?, color, isClosed?, isFilled?, isDashed?, width? }],
 *     markers: [{ point, color, kind }], labels: [{ point, text, color, offsetY?, maxRisePx? }] }.
 *   A label that would cover an earlier one rises by up to maxRisePx, or else is left out.
 * - isPlacing: a tap, or a press and drag with the magnifier, calls onPlace(point, tolerancePx),
 *   and a drag calls onPreview(point | null). Otherwise a tap calls onTap(point, tolerancePx).
 * - handles: [{ id, point }], dragged through onHandleMove(id, point | null) and
 *   onHandleDrop(id, point, tolerancePx).
 * - snapPoint(point, tolerancePx, handleId): returns { point, kind } or null.
 * - initialBox: shown first, in place of the whole content.
 * - onViewportChange({ box, scale }): throttled.
 * - ref: { zoomToBox(box), centerOn(point), fitContent(), getViewport() }.
 */
export function SheetCanvas({ ref, label = 'Drawing', ...props }) {
  const services = useServices();
  const { colors } = useTheme();
  const font = useFont(Inter_500Medium, LABEL_FONT_SIZE);
  const [{ isLoading, error }, setStatus] = useState({ isLoading: true, error: null });
  const [controller] = useState(() => createCanvasController(services, setStatus));

  useLayoutEffect(() => controller.setProps({ ...props, font }));
  useEffect(() => controller.dispose, [controller]);
  useImperativeHandle(ref, () => {
    const { zoomToBox, centerOn, fitContent, getView } = controller.camera;
    return { zoomToBox, centerOn, fitContent, getViewport: getView };
  }, [controller]);

  return (
    <View style={[styles.container, { backgroundColor: colors.canvas }]}>
      <CanvasSurface controller={controller} backgroundColor={colors.canvas} label={label} />
      {isLoading && !error && (
        <View pointerEvents="none" style={styles.loading}>
          <Spinner label="Drawing the sheet" />
        </View>
      )}
      {error && (
        <View style={styles.error}>
          <CanvasErrorBanner error={error} onRetry={controller.retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  loading: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  error: { position: 'absolute', top: 0, left: 0, right: 0 },
});
