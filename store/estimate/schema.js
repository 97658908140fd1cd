export const estimateCollections = [];
