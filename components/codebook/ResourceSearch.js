import { searchRecords } from '../../lib/codebook/searchRecords';
import { SearchableRows } from '../SearchableRows';

/** SearchableRows for rate items and assemblies. Priced ones come first. */
export function ResourceSearch({ resources, emptyMessage, renderResource, children }) {
  function listMatches(query) {
    const matches = searchRecords(resources, query);
    return [
      ...matches.filter(({ rate }) => rate !== null),
      ...matches.filter(({ rate }) => rate === null),
    ];
  }

  return (
    <SearchableRows
      placeholder="Search code or description"
      emptyMessage={emptyMessage}
      listMatches={listMatches}
      renderRow={renderResource}
    >
      {children}
    </SearchableRows>
  );
}
