import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../../components/ActionMenu';
import { useViewerLayout } from '../hooks/useViewerLayout';
import { CALCULATOR_TOOL, NOTE_TOOLS } from './tools';

export function MoreMenu({ sheet, isReadOnly, onSelectTool, onOpenCalculator, onClose }) {
  const navigation = useNavigation();
  const { isTablet } = useViewerLayout();
  const toLink = (label, icon, routeName, isDisabled) => ({
    label,
    icon,
    isDisabled,
    onPress: () => navigation.navigate(routeName, { sheetId: sheet.id }),
  });
  const toolActions = [
    ...NOTE_TOOLS.map((tool) => ({
      ...tool,
      isDisabled: isReadOnly,
      onPress: () => onSelectTool(tool.id),
    })),
    { ...CALCULATOR_TOOL, onPress: onOpenCalculator },
  ];
  return (
    <ActionMenu
      title="More tools"
      onClose={onClose}
      actions={[
        ...(isTablet ? [] : toolActions),
        {
          label: 'Search the plans',
          icon: 'search-outline',
          onPress: () => navigation.navigate('SheetSearch'),
        },
        sheet.supersedesSheetId &&
          toLink('Compare revisions', 'git-compare-outline', 'CompareRevisions'),
        toLink('Export markups', 'share-outline', 'ExportMarkups', isReadOnly),
        toLink('Align on the map', 'map-outline', 'AlignSheet', isReadOnly),
        toLink('My position on this sheet', 'locate-outline', 'FieldPosition', isReadOnly),
      ]}
    />
  );
}
