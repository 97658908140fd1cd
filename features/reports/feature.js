export const reportsFeature = { routes: [] };
