import Svg, { Polygon, Rect } from 'react-native-svg';

/**
 * Draws a layout's outlines to fit width × height, with viewBox (a box of the roll plot) marked.
 * colors is { fill, stroke, view }.
 */
export function LayoutDiagram({ layout, viewBox, width, height, colors }) {
  if (!layout.box) return <Svg width={width} height={height} aria-hidden />;
  const { toDiagram } = fitDiagram(layout.box, width, height);
  return (
    <Svg width={width} height={height} aria-hidden>
      {layout.layers.map(({ item, outline }) => (
        <Polygon
          key={item.sheetId}
          points={outline.map(toDiagram).join(' ')}
          fill={colors.fill}
          stroke={colors.stroke}
          strokeWidth={1}
        />
      ))}
      {viewBox && (
        <ViewMarker
          start={toDiagram(viewBox.slice(0, 2))}
          end={toDiagram(viewBox.slice(2))}
          size={[width, height]}
          color={colors.view}
        />
      )}
    </Svg>
  );
}

const INSET = 4;
const MIN_MARKER_SIZE = 6;

/** Returns the conversions between the roll plot and a diagram that centers box. */
export function fitDiagram([minX, minY, maxX, maxY], width, height) {
  const scale = Math.min((width - 2 * INSET) / (maxX - minX), (height - 2 * INSET) / (maxY - minY));
  const [offsetX, offsetY] = [
    (width - (minX + maxX) * scale) / 2,
    (height - (minY + maxY) * scale) / 2,
  ];
  return {
    toDiagram: ([x, y]) => [x * scale + offsetX, y * scale + offsetY],
    toWorld: ([x, y]) => [(x - offsetX) / scale, (y - offsetY) / scale],
  };
}

function ViewMarker({ start, end, size, color }) {
  const [[x, width], [y, height]] = [0, 1].map((axis) => {
    const [minimum, maximum] = [start[axis], end[axis]].map((value) =>
      Math.min(size[axis] - 1, Math.max(1, value)),
    );
    const length = Math.max(MIN_MARKER_SIZE, maximum - minimum);
    return [(minimum + maximum - length) / 2, length];
  });
  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={height}
      rx={2}
      fill={color}
      fillOpacity={0.2}
      stroke={color}
      strokeWidth={2}
    />
  );
}
