export const MEASUREMENT_TYPE_LABELS = {
  length: 'Length',
  area: 'Area',
  count: 'Count',
  pipe: 'Pipe run',
};

/** Returns the label, else the name of group when one is given, else the type's label. */
export function getMeasurementName(measurement, group) {
  return measurement.label || group?.name || MEASUREMENT_TYPE_LABELS[measurement.type];
}
