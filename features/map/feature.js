export const mapFeature = { routes: [] };
