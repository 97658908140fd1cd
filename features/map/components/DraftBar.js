import { Banner } from '../../../components/Banner';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { useSetting } from '../../../contexts/useSettings';
import { formatMapAreaParts, formatMapLength } from '../../../lib/geodesy/formatMapValue';
import { computeMapValue } from '../../../lib/geodesy/mapMeasure';

function describeShape({ kind, coords }, units) {
  const value = computeMapValue(kind, coords);
  if (kind === 'line')
    return { caption: 'Tap the map along the line', quantityText: formatMapLength(value, units) };
  const [quantityText, largeUnitText] = formatMapAreaParts(value, units);
  return { caption: value > 0 ? largeUnitText : 'Tap each corner of the area', quantityText };
}

/** The live value, Undo and Done of the shape that drawing (see useMapDrawing) has in progress. */
export function DraftBar({ drawing, onDone }) {
  const units = useSetting('units');
  const { shape, selectedIndex, canUndo, canFinish, undo, removeSelectedPoint } = drawing;
  return (
    <>
      {selectedIndex !== null && (
        <Banner
          message={`Point ${selectedIndex + 1}. Hold and drag it to move it.`}
          actionLabel="Remove"
          onAction={removeSelectedPoint}
        />
      )}
      <DrawingBar
        {...describeShape(shape, units)}
        canUndo={canUndo}
        canFinish={canFinish}
        onUndo={undo}
        onDone={onDone}
      />
    </>
  );
}
