export const revisionCollections = [];
