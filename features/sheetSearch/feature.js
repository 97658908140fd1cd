export const sheetSearchFeature = { routes: [] };
