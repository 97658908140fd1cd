export const RECOVERY_ERROR_MESSAGES = {
  storageWriteFailed:
    'That could not be saved. The phone may be out of storage. Free some space, then try again.',
  checkpointDamaged: 'This checkpoint is damaged. Choose another one.',
  exportHasExternalDocuments:
    'Portable transfer not available for estimates with external documents.',
  exportWriteFailed:
    'The folder could not be written. Check that there is room, or choose another location.',
  zipTooLarge: ({ maxSizeMb }) =>
    `A zip can hold up to ${maxSizeMb} MB. Use a folder for a project this large.`,
  archiveForeign:
    'This is not a Tallyrod portable folder. Choose the folder or zip that holds tallyrod.json.',
  archiveDamaged: 'This portable folder is damaged or incomplete. Copy or export it again.',
  archiveUnsafePath:
    'This portable folder points to files outside itself, so it is not safe to import.',
  archiveEntryTooLarge: 'This portable folder holds a file that is larger than allowed.',
  reattachMismatch: 'That file’s pages don’t match these sheets. Choose the file they came from.',
};
