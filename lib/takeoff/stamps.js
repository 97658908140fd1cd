/** The stamps of a count. Each value is also a marker kind of the canvas. */
export const STAMPS = [
  { value: 'circle', label: 'Circle' },
  { value: 'square', label: 'Square' },
  { value: 'triangle', label: 'Triangle' },
  { value: 'diamond', label: 'Diamond' },
  { value: 'cross', label: 'Cross' },
  { value: 'check', label: 'Check mark' },
];

export const DEFAULT_STAMP = 'circle';
