import { AppError } from './AppError';

/** Runs parsers[name](texts[name]) for each field. Returns { values, errors }, both by field name. */
export function parseFields(texts, parsers) {
  const values = {};
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    try {
      values[name] = parse(texts[name]);
    } catch (error) {
      errors[name] = error;
    }
  }
  return { values, errors };
}

/** Returns a parser that keeps text unchanged, and throws errorCode unless it matches pattern. */
export function createPatternParser(pattern, errorCode) {
  return (text) => {
    if (!pattern.test(text)) throw new AppError(errorCode, `text does not match ${pattern}`);
    return text;
  };
}
