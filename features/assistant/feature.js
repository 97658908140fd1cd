export const assistantFeature = { routes: [] };
