/** Returns the ways to add lines, as ActionMenu actions. */
export function listAddActions(navigation) {
  return [
    {
      label: 'From takeoffs',
      description: 'Review your measurements and select the ones to price',
      icon: 'analytics-outline',
      onPress: () => navigation.navigate('AddTakeoffLines'),
    },
    {
      label: 'Import an owner schedule',
      description: 'From a CSV or Excel file',
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('ScheduleImport'),
    },
    {
      label: 'Type in an owner schedule',
      description: 'One bid item after another',
      icon: 'list-outline',
      onPress: () => navigation.navigate('NewLine', { isOwnerItem: true }),
    },
    {
      label: 'Add a line',
      description: 'With a typed quantity, or as a lump sum',
      icon: 'create-outline',
      onPress: () => navigation.navigate('NewLine'),
    },
  ];
}
