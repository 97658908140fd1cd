import { SheetPicker } from '../../../components/SheetPicker';
import { CalculatorSheet } from './CalculatorSheet';
import { MoreMenu } from './MoreMenu';

/**
 * The viewer's one open modal. name is null, 'sheets', 'more', 'calculator' or
 * 'overrideCalculator', and onChange(name) replaces it. measurement feeds the calculator.
 */
export function ViewerModal({
  name,
  sheet,
  isReadOnly,
  measurement,
  onChange,
  onSelectTool,
  onOpenSheet,
}) {
  const closeModal = () => onChange(null);
  switch (name) {
    case 'sheets':
      return (
        <SheetPicker
          selectedId={sheet.id}
          onSelect={({ id }) => onOpenSheet({ sheetId: id })}
          onClose={closeModal}
        />
      );
    case 'more':
      return (
        <MoreMenu
          sheet={sheet}
          isReadOnly={isReadOnly}
          onSelectTool={onSelectTool}
          onOpenCalculator={() => onChange('calculator')}
          onClose={closeModal}
        />
      );
    case 'calculator':
      return <CalculatorSheet measurement={measurement} onClose={closeModal} />;
    case 'overrideCalculator':
      return <CalculatorSheet fillsOverride measurement={measurement} onClose={closeModal} />;
    default:
      return null;
  }
}
