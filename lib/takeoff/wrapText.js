const MAX_LINE_LENGTH = 32;

/** In screen points: one more than the height of a canvas label, so that lines do not collide. */
export const LINE_HEIGHT = 25;

/** Splits a note's text into lines at spaces. A word longer than a line is split too. */
export function wrapText(text) {
  const lines = [];
  for (const word of text.match(new RegExp(`\\S{1,${MAX_LINE_LENGTH}}`, 'gu')) ?? []) {
    const fitsLastLine = lines.length > 0 && lines.at(-1).length + word.length < MAX_LINE_LENGTH;
    if (fitsLastLine) lines[lines.length - 1] += ` ${word}`;
    else lines.push(word);
  }
  return lines;
}
