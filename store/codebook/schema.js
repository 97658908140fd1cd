export const resourceLibraryCollections = [];
