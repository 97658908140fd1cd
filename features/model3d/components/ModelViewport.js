import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles, useTheme } from '../../../contexts/useTheme';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { listDimensionLines } from '../../../lib/model3d/listDimensionLines';
import { getInvertDatum } from '../../../lib/model3d/solid';
import { useGroundImage } from '../hooks/useGroundImage';
import { createModelView } from '../rendering/createModelView';

const VIEW_LABELS = { isometric: 'Iso', top: 'Top', front: 'Front' };
const LABEL_SLOT = { width: 240, height: 24 };

function DimensionLabel({ text, index, labelPositions }) {
  const styles = useStyles(createStyles);
  const position = useAnimatedStyle(() => {
    const [x, y] = labelPositions.get()[index] ?? [-LABEL_SLOT.width, 0];
    return {
      transform: [
        { translateX: x - LABEL_SLOT.width / 2 },
        { translateY: y - LABEL_SLOT.height / 2 },
      ],
    };
  });
  return (
    <Animated.View pointerEvents="none" style={[styles.labelSlot, position]}>
      <View style={styles.label}>
        <Text variant="small" color="onNavigation" isNumeric>
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

/** expo-gl does not resize its drawing buffer, so the caller remounts this for each size. */
function GlSurface({ view, size, onFailure }) {
  const { GlView } = useServices();
  useLayoutEffect(() => view.releaseGraphics, [view]);

  function attachContext(gl) {
    try {
      view.attachContext(gl, size);
    } catch {
      onFailure();
    }
  }

  return <GlView style={size} onContextCreate={attachContext} />;
}

/** Draws solids over groundSheet. getHighlightColor(solid) returns a color or null, and is memoized. */
export function ModelViewport({ solids, groundSheet, selectedId, getHighlightColor, onSelect }) {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors.canvas;
  const units = useSetting('units');
  const [view] = useState(createModelView);
  const [size, setSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const ground = useGroundImage(groundSheet, solids);
  const dimensionLines = useMemo(() => {
    const solid = solids.find(({ id }) => id === selectedId);
    return solid ? listDimensionLines(solid, units, getInvertDatum(solids)) : [];
  }, [solids, selectedId, units]);

  useEffect(() =>
    view.setProps({ solids, ground, dimensionLines, getHighlightColor, backgroundColor, onSelect }),
  );

  const measureSize = ({ nativeEvent: { layout } }) =>
    layout.width > 0 &&
    layout.height > 0 &&
    setSize({ width: layout.width, height: layout.height });

  return (
    <View style={styles.container} onLayout={measureSize}>
      <GestureDetector gesture={view.gesture}>
        <View
          accessible
          role="img"
          aria-label="3D model"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {size && (
            <GlSurface
              key={`${size.width}×${size.height}`}
              view={view}
              size={size}
              onFailure={() => setHasFailed(true)}
            />
          )}
        </View>
      </GestureDetector>
      {dimensionLines.map(({ text }, index) => (
        <DimensionLabel
          key={index}
          text={text}
          index={index}
          labelPositions={view.labelPositions}
        />
      ))}
      {hasFailed && (
        <Banner tone="danger" message={getErrorMessage({ code: 'graphicsUnavailable' })} />
      )}
      <View style={styles.viewButtons}>
        {Object.entries(VIEW_LABELS).map(([viewName, label]) => (
          <Touchable
            key={viewName}
            aria-label={`${label} view`}
            style={styles.viewButton}
            onPress={() => view.showView(viewName)}
          >
            <Text variant="captionMedium" color="secondary">
              {label}
            </Text>
          </Touchable>
        ))}
        <IconButton icon="scan-outline" label="Fit to screen" onPress={view.fitModel} />
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  labelSlot: { position: 'absolute', ...LABEL_SLOT, alignItems: 'center' },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.navigation,
  },
  viewButtons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  viewButton: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
