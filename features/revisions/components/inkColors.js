/** The canvas multiplies these two tints. Each channel sums to 230, so shared gray ink stays gray. */
export const REMOVED_COLOR = '#E63C14';
export const ADDED_COLOR = '#00AAD2';
/** Outlines and markers, which must be distinct from both tints. */
export const MARKER_COLOR = '#6D28D9';
