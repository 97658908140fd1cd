export const model3dFeature = { routes: [] };
