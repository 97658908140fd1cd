import { useNavigation } from '@react-navigation/native';
import { ToolBar } from '../../../components/ToolBar';
import { useViewerLayout } from '../hooks/useViewerLayout';
import { isNoteTool } from '../../../lib/takeoff/drawing';
import { CALCULATOR_TOOL, MEASURING_TOOLS, NOTE_TOOLS } from './tools';

/** On a phone, the note tools and the calculator are in the More menu. */
export function ViewerToolBar({ sheet, isReadOnly, activeTool, onSelectTool, onOpenModal }) {
  const navigation = useNavigation();
  const { isTablet, hasToolRail } = useViewerLayout();
  const toToggle = (tool, isDisabled) => ({
    ...tool,
    isDisabled,
    isSelected: tool.id === activeTool,
    onPress: () => onSelectTool(tool.id),
  });
  const tabletTools = [
    ...NOTE_TOOLS.map((tool) => toToggle(tool, isReadOnly)),
    { ...CALCULATOR_TOOL, onPress: () => onOpenModal('calculator') },
  ];
  return (
    <ToolBar
      isVertical={hasToolRail}
      tools={[
        {
          id: 'calibrate',
          label: 'Calibrate',
          icon: 'calibrate',
          isDisabled: isReadOnly,
          onPress: () => navigation.navigate('Calibrate', { sheetId: sheet.id }),
        },
        ...MEASURING_TOOLS.map((tool) => toToggle(tool, isReadOnly || sheet.scaleFtPerPx === null)),
        ...(isTablet ? tabletTools : []),
        {
          id: 'more',
          label: 'More',
          icon: 'ellipsis-horizontal',
          isSelected: !isTablet && isNoteTool(activeTool),
          onPress: () => onOpenModal('more'),
        },
      ]}
    />
  );
}
