export const assistantCollections = [];
