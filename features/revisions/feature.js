export const revisionsFeature = { routes: [] };
