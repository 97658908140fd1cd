const FLOOR_PLAN_PX_PER_FT = 18;

/** Converts feet from the building's outer northwest corner to sheet pixels. */
export function toFloorPlanPoint(xFt, yFt) {
  return [360 + xFt * FLOOR_PLAN_PX_PER_FT, 360 + yFt * FLOOR_PLAN_PX_PER_FT];
}

const toBox = ([minX, minY, maxX, maxY]) => [
  ...toFloorPlanPoint(minX, minY),
  ...toFloorPlanPoint(maxX, maxY),
];

/** Interior faces, in feet. */
const ROOMS = [
  ['OFFICE', [0.5, 0.5, 16, 16]],
  ['MEETING', [16.5, 0.5, 30, 16]],
  ['CORRIDOR', [0.5, 16.5, 30, 22]],
  ['BREAK ROOM', [0.5, 22.5, 18, 47.5]],
  ['RESTROOM', [18.5, 22.5, 30, 34]],
  ['STORAGE', [18.5, 34.5, 30, 47.5]],
  ['SHOP', [30.5, 0.5, 71.5, 47.5]],
];
/** Hinge positions of 3 ft doors in horizontal walls, in feet. */
const DOORS = [
  [11, 16],
  [25, 16],
  [12, 22],
  [20, 22],
  [20, 34],
  [33, 47.5],
];
const OVERHEAD_DOOR_XS = [41, 57];
const WINDOW_XS = [4, 20, 36, 48, 60];
const FLOOR_DRAINS = [
  [42, 14],
  [60, 14],
  [42, 34],
  [60, 34],
];

function drawOpenings(pen) {
  for (const [x, y] of DOORS) {
    const [hingeX, hingeY] = toFloorPlanPoint(x, y);
    pen.drawBox(toBox([x, y, x + 3, y + 0.5]), { fill: 1, gray: 1, width: 2 });
    pen.drawPath(`M${hingeX} ${hingeY}v-54a54 54 0 0 1 54 54`, { width: 0.7 });
  }
  for (const x of WINDOW_XS) pen.drawBox(toBox([x, 0, x + 6, 0.5]), { fill: 1 });
  for (const x of OVERHEAD_DOOR_XS) {
    pen.drawBox(toBox([x, 47.5, x + 12, 48]), { fill: 1 });
    pen.drawBox(toBox([x, 39, x + 12, 47.5]), { width: 0.5, dash: [8, 6] });
    pen.drawText('OVERHEAD DOOR', toFloorPlanPoint(x + 6, 45), { size: 10, isCentered: true });
  }
}

function drawDimensions(pen) {
  for (const [start, end, y] of [
    [0, 72, -7],
    [0, 16, -3.5],
    [16, 30, -3.5],
    [30, 72, -3.5],
    [41, 53, 52],
    [57, 69, 52],
  ]) {
    pen.drawDimension(toFloorPlanPoint(start, y), toFloorPlanPoint(end, y), `${end - start}'-0"`);
  }
  for (const [start, end, x] of [
    [0, 48, -7],
    [0, 16, -3.5],
    [16, 22, -3.5],
    [22, 48, -3.5],
  ]) {
    pen.drawDimension(toFloorPlanPoint(x, start), toFloorPlanPoint(x, end), `${end - start}'-0"`);
  }
}

export function drawFloorPlan(pen) {
  pen.drawBox(toBox([0, 0, 72, 48]), { width: 2, fill: 0.62 });
  ROOMS.forEach(([name, box], index) => {
    const [x, y] = toFloorPlanPoint((box[0] + box[2]) / 2, (box[1] + box[3]) / 2);
    pen.drawBox(toBox(box), { width: 1.4, fill: 1 });
    pen.drawText(name, [x, y - 4], { size: 15, isBold: true, isCentered: true });
    pen.drawText(String(101 + index), [x, y + 14], { isCentered: true });
  });
  for (const box of [
    [0.5, 28, 2.5, 44],
    [4, 4, 10, 7],
    [20, 4, 26.5, 6.5],
    [69, 4, 71.5, 24],
    [27.5, 36, 30, 46],
  ])
    pen.drawBox(toBox(box), { width: 0.6, gray: 0.4 });
  for (const [x, y] of FLOOR_DRAINS) {
    pen.drawCircle(toFloorPlanPoint(x, y), 8);
    pen.drawText('FD', toFloorPlanPoint(x + 0.8, y + 0.2), { size: 10 });
  }
  drawOpenings(pen);
  drawDimensions(pen);
  pen.drawViewTitle('FLOOR PLAN', `1/4" = 1'-0"`, [360, 1460]);
  pen.drawNotes(
    'PLAN NOTES',
    [
      'DIMENSIONS ARE TO FACE OF FRAMING.',
      'SLAB ON GRADE IS 6 INCHES THICK.',
      'CARPET TILE IN OFFICE AND MEETING ROOM.',
      'SLOPE SHOP SLAB TO FLOOR DRAINS.',
    ],
    [1800, 260],
  );
}
