import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SelectField } from '../../../components/SelectField';
import { Fill, Row } from '../../../components/Stack';
import { useSetting } from '../../../contexts/useSettings';
import { formatScale } from '../../../lib/scale/formatScale';
import { formatCount } from '../../../lib/units/formatNumber';
import { ScaleField } from './ScaleField';

const FILL = { flex: 1 };

function describeRegions({ regions, selectedRegion }, sheetScaleText) {
  if (selectedRegion) return 'Drag the corners until the region covers only this detail.';
  if (regions.length === 0)
    return `The whole sheet measures at ${sheetScaleText}. Add a region for a detail at another scale.`;
  return `Each region measures at its own scale, and the rest of the sheet at ${sheetScaleText}. Tap one to adjust it.`;
}

export function RegionsPanel({ sheet, regionEditor, cutMeasurements, flow, onShowBox }) {
  const units = useSetting('units');
  const { regions, selectedRegion } = regionEditor;
  const formatValue = ({ scaleFtPerPx }) => formatScale({ scaleFtPerPx, kind: sheet.kind }, units);
  const sheetScale = flow.step.calibration ?? sheet;

  if (regionEditor.isAdding) {
    return (
      <>
        <Banner isInset message="Tap two opposite corners around the detail." />
        <Button variant="secondary" label="Cancel" onPress={regionEditor.cancelAdding} />
      </>
    );
  }

  function selectRegion(regionId) {
    regionEditor.selectRegion(regionId);
    onShowBox(regions.find(({ id }) => id === regionId).box);
  }

  const hasCuts = cutMeasurements.length > 0;
  const options = regions.map((region, index) => ({
    value: region.id,
    label: region.name || `Region ${index + 1}`,
    description: formatValue(region),
  }));
  return (
    <>
      {hasCuts ? (
        <Banner
          isInset
          tone="danger"
          message={`A region’s edge cuts ${formatCount(cutMeasurements.length, 'takeoff')}, shown in red. Move the edge, or delete the region.`}
        />
      ) : (
        <Banner isInset message={describeRegions(regionEditor, formatValue(sheetScale))} />
      )}
      {regions.length > 0 && (
        <Row align="flex-end">
          <Fill>
            <SelectField
              label="Region"
              placeholder="Choose a region"
              options={options}
              value={selectedRegion?.id}
              onChange={selectRegion}
            />
          </Fill>
          {selectedRegion && (
            <IconButton
              isOutlined
              icon="trash-outline"
              color="danger"
              label="Delete region"
              onPress={regionEditor.deleteSelected}
            />
          )}
        </Row>
      )}
      {selectedRegion && (
        <Row align="flex-end">
          <Fill>
            <ScaleField
              label="Region’s scale"
              sheet={sheet}
              value={selectedRegion.scaleFtPerPx}
              onChange={(scaleFtPerPx) => regionEditor.updateSelected({ scaleFtPerPx })}
            />
          </Fill>
          <Button
            variant="secondary"
            label="Two points"
            onPress={() => flow.pushStep({ name: 'regionScale' })}
          />
        </Row>
      )}
      <Row align="stretch">
        <Button
          variant="secondary"
          icon="add"
          label="Add"
          aria-label="Add region"
          onPress={() => regionEditor.startAdding(sheetScale.scaleFtPerPx)}
        />
        <Button
          label={regions.length > 0 ? `Confirm ${formatCount(regions.length, 'region')}` : 'Done'}
          style={FILL}
          isDisabled={hasCuts}
          onPress={flow.saveRegions}
        />
      </Row>
    </>
  );
}
