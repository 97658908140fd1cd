const UTILITY_PLAN_PX_PER_FT = 3.6;
/** Each sheet shows this length of the street, between x = 200 and x = 2000. */
export const UTILITY_SHEET_LENGTH_FT = 500;

const MANHOLES = [
  { stationFt: 50, rimFt: 190.2, invertFt: 184.45 },
  { stationFt: 300, rimFt: 191.1, invertFt: 183.45 },
  { stationFt: 620, rimFt: 192.4, invertFt: 182.17 },
  { stationFt: 900, rimFt: 192.6, invertFt: 181.05 },
];

/** Converts feet from the sheet's first station, and south of the centerline, to sheet pixels. */
export function toUtilityPlanPoint(alongFt, offsetFt) {
  return [200 + alongFt * UTILITY_PLAN_PX_PER_FT, 760 + offsetFt * UTILITY_PLAN_PX_PER_FT];
}

function formatStation(stationFt) {
  return `${Math.floor(stationFt / 100)}+${String(stationFt % 100).padStart(2, '0')}`;
}

function drawStreet(pen, startStationFt) {
  for (const offset of [-30, -19, -17, 17, 19, 30]) {
    pen.drawLine(
      toUtilityPlanPoint(0, offset),
      toUtilityPlanPoint(UTILITY_SHEET_LENGTH_FT, offset),
      { width: 0.9, dash: Math.abs(offset) === 30 ? [24, 6] : undefined },
    );
  }
  pen.drawLine(toUtilityPlanPoint(0, 0), toUtilityPlanPoint(UTILITY_SHEET_LENGTH_FT, 0), {
    width: 0.5,
    dash: [30, 6, 6, 6],
  });
  pen.drawText('MILL CREEK ROAD', toUtilityPlanPoint(150, -8), { size: 20, isCentered: true });
  for (let along = 0; along < UTILITY_SHEET_LENGTH_FT; along += 100) {
    pen.drawText(formatStation(startStationFt + along), toUtilityPlanPoint(along + 2, -2), {
      size: 11,
    });
    for (const side of [-1, 1]) {
      pen.drawBox(
        [...toUtilityPlanPoint(along, side * 30), ...toUtilityPlanPoint(along + 100, side * 130)],
        { width: 0.5, gray: 0.45 },
      );
      pen.drawBox(
        [
          ...toUtilityPlanPoint(along + 22, side * 62),
          ...toUtilityPlanPoint(along + 80, side * 104),
        ],
        { gray: 0.35, fill: 0.92 },
      );
      pen.drawLine(toUtilityPlanPoint(along + 70, 8), toUtilityPlanPoint(along + 70, side * 62), {
        width: 1.2,
        dash: [10, 5],
      });
    }
  }
}

function drawSewer(pen, startStationFt) {
  const clampAlong = (stationFt) =>
    Math.min(UTILITY_SHEET_LENGTH_FT, Math.max(0, stationFt - startStationFt));
  pen.drawLine(
    toUtilityPlanPoint(clampAlong(MANHOLES[0].stationFt), 8),
    toUtilityPlanPoint(clampAlong(MANHOLES.at(-1).stationFt), 8),
    { width: 4 },
  );
  pen.drawText('8" PVC SANITARY SEWER @ 0.40%', toUtilityPlanPoint(220, 14.5), {
    isCentered: true,
  });
  MANHOLES.forEach(({ stationFt, rimFt, invertFt }, index) => {
    const along = stationFt - startStationFt;
    if (along !== clampAlong(stationFt)) return;
    const [x, y] = toUtilityPlanPoint(along, 8);
    pen.drawCircle([x, y], 9, { width: 2 });
    pen.drawLine([x, y + 9], [x - 12, y + 105], { width: 0.5 });
    [
      `MH-${index + 1} STA ${formatStation(stationFt)}`,
      `RIM ${rimFt.toFixed(2)}`,
      `INV ${invertFt.toFixed(2)}`,
    ].forEach((line, lineIndex) => pen.drawText(line, [x - 50, y + 120 + lineIndex * 15]));
  });
}

/** The match line is at station 5+00: the right edge of the first sheet, the left of the second. */
export function drawUtilityPlan(pen, startStationFt, adjoiningSheetNumber) {
  const matchAlong = UTILITY_SHEET_LENGTH_FT - startStationFt;
  const [matchX, matchY] = toUtilityPlanPoint(matchAlong, 0);
  drawStreet(pen, startStationFt);
  drawSewer(pen, startStationFt);
  pen.drawLine(toUtilityPlanPoint(matchAlong, -145), toUtilityPlanPoint(matchAlong, 145), {
    width: 3,
    dash: [36, 8],
  });
  pen.drawText(
    `MATCH LINE STA 5+00 - SEE SHEET ${adjoiningSheetNumber}`,
    [matchX + (matchAlong === 0 ? -16 : 30), matchY],
    { size: 18, isBold: true, isCentered: true, isVertical: true },
  );
  pen.drawViewTitle('SANITARY SEWER PLAN', `1" = 20'`, [200, 1460]);
}
