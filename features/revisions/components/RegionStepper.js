import { Button } from '../../../components/Button';
import { CanvasBar } from '../../../components/CanvasBar';
import { IconButton } from '../../../components/IconButton';
import { formatCount } from '../../../lib/units/formatNumber';
import { countUnviewedRegions } from '../../../store/revisions/selectors';
import { describeRegion } from './RegionList';

/** selectedIndex is null before the first step. */
export function RegionStepper({ sheet, comparison, selectedIndex, onSelect, onDone }) {
  const { regions } = comparison;
  const doneButton = <Button label="Done" onPress={onDone} />;
  if (regions.length === 0)
    return (
      <CanvasBar title="No changes found" caption="The two drawings match.">
        {doneButton}
      </CanvasBar>
    );

  const unviewedCount = countUnviewedRegions(comparison);
  const firstUnviewedIndex = regions.findIndex(({ isViewed }) => !isViewed);
  if (selectedIndex === null) {
    return (
      <CanvasBar
        title={formatCount(regions.length, 'change')}
        caption={unviewedCount > 0 ? `${unviewedCount} not viewed` : 'All viewed'}
      >
        <Button label="Step through" onPress={() => onSelect(Math.max(0, firstUnviewedIndex))} />
      </CanvasBar>
    );
  }

  const nextIndex = selectedIndex + 1 < regions.length ? selectedIndex + 1 : firstUnviewedIndex;
  return (
    <CanvasBar
      title={`Change ${selectedIndex + 1} of ${regions.length}`}
      caption={describeRegion(regions[selectedIndex], sheet)}
    >
      <IconButton
        isOutlined
        icon="chevron-back"
        label="Previous change"
        color="text"
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      {nextIndex >= 0 ? <Button label="Next" onPress={() => onSelect(nextIndex)} /> : doneButton}
    </CanvasBar>
  );
}
