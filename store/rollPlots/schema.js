export const rollPlotCollections = [];
