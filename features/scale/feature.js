export const scaleFeature = { routes: [] };
