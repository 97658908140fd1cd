export const METERS_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;

export const FEET_PER_UNIT = {
  ft: 1,
  in: 1 / INCHES_PER_FOOT,
  yd: 3,
  m: 1 / METERS_PER_FOOT,
  cm: 0.01 / METERS_PER_FOOT,
  mm: 0.001 / METERS_PER_FOOT,
};
