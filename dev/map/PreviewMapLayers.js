import { Circle, G, Image, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { projectToWorld } from '../../lib/geodesy/webMercator';

const PALETTES = {
  streets: { ground: '#E9EDE6', minorLine: '#F8FAF7', majorLine: '#FFFFFF' },
  satellite: { ground: '#3F5140', minorLine: '#4C5E4B', majorLine: '#707A6A' },
};
const MINOR_LINES_PER_MAJOR = 4;
const LABEL_CHARACTER_WIDTH = 6;
const IMAGE_SIZE = 1000;

function toPathData(points, isClosed) {
  return `M${points.map((point) => point.join(' ')).join('L')}${isClosed ? 'Z' : ''}`;
}

/** A grid that is fixed to the ground, so that panning and zooming are visible. */
export function GridLayer({ camera: { center, zoom }, size: [width, height], mapType }) {
  const palette = PALETTES[mapType];
  const [centerX, centerY] = projectToWorld(center, zoom);
  const majorSpacing = 128 * 2 ** (zoom % 1);

  function buildGrid(spacing) {
    let pathData = '';
    for (let x = (width / 2 - centerX) % spacing; x < width; x += spacing)
      pathData += `M${x} 0V${height}`;
    for (let y = (height / 2 - centerY) % spacing; y < height; y += spacing)
      pathData += `M0 ${y}H${width}`;
    return pathData;
  }

  return (
    <G>
      <Rect width={width} height={height} fill={palette.ground} />
      <Path
        d={buildGrid(majorSpacing / MINOR_LINES_PER_MAJOR)}
        stroke={palette.minorLine}
        strokeWidth={1.5}
      />
      <Path d={buildGrid(majorSpacing)} stroke={palette.majorLine} strokeWidth={6} />
    </G>
  );
}

export function OverlayLayer({ overlay: { uri, corners, opacity }, toScreen }) {
  const [[x, y], topRight, , bottomLeft] = corners.map(toScreen);
  const axes = [topRight[0] - x, topRight[1] - y, bottomLeft[0] - x, bottomLeft[1] - y];
  const matrix = [...axes.map((length) => length / IMAGE_SIZE), x, y];
  return (
    <G testID="map-overlay" transform={`matrix(${matrix.join(' ')})`} opacity={opacity}>
      <Image href={{ uri }} width={IMAGE_SIZE} height={IMAGE_SIZE} preserveAspectRatio="none" />
    </G>
  );
}

export function SceneLayer({ scene: { shapes, markers, labels }, toScreen }) {
  return (
    <G>
      {shapes.map(({ points, holes = [], color, isClosed, isFilled, width = 3 }, index) => {
        const pathData = [points, ...holes]
          .map((ring) => toPathData(ring.map(toScreen), isClosed))
          .join('');
        return (
          <G key={index} strokeLinejoin="round" strokeLinecap="round">
            <Path
              d={pathData}
              fill={isFilled ? color : 'none'}
              fillOpacity={0.22}
              fillRule="evenodd"
              stroke="white"
              strokeWidth={width + 2}
            />
            <Path d={pathData} fill="none" stroke={color} strokeWidth={width} />
          </G>
        );
      })}
      {markers.map(({ point, color }, index) => {
        const [x, y] = toScreen(point);
        return (
          <Circle key={index} cx={x} cy={y} r={6} fill={color} stroke="white" strokeWidth={2} />
        );
      })}
      {labels.map(({ point, text, color }, index) => {
        const [x, y] = toScreen(point);
        const width = (text.length + 2) * LABEL_CHARACTER_WIDTH;
        return (
          <G key={index}>
            <Rect x={x - width / 2} y={y - 32} width={width} height={22} rx={4} fill={color} />
            <Text
              x={x}
              y={y - 17}
              fontSize={12}
              fontFamily={FONTS.medium}
              textAnchor="middle"
              fill="white"
            >
              {text}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
