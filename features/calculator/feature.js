export const calculatorFeature = { routes: [] };
