import { formatCount } from '../../lib/units/formatNumber';

/** counts comes from countContents. Returns text such as "40 sheets · 26 takeoffs". */
export function describeContents({ sheets, measurements, lineItems }) {
  return [
    formatCount(sheets, 'sheet'),
    formatCount(measurements, 'takeoff'),
    lineItems > 0 && formatCount(lineItems, 'estimate line'),
  ]
    .filter(Boolean)
    .join(' · ');
}
