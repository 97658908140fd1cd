export const takeoffListFeature = { routes: [] };
