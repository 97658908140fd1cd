function isHighSurrogate(charCode) {
  return charCode >= 0xd800 && charCode <= 0xdbff;
}

/** Splits text into parts of at most maxLength code units, never inside a surrogate pair. */
export function splitText(text, maxLength) {
  const parts = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const endsInsidePair = isHighSurrogate(text.charCodeAt(start + maxLength - 1));
    const end = start + maxLength - (endsInsidePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return [...parts, text.slice(start)];
}
