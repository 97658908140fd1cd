import { useMemo, useState } from 'react';
import { evaluateScale, listScaleOffers } from '../../../lib/scale/proposeScale';

/** Returns { offers, scaleFtPerPx, check, selectScale }. The best offer is selected at first. */
export function useScaleChoice(sheet, analysis) {
  const [selectedScale, selectScale] = useState(null);
  const offers = useMemo(() => listScaleOffers(analysis), [analysis]);
  const scaleFtPerPx = selectedScale ?? offers[0]?.scaleFtPerPx ?? sheet.scaleFtPerPx;
  const check = useMemo(
    () => (scaleFtPerPx ? evaluateScale(sheet, analysis, scaleFtPerPx).check : null),
    [sheet, analysis, scaleFtPerPx],
  );
  return { offers, scaleFtPerPx, check, selectScale };
}
