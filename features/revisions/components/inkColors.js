/** The canvas multiplies the two tints, so ink that both revisions have is nearly black. */
export const REMOVED_COLOR = '#E11D1D';
export const ADDED_COLOR = '#1D5CF0';
export const REGION_COLOR = '#B45309';
