import { useProject } from '../../../contexts/useProject';

/** Returns a sheet's measurement or callout, or null when it is absent or deleted. */
export function useSheetRecord(collectionName, sheetId, id) {
  const record = useProject((project) => project[collectionName][sheetId]?.[id]);
  return record && !record.deletedAt ? record : null;
}
