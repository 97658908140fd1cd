export const rollPlotsFeature = { routes: [] };
