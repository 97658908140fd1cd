/** The canvas multiplies these two tints. Each channel sums to 210, so shared gray ink stays gray. */
export const REMOVED_COLOR = '#D21E1E';
export const ADDED_COLOR = '#00B4B4';
/** Outlines and markers, which must be distinct from both tints. */
export const MARKER_COLOR = '#6D28D9';
