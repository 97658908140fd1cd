import { MEASUREMENT_TYPE_LABELS } from '../../../lib/takeoff/getMeasurementName';

export const MEASURING_TOOLS = ['length', 'area', 'count', 'pipe'].map((id) => ({
  id,
  label: MEASUREMENT_TYPE_LABELS[id],
  icon: id,
}));

export const NOTE_TOOLS = [
  { id: 'label', label: 'Label', icon: 'text-outline', description: 'Text on the sheet' },
  { id: 'callout', label: 'Callout', icon: 'chatbox-outline', description: 'Text with a leader' },
];

export const CALCULATOR_TOOL = {
  id: 'calculator',
  label: 'Calculator',
  icon: 'calculator-outline',
};
