export const takeoffFeature = { routes: [] };
