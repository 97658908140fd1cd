export const mapCollections = [];
