import { FORMULA_PRESETS } from '../../../../lib/estimate/formulaPresets';
import { getUnitDimension } from '../../../../lib/units/bidUnits';

/**
 * Returns the names of the presets that can use evidenceList, and link's own. Those whose result
 * converts to link.unit come first.
 */
export function listPresetNames(link, evidenceList) {
  const names = Object.keys(FORMULA_PRESETS).filter(
    (name) =>
      evidenceList.length === 0 ||
      name === link.formulaPreset?.name ||
      evidenceList.some(FORMULA_PRESETS[name].isCounted),
  );
  const isUnitMatch = (name) => FORMULA_PRESETS[name].dimension === getUnitDimension(link.unit);
  return [...names.filter(isUnitMatch), ...names.filter((name) => !isUnitMatch(name))];
}

const getParameterKey = (presetName) =>
  FORMULA_PRESETS[presetName].parameters.map(({ name }) => name).join();

/**
 * Returns the parameters of the last of lines that shares one of quantitySources and whose preset
 * takes the same parameters as presetName, so that a trench is described once. Else returns {}.
 */
export function findSharedParameters(lines, presetName, quantitySources) {
  const isSharedSource = ({ kind, id }) =>
    quantitySources.some((source) => source.kind === kind && source.id === id);
  const matches = lines.filter(
    (line) =>
      line.quantityMode === 'takeoff' &&
      line.formulaPreset &&
      getParameterKey(line.formulaPreset.name) === getParameterKey(presetName) &&
      line.quantitySources.some(isSharedSource),
  );
  return matches.at(-1)?.formulaPreset.parameters ?? {};
}
