/** The canvas multiplies these two tints. They are near complements, so shared ink stays neutral. */
export const REMOVED_COLOR = '#F5281A';
export const ADDED_COLOR = '#009BE6';
/** Outlines and markers, which must be distinct from both tints. */
export const MARKER_COLOR = '#6D28D9';
