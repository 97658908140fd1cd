import { getErrorMessage } from '../getErrorMessage';

// A tool result is { data, pngBase64? } or { error: { code, message, detail } }.

/** message is the user-facing text, and detail the technical one. */
export function toErrorResult(error) {
  const code = error.name === 'AppError' ? error.code : 'unexpected';
  return { error: { code, message: getErrorMessage(error), detail: error.message } };
}

/** Returns the text that a model reads. */
export function serializeToolResult({ data, error }) {
  return JSON.stringify(error ? { error } : data);
}
