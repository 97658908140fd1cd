export const modelCollections = [];
