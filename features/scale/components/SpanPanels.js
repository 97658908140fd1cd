import { useSetting } from '../../../contexts/useSettings';
import {
  assertSecondDirection,
  findScaleConflict,
  TAP_CHECK_TOLERANCE,
} from '../../../lib/scale/calibration';
import { checkScale } from '../../../lib/scale/checkScale';
import { formatScale } from '../../../lib/scale/formatScale';
import { computeRelativeDifference } from '../../../lib/scale/standardScales';
import { formatNumber } from '../../../lib/units/formatNumber';
import { formatDimension } from '../../../lib/units/formatQuantity';
import { SpanForm } from './SpanForm';

/** A difference up to this fraction is more often a rounded label than a resized print. */
const MAX_LABEL_ERROR = 0.03;
const KNOWN_DISTANCE_PROMPT = 'Tap one end of a distance you know. A long one is more exact.';

function formatPercent(fraction) {
  return `${formatNumber(fraction * 100, { maxDecimals: 1 })}%`;
}

function useScaleFormatter({ kind }) {
  const units = useSetting('units');
  return (scaleFtPerPx) => formatScale({ scaleFtPerPx, kind }, units);
}

export function TwoPointsPanel({ sheet, analysisState, span, flow }) {
  const formatValue = useScaleFormatter(sheet);

  function evaluateSpan({ points, scaleFtPerPx }) {
    const scaleRegions = flow.listRegionsFor({ scaleFtPerPx, points });
    const { dimensions } = analysisState.analysis;
    const scale = { scaleFtPerPx, scaleRegions };
    const conflict = findScaleConflict(dimensions, scale);
    const acceptScale = () => flow.acceptMeasuredScale(scaleFtPerPx, points);
    const message = `This gives ${formatValue(scaleFtPerPx)}`;
    if (checkScale(dimensions, scale).status === 'confirmed')
      return {
        tone: 'success',
        message: `${message}, as the sheet’s dimensions do.`,
        isConfirmed: true,
        submit: acceptScale,
      };
    if (!conflict) return { tone: 'info', message: `${message}.`, submit: acceptScale };
    return {
      tone: 'warning',
      message: `${message}, but ${conflict.dimensions.length} dimensions on this sheet give ${formatValue(conflict.measuredScaleFtPerPx)}.`,
      submit: acceptScale,
    };
  }

  return (
    <SpanForm
      span={span}
      prompt={KNOWN_DISTANCE_PROMPT}
      submitLabel="Set scale"
      isLoading={analysisState.isLoading}
      evaluateSpan={evaluateSpan}
    />
  );
}

export function TapCheckPanel({ sheet, span, flow }) {
  const units = useSetting('units');
  const formatValue = useScaleFormatter(sheet);
  const chosenScale = flow.step.calibration.scaleFtPerPx;

  function evaluateSpan({ points, distanceFt, scaleFtPerPx }) {
    const difference = computeRelativeDifference(chosenScale, scaleFtPerPx);
    const reading = `At ${formatValue(chosenScale)} this measures ${formatDimension((distanceFt * chosenScale) / scaleFtPerPx, units)}`;
    if (difference <= TAP_CHECK_TOLERANCE) {
      return {
        tone: 'success',
        message: `${reading}. The scale is right.`,
        isConfirmed: true,
        submit: () => flow.acceptMeasuredScale(chosenScale, points),
      };
    }
    const advice = difference <= MAX_LABEL_ERROR ? ' Try a second distance before you use it.' : '';
    return {
      tone: 'danger',
      message: `${reading}, which is ${formatPercent(difference)} off. Your distance gives ${formatValue(scaleFtPerPx)}.${advice}`,
      submitLabel: 'Use measured scale',
      submit: () => flow.acceptMeasuredScale(scaleFtPerPx, points),
    };
  }

  return (
    <SpanForm
      span={span}
      prompt={KNOWN_DISTANCE_PROMPT}
      submitLabel="Use this scale"
      evaluateSpan={evaluateSpan}
    />
  );
}

export function SecondDirectionPanel({ span, flow }) {
  const { calibration } = flow.step;
  const acceptUnchecked = () => flow.acceptCalibration({ ...calibration, isChecked: false });

  function evaluateSpan({ points, scaleFtPerPx }) {
    assertSecondDirection(calibration.points, points);
    const difference = computeRelativeDifference(calibration.scaleFtPerPx, scaleFtPerPx);
    if (difference <= TAP_CHECK_TOLERANCE)
      return {
        tone: 'success',
        message: 'Both directions agree.',
        isConfirmed: true,
        submit: () => flow.acceptCalibration(calibration),
      };
    return {
      tone: 'danger',
      message: `The two directions differ by ${formatPercent(difference)}. Lengths this way will be off by that much. Rescan the sheet flat if you can.`,
      submitLabel: 'Use anyway',
      submit: acceptUnchecked,
    };
  }

  return (
    <SpanForm
      span={span}
      prompt="Scans and photos can be stretched. Tap one end of a known distance that runs the other way."
      submitLabel="Set scale"
      evaluateSpan={evaluateSpan}
      onSkip={acceptUnchecked}
    />
  );
}

export function RegionScalePanel({ sheet, span, flow, regionEditor }) {
  const formatValue = useScaleFormatter(sheet);

  function evaluateSpan({ scaleFtPerPx }) {
    function saveRegionScale() {
      regionEditor.updateSelected({ scaleFtPerPx });
      flow.popStep();
    }
    return {
      tone: 'info',
      message: `This gives ${formatValue(scaleFtPerPx)}.`,
      submit: saveRegionScale,
    };
  }

  return (
    <SpanForm
      span={span}
      prompt="Tap one end of a distance you know in this region."
      submitLabel="Set region’s scale"
      evaluateSpan={evaluateSpan}
    />
  );
}
