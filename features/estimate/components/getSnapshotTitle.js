const REASON_TITLES = {
  refresh: 'Before refresh',
  export: 'Exported',
  import: 'Before schedule import',
  restore: 'Before restore',
};

export function getSnapshotTitle({ name, reason }) {
  return name ?? REASON_TITLES[reason];
}
