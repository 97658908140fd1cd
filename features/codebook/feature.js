export const codebookFeature = { routes: [] };
