import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';

/** Shows the first problem of a layout, if any: a sheet without a scale, or a deleted sheet. */
export function LayoutNotice({ rollPlotId, layout }) {
  const navigation = useNavigation();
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
