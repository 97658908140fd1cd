export const recoveryFeature = { routes: [] };
