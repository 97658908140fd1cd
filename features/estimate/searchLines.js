import { getLineNumber } from '../../lib/estimate/lineLabels';

/** Returns the lines whose number, code or description contains query, ignoring case. */
export function searchLines(lines, query) {
  const searchText = query.trim().toLowerCase();
  if (searchText === '') return lines;
  return lines.filter((line) =>
    `${getLineNumber(line)} ${line.code} ${line.description}`.toLowerCase().includes(searchText),
  );
}
