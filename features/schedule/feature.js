export const scheduleFeature = { routes: [] };
