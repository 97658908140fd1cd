import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useCommands } from '../../../components/useCommands';
import { useSetting } from '../../../contexts/useSettings';
import { interpolatePoint } from '../../../lib/geometry/points';
import { findScaleConflict } from '../../../lib/scale/calibration';
import { formatScale } from '../../../lib/scale/formatScale';
import { mergeRegions, proposeRegions } from '../../../lib/scale/proposeScale';
import { calibrateSheet, setScaleRegions } from '../../../store/scale/commands';

/**
 * The steps of Calibrate, as a stack. The first is 'offers' or 'twoPoints'; 'tapCheck',
 * 'secondDirection', 'regions' and 'regionScale' follow as the sheet needs them. A step carries
 * the pending calibration, { scaleFtPerPx, isChecked, points? }, which only the last one saves.
 */
export function useCalibrationFlow({ sheet, hasMeasurements, analysis, span, regionEditor }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const [steps, setSteps] = useState([{ name: sheet.kind === 'image' ? 'twoPoints' : 'offers' }]);
  const [appliesToOthers, setAppliesToOthers] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSavedRef = useRef(false);
  const step = steps.at(-1);

  function changeSteps(nextSteps) {
    span.resetInput();
    setSteps(nextSteps);
  }
  const pushStep = (nextStep) => changeSteps([...steps, nextStep]);
  const popStep = () => changeSteps(steps.slice(0, -1));

  usePreventRemove(steps.length > 1, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else if (step.name === 'regions' && regionEditor.isEdited) setIsConfirmingDiscard(true);
    else popStep();
  });

  function saveAndLeave(command, input, message) {
    if (!tryCommand(command, { sheetId: sheet.id, ...input }, message).isApplied) return;
    isSavedRef.current = true;
    if (appliesToOthers && steps[0].name === 'offers')
      navigation.replace('ApplyScale', { sheetId: sheet.id });
    else navigation.goBack();
  }

  function saveCalibration({ scaleFtPerPx, isChecked }, scaleRegions) {
    const scale = { scaleFtPerPx, scaleRegions };
    const input = {
      ...scale,
      isChecked: isChecked && !findScaleConflict(analysis.dimensions, scale),
    };
    const isRemeasured = hasMeasurements && scaleFtPerPx !== sheet.scaleFtPerPx;
    const note = isRemeasured ? '. Review this sheet’s takeoffs again.' : '';
    saveAndLeave(
      calibrateSheet,
      input,
      `Scale set to ${formatScale({ ...sheet, scaleFtPerPx }, units)}${note}`,
    );
  }

  function listRegionsFor({ scaleFtPerPx, points }) {
    const proposals = proposeRegions(
      analysis,
      scaleFtPerPx,
      points && interpolatePoint(...points, 0.5),
    );
    return mergeRegions(sheet, proposals, scaleFtPerPx);
  }

  function reviewRegions(regions, calibration) {
    regionEditor.loadRegions(regions);
    pushStep({ name: 'regions', calibration });
  }

  /** Saves calibration, after a review of the regions when the sheet has or needs any. */
  function acceptCalibration(calibration) {
    const regions = listRegionsFor(calibration);
    if (regions.length > 0) reviewRegions(regions, calibration);
    else saveCalibration(calibration, regions);
  }

  return {
    step,
    isFirstStep: steps.length === 1,
    pushStep,
    popStep,
    selectMethod: (name) => changeSteps([{ name }]),
    listRegionsFor,
    acceptCalibration,
    appliesToOthers,
    setAppliesToOthers,
    isConfirmingDiscard,
    closeDiscardDialog: () => setIsConfirmingDiscard(false),

    /** Accepts a scale that was measured between points. A scan needs a second direction first. */
    acceptMeasuredScale(scaleFtPerPx, points) {
      const calibration = { scaleFtPerPx, points, isChecked: true };
      if (analysis.isScan) pushStep({ name: 'secondDirection', calibration });
      else acceptCalibration(calibration);
    },

    editRegions() {
      const hasRegions = sheet.scaleRegions.length > 0;
      reviewRegions(hasRegions ? sheet.scaleRegions : listRegionsFor(sheet), null);
    },

    saveRegions() {
      const { regions } = regionEditor;
      if (step.calibration) saveCalibration(step.calibration, regions);
      else saveAndLeave(setScaleRegions, { scaleRegions: regions }, 'Scale regions saved');
    },
  };
}
