import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { LABEL_HEIGHT, LABEL_PADDING } from './compileScene';
import { anchorViewport, toScreenPoint } from './viewport';

// Worklets that run on the UI thread for every frame. A worklet must follow those that it calls.

export const MAGNIFIER_RADIUS = 60;
export const MAGNIFIER_ZOOM = 2.5;
const MAGNIFIER_DISTANCE = 104;
const FILL_OPACITY = 0.2;
const WHITE = '#FFFFFF';
const SNAP_COLOR = '#EA580C';
const CROSSHAIR_COLOR = '#0F172A';

/** Configures the frame's one paint. A strokeWidth of null fills. */
function setPaint(paint, color, strokeWidth) {
  'worklet';
  paint.setColor(Skia.Color(color));
  paint.setStyle(strokeWidth === null ? PaintStyle.Fill : PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth ?? 0);
  return paint;
}

function drawLayer(canvas, layer, isMagnifier) {
  'worklet';
  canvas.save();
  canvas.concat(layer.matrix);
  canvas.clipPath(layer.outline, ClipOp.Intersect, false);
  const isBlended = layer.tint !== null || layer.opacity < 1;
  if (isBlended) {
    const layerPaint = Skia.Paint();
    layerPaint.setAlphaf(layer.opacity);
    if (layer.tint) {
      // Screen turns black ink into the tint, and Multiply lets the layers below show through.
      layerPaint.setColorFilter(
        Skia.ColorFilter.MakeBlend(Skia.Color(layer.tint), BlendMode.Screen),
      );
      layerPaint.setBlendMode(BlendMode.Multiply);
    }
    canvas.saveLayer(layerPaint);
    layerPaint.dispose();
  }
  for (const { image, source, destination, isMagnified } of layer.tiles) {
    if (isMagnifier || !isMagnified)
      canvas.drawImageRectOptions(
        image,
        source,
        destination,
        FilterMode.Linear,
        MipmapMode.None,
        null,
      );
  }
  if (isBlended) canvas.restore();
  canvas.restore();
}

function drawBatch(canvas, paint, batch, scale) {
  'worklet';
  if (batch.fillPath) {
    setPaint(paint, batch.color, null).setAlphaf(FILL_OPACITY);
    canvas.drawPath(batch.fillPath, paint);
  }
  const dash = batch.isDashed ? Skia.PathEffect.MakeDash([7 / scale, 7 / scale], 0) : null;
  paint.setPathEffect(dash);
  canvas.drawPath(batch.strokePath, setPaint(paint, batch.color, batch.width / scale));
  paint.setPathEffect(null);
  dash?.dispose();
}

function drawMarker(canvas, paint, shape, screenPoint, color) {
  'worklet';
  canvas.save();
  canvas.translate(screenPoint[0], screenPoint[1]);
  if (shape.style === 'solid') {
    canvas.drawPath(shape.path, setPaint(paint, WHITE, 3));
    canvas.drawPath(shape.path, setPaint(paint, color, null));
  } else {
    if (shape.style === 'hollow') canvas.drawPath(shape.path, setPaint(paint, WHITE, null));
    if (shape.style === 'line') canvas.drawPath(shape.path, setPaint(paint, WHITE, 6));
    canvas.drawPath(shape.path, setPaint(paint, color, shape.style === 'line' ? 3 : 2));
  }
  canvas.restore();
}

function drawLabel(canvas, paint, font, label, viewport) {
  'worklet';
  const [centerX, centerY] = toScreenPoint(viewport, label.point);
  const rect = {
    x: centerX - label.width / 2,
    y: centerY + label.offsetY - LABEL_HEIGHT / 2,
    width: label.width,
    height: LABEL_HEIGHT,
  };
  canvas.drawRRect({ rect, rx: 5, ry: 5 }, setPaint(paint, label.color, null));
  canvas.drawText(
    label.text,
    rect.x + LABEL_PADDING,
    rect.y + 16.5,
    setPaint(paint, WHITE, null),
    font,
  );
}

function drawWorld(canvas, paint, frame, viewport, isMagnifier) {
  'worklet';
  canvas.drawColor(Skia.Color(frame.backgroundColor));
  canvas.save();
  canvas.translate(viewport.x, viewport.y);
  canvas.scale(viewport.scale, viewport.scale);
  for (const layer of frame.layers) {
    canvas.save();
    canvas.concat(layer.matrix);
    canvas.drawPath(layer.outline, setPaint(paint, WHITE, null));
    canvas.restore();
  }
  for (const layer of frame.layers) drawLayer(canvas, layer, isMagnifier);
  for (const scene of frame.scenes) {
    for (const batch of scene.batches) drawBatch(canvas, paint, batch, viewport.scale);
  }
  canvas.restore();

  // Markers and labels would hide the drawing under the crosshair.
  if (!isMagnifier) {
    for (const scene of frame.scenes) {
      for (const { kind, point, color } of scene.markers)
        drawMarker(canvas, paint, frame.markerShapes[kind], toScreenPoint(viewport, point), color);
      for (const label of scene.labels) drawLabel(canvas, paint, frame.font, label, viewport);
    }
  }
  const { pointer } = frame;
  if (pointer?.snapKind)
    drawMarker(
      canvas,
      paint,
      frame.snapShapes[pointer.snapKind],
      toScreenPoint(viewport, pointer.point),
      SNAP_COLOR,
    );
}

/** Above the finger, or beside it near the top edge. */
function getMagnifierCenter([fingerX, fingerY], size) {
  'worklet';
  const margin = MAGNIFIER_RADIUS + 4;
  if (fingerY - MAGNIFIER_DISTANCE >= margin)
    return [Math.min(size.width - margin, Math.max(margin, fingerX)), fingerY - MAGNIFIER_DISTANCE];
  return [fingerX + (fingerX < size.width / 2 ? MAGNIFIER_DISTANCE : -MAGNIFIER_DISTANCE), margin];
}

function drawMagnifier(canvas, paint, frame) {
  'worklet';
  const [x, y] = getMagnifierCenter(frame.pointer.finger, frame.size);
  const radius = MAGNIFIER_RADIUS;
  canvas.drawCircle(x, y + 2, radius + 4, setPaint(paint, 'rgba(15, 27, 45, 0.25)', null));
  canvas.save();
  canvas.clipRRect(
    {
      rect: { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
      rx: radius,
      ry: radius,
    },
    ClipOp.Intersect,
    true,
  );
  drawWorld(
    canvas,
    paint,
    frame,
    anchorViewport(frame.pointer.point, [x, y], frame.viewport.scale * MAGNIFIER_ZOOM),
    true,
  );
  setPaint(paint, CROSSHAIR_COLOR, 0.75);
  canvas.drawLine(x - radius, y, x + radius, y, paint);
  canvas.drawLine(x, y - radius, x, y + radius, paint);
  canvas.restore();
  canvas.drawCircle(x, y, radius, setPaint(paint, WHITE, 3));
}

/** Records one frame as a Skia picture. */
export function drawFrame(frame) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({
    x: 0,
    y: 0,
    width: frame.size.width,
    height: frame.size.height,
  });
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  drawWorld(canvas, paint, frame, frame.viewport, false);
  if (frame.pointer?.finger) drawMagnifier(canvas, paint, frame);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
