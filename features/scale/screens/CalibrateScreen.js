import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { ConfirmDialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { useDrawingSnap } from '../../../components/useDrawingSnap';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { formatScale } from '../../../lib/scale/formatScale';
import { listCutMeasurements } from '../../../lib/scale/scaleRegions';
import { listSheetMeasurements } from '../../../store/measurements/selectors';
import { buildCheckScene, buildRegionReviewScene } from '../calibrationScenes';
import { CalibrateLayout } from '../components/CalibrateLayout';
import { OffersPanel } from '../components/OffersPanel';
import { RegionsPanel } from '../components/RegionsPanel';
import { SheetGuard } from '../components/SheetGuard';
import {
  RegionScalePanel,
  SecondDirectionPanel,
  TapCheckPanel,
  TwoPointsPanel,
} from '../components/SpanPanels';
import { useCalibrationFlow } from '../hooks/useCalibrationFlow';
import { useRegionEditor } from '../hooks/useRegionEditor';
import { useScaleAnalysis } from '../hooks/useScaleAnalysis';
import { useScaleChoice } from '../hooks/useScaleChoice';
import { useSpanInput } from '../hooks/useSpanInput';

const STEPS = {
  offers: { title: 'Calibrate', Panel: OffersPanel },
  twoPoints: { title: 'Calibrate', Panel: TwoPointsPanel },
  tapCheck: { title: 'Check the scale', Panel: TapCheckPanel },
  secondDirection: { title: 'Check the other direction', Panel: SecondDirectionPanel },
  regions: { title: 'Scale regions', Panel: RegionsPanel },
  regionScale: { title: 'Calibrate region', Panel: RegionScalePanel },
};

function MethodControl({ sheet, flow, canEditRegions }) {
  const options = [
    sheet.kind === 'pdf' && { value: 'offers', label: 'Printed scale' },
    { value: 'twoPoints', label: 'Two points' },
    canEditRegions && { value: 'regions', label: 'Regions' },
  ].filter(Boolean);
  if (options.length < 2) return null;
  const selectMethod = (name) =>
    name === 'regions' ? flow.editRegions() : flow.selectMethod(name);
  return (
    <SegmentedControl
      label="Method"
      options={options}
      value={flow.step.name}
      onChange={selectMethod}
    />
  );
}

function CalibrateSheet({ sheet }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const canvasRef = useRef(null);
  const analysisState = useScaleAnalysis(sheet);
  const { analysis } = analysisState;
  const choice = useScaleChoice(sheet, analysis);
  const span = useSpanInput(canvasRef, useDrawingSnap(sheet));
  const regionEditor = useRegionEditor();
  const measurements = useProject((project) => listSheetMeasurements(project, sheet.id));
  const flow = useCalibrationFlow({
    sheet,
    hasMeasurements: measurements.length > 0,
    analysis,
    span,
    regionEditor,
  });
  const stepName = flow.step.name;

  const { regions } = regionEditor;

  const cutMeasurements = useMemo(
    () => listCutMeasurements(measurements, regions),
    [measurements, regions],
  );
  const layers = useMemo(() => [{ sheet }], [sheet]);
  const scene = useMemo(() => {
    if (stepName === 'regions' || stepName === 'regionScale')
      return buildRegionReviewScene({ ...sheet, scaleRegions: regions }, cutMeasurements, units);
    return buildCheckScene(stepName === 'offers' ? choice.check : null);
  }, [stepName, sheet, regions, cutMeasurements, units, choice.check]);
  const canvasProps =
    { offers: {}, regions: regionEditor.canvasProps }[stepName] ?? span.canvasProps;

  const { title, Panel } = STEPS[stepName];
  const isCalibrated = sheet.scaleFtPerPx !== null;
  const panel = (
    <>
      {flow.isFirstStep && (
        <MethodControl sheet={sheet} flow={flow} canEditRegions={isCalibrated} />
      )}
      <Panel
        sheet={sheet}
        analysisState={analysisState}
        choice={choice}
        span={span}
        regionEditor={regionEditor}
        cutMeasurements={cutMeasurements}
        flow={flow}
        onShowBox={(box) => canvasRef.current.zoomToBox(box)}
      />
    </>
  );
  const applyButton = isCalibrated && flow.isFirstStep && (
    <IconButton
      icon="copy-outline"
      color="onNavigation"
      label="Apply scale to other sheets"
      onPress={() => navigation.navigate('ApplyScale', { sheetId: sheet.id })}
    />
  );

  return (
    <CalibrateLayout
      title={title}
      subtitle={`${sheet.name} · ${formatScale(sheet, units)}`}
      actions={applyButton}
      panel={panel}
    >
      <SheetCanvas
        ref={canvasRef}
        label={`Sheet ${sheet.name}`}
        layers={layers}
        scene={scene}
        {...canvasProps}
      />
      {flow.isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title="Discard region changes?"
          message="The regions you added or adjusted are not saved yet."
          confirmLabel="Discard"
          onConfirm={flow.popStep}
          onClose={flow.closeDiscardDialog}
        />
      )}
    </CalibrateLayout>
  );
}

export function CalibrateScreen({ route }) {
  return <SheetGuard title="Calibrate" sheetId={route.params.sheetId} Content={CalibrateSheet} />;
}
