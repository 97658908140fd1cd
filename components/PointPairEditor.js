import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { lightTheme, SPACING } from '../constants/theme';
import { useIsWideLayout, useStyles } from '../contexts/useTheme';
import { Button } from './Button';
import { CanvasBar } from './CanvasBar';
import { IconButton } from './IconButton';
import { PointCanvas } from './PointCanvas';
import { SegmentedControl } from './SegmentedControl';
import { Fill } from './Stack';
import { Text } from './Text';

const POINT_NAMES = ['A', 'B'];
/** Drawings stay white in the dark theme, so the points have one color. */
const POINT_COLOR = lightTheme.colors.accentFill;
const LABEL_OFFSET_Y = -28;

function buildPointScene(points) {
  const color = POINT_COLOR;
  return {
    shapes: [{ points, color, isDashed: true, width: 1.5 }],
    markers: points.map((point) => ({ point, color, kind: 'handle' })),
    labels: points.map((point, index) => ({
      point,
      color,
      text: POINT_NAMES[index],
      offsetY: LABEL_OFFSET_Y,
    })),
  };
}

function getInstruction({ pointCount, otherCount, minPointCount, firstPointHint }) {
  const title = `Tap point ${POINT_NAMES[pointCount]}`;
  if (pointCount < otherCount) return { title, caption: 'The same spot as on the other sheet.' };
  if (pointCount === 0) return { title, caption: firstPointHint };
  if (pointCount < minPointCount) return { title, caption: 'Another one, far from A.' };
  if (pointCount < POINT_NAMES.length)
    return { title: 'Point A set', caption: 'Add B if the sheet must turn.' };
  return { title: 'Both points set', caption: 'Drag one to adjust it.' };
}

/**
 * Marks the same one or two points on two sheets. sides is two { sheet, label }, shown in turn on a
 * phone and together on a wide screen. onSubmit receives the points of each side, in sheet pixels.
 */
export function PointPairEditor({ sides, minPointCount, firstPointHint, submitLabel, onSubmit }) {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  const { width, height } = useWindowDimensions();
  const [shownIndex, setShownIndex] = useState(0);
  const [pointsBySheetId, setPointsBySheetId] = useState({});
  const pointLists = sides.map(({ sheet }) => pointsBySheetId[sheet.id] ?? []);
  const counts = pointLists.map(({ length }) => length);
  const setPoints = (index, points) =>
    setPointsBySheetId({ ...pointsBySheetId, [sides[index].sheet.id]: points });

  // With both sheets in view, the one with fewer points is next and the other was marked last.
  const nextIndex = counts[1] < counts[0] ? 1 : 0;
  const activeIndex = isWide ? nextIndex : shownIndex;
  const undoIndex = isWide ? 1 - nextIndex : shownIndex;
  const [pointCount, otherCount] = [counts[activeIndex], counts[1 - activeIndex]];
  const isComplete = pointCount >= minPointCount && pointCount === otherCount;
  const hasNextStep = !isWide && !isComplete && pointCount >= otherCount;

  const renderCanvas = (index) => (
    <PointCanvas
      key={sides[index].sheet.id}
      sheet={sides[index].sheet}
      points={pointLists[index]}
      maxPointCount={POINT_NAMES.length}
      buildScene={buildPointScene}
      onChange={(points) => setPoints(index, points)}
    />
  );

  function renderPane({ sheet, label }, index) {
    const isActive = index === activeIndex && !isComplete;
    return (
      <Fill key={sheet.id}>
        <View style={[styles.paneTitle, isActive && styles.activePaneTitle]}>
          <Text variant="captionMedium" color={isActive ? 'info' : 'secondary'} numberOfLines={1}>
            {label}
          </Text>
        </View>
        {renderCanvas(index)}
      </Fill>
    );
  }

  return (
    <>
      {isWide ? (
        <Fill style={[styles.panes, width > height && styles.row]}>{sides.map(renderPane)}</Fill>
      ) : (
        <>
          <View style={styles.steps}>
            <SegmentedControl
              label="Sheet to mark"
              value={shownIndex}
              options={sides.map(({ label }, index) => ({
                value: index,
                label: `${index + 1}. ${label}`,
              }))}
              onChange={setShownIndex}
            />
          </View>
          {renderCanvas(shownIndex)}
        </>
      )}
      <CanvasBar {...getInstruction({ pointCount, otherCount, minPointCount, firstPointHint })}>
        <IconButton
          isOutlined
          icon="arrow-undo-outline"
          label="Undo"
          color="text"
          isDisabled={counts[undoIndex] === 0}
          onPress={() => setPoints(undoIndex, pointLists[undoIndex].slice(0, -1))}
        />
        {hasNextStep ? (
          <Button
            label="Next"
            isDisabled={pointCount < minPointCount}
            onPress={() => setShownIndex(1 - shownIndex)}
          />
        ) : (
          <Button
            label={submitLabel}
            isDisabled={!isComplete}
            onPress={() => onSubmit(...pointLists)}
          />
        )}
      </CanvasBar>
    </>
  );
}

const createStyles = (colors) => ({
  steps: { padding: SPACING.sm, backgroundColor: colors.surface },
  panes: { gap: 2, backgroundColor: colors.navigation },
  row: { flexDirection: 'row' },
  paneTitle: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  activePaneTitle: { backgroundColor: colors.infoBackground },
});
