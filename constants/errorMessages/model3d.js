export const MODEL_ERROR_MESSAGES = {
  invalidElementSize: ({ field }) => `Enter a ${field} above zero and at most 2,000 ft.`,
  unsupportedElement: 'Only lengths, areas and pipe runs can be modeled.',
  graphicsUnavailable:
    'This phone could not start 3D drawing. The element list and quantities still work.',
};
