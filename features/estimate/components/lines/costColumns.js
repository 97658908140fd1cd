import { formatNumber } from '../../../../lib/units/formatNumber';

const RATE_WIDTH = 76;

const isHourly = (line) => line.productionPerHour !== null;

function defineRateColumn(title, field) {
  return {
    title,
    width: RATE_WIDTH,
    formatCell: (line, formatUnitRate) => line[field] !== 0 && formatUnitRate(line[field]),
  };
}

/** The table columns of a line's rates. formatCell returns false for a rate that is not set. */
export const COST_COLUMNS = [
  {
    title: 'Labor',
    width: RATE_WIDTH,
    formatCell: (line, formatUnitRate) =>
      line.laborRate !== 0 && `${formatUnitRate(line.laborRate)}${isHourly(line) ? '/h' : ''}`,
  },
  {
    title: 'Production',
    width: RATE_WIDTH,
    formatCell: (line) => isHourly(line) && `${formatNumber(line.productionPerHour)}/h`,
  },
  defineRateColumn('Material', 'materialRate'),
  defineRateColumn('Equipment', 'equipmentRate'),
  defineRateColumn('Subs', 'subcontractRate'),
];

export const TOTAL_COLUMN = { title: 'Total', width: 132 };
