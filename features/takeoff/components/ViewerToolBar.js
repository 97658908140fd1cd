import { useNavigation } from '@react-navigation/native';
import { ToolBar } from '../../../components/ToolBar';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { isNoteTool } from '../../../lib/takeoff/drawing';
import { CALCULATOR_TOOL, MEASURING_TOOLS, NOTE_TOOLS } from './tools';

/** On a phone, the note tools and the calculator are in the More menu. */
export function ViewerToolBar({ sheet, isReadOnly, activeTool, onSelectTool, onOpenModal }) {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const toToggle = (tool, isDisabled) => ({
    ...tool,
    isDisabled,
    isSelected: tool.id === activeTool,
    onPress: () => onSelectTool(tool.id),
  });
  const wideTools = [
    ...NOTE_TOOLS.map((tool) => toToggle(tool, isReadOnly)),
    { ...CALCULATOR_TOOL, onPress: () => onOpenModal('calculator') },
  ];
  return (
    <ToolBar
      tools={[
        {
          id: 'calibrate',
          label: 'Calibrate',
          icon: 'calibrate',
          isDisabled: isReadOnly,
          onPress: () => navigation.navigate('Calibrate', { sheetId: sheet.id }),
        },
        ...MEASURING_TOOLS.map((tool) => toToggle(tool, isReadOnly || sheet.scaleFtPerPx === null)),
        ...(isWide ? wideTools : []),
        {
          id: 'more',
          label: 'More',
          icon: 'ellipsis-horizontal',
          isSelected: !isWide && isNoteTool(activeTool),
          onPress: () => onOpenModal('more'),
        },
      ]}
    />
  );
}
