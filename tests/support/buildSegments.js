/** Returns lines, each [startX, startY, endX, endY], in the form that the engine reads from a page. */
export function buildSegments(lines, { isCurve = false } = {}) {
  return {
    coordinates: Float32Array.from(lines.flat()),
    curveFlags: new Uint8Array(lines.length).fill(isCurve ? 1 : 0),
  };
}
