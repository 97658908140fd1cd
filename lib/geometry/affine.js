// A matrix is [a, b, c, d, e, f], as in PDF and SVG: x' = a·x + c·y + e, y' = b·x + d·y + f.

export const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

export function transformPoint([a, b, c, d, e, f], [x, y]) {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** Returns the matrix that applies inner and then outer. */
export function multiplyMatrices(outer, inner) {
  const [a, b, c, d] = outer;
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    ...transformPoint(outer, [inner[4], inner[5]]),
  ];
}

export function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant);
}

/** Returns the geometric mean of the matrix's two scale factors. */
export function getMatrixScale([a, b, c, d]) {
  return Math.sqrt(Math.abs(a * d - b * c));
}
