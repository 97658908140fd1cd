import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { useCommands } from '../../../components/useCommands';
import { findMisplacedLayer } from '../../../lib/rollPlot/findMisplacedLayer';
import { acceptRollPlotLayout } from '../../../store/rollPlots/commands';

/** Shows the first problem of a layout, if any: no scale, joins that may be open, a deleted sheet. */
export function LayoutNotice({ rollPlotId, layout }) {
  const navigation = useNavigation();
  const { tryCommand } = useCommands();
  const unscaledSheet = layout.layers.find(({ frame }) => frame.scaleFtPerPx === null)?.sheet;
  if (unscaledSheet) {
    return (
      <Banner
        tone="warning"
        message={`${unscaledSheet.name} has no scale, so it can’t be sized or measured.`}
        actionLabel="Calibrate"
        onAction={() => navigation.navigate('Calibrate', { sheetId: unscaledSheet.id })}
      />
    );
  }
  const misplacedLayer = findMisplacedLayer(layout);
  if (misplacedLayer) {
    const { sheet, item } = misplacedLayer;
    return (
      <Banner
        tone="warning"
        message={`${sheet.name} ${item.needsJoin ? 'was revised' : 'changed scale'}. Check its joins before you measure across them.`}
        actionLabel="Dismiss"
        onAction={() => tryCommand(acceptRollPlotLayout, { rollPlotId })}
      />
    );
  }
  if (layout.layers.length === layout.slots.length) return null;
  return (
    <Banner
      tone="warning"
      message="A sheet of this roll plot was deleted."
      actionLabel="Review"
      onAction={() => navigation.navigate('RollPlotOrder', { rollPlotId })}
    />
  );
}
