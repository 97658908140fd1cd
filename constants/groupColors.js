/** Hues that differ in lightness too, each with a contrast of 4.5:1 or more against white. */
export const GROUP_COLORS = [
  { name: 'Blue', value: '#2563EB' },
  { name: 'Orange', value: '#C2410C' },
  { name: 'Teal', value: '#0F766E' },
  { name: 'Violet', value: '#7C3AED' },
  { name: 'Magenta', value: '#C026D3' },
  { name: 'Olive', value: '#4D7C0F' },
  { name: 'Crimson', value: '#BE123C' },
  { name: 'Ochre', value: '#A16207' },
  { name: 'Navy', value: '#1E3A8A' },
  { name: 'Brown', value: '#713F12' },
];

export const UNGROUPED_COLOR = '#0369A1';
