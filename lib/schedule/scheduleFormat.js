import { CODE_HEADERS, DESCRIPTION_HEADERS, UNIT_HEADERS } from '../tables/headerPatterns';

const QUANTITY_HEADERS = [
  /^((est|estimated|approx|approximate|bid|plan|total|contract|item|proposal|project) )*(quantity|quantities|qty|quant|qnty|quan)$/,
  /^(mengen?|massen|cantidad|quantité|no of units)$/,
  /\b(quantity|qty)\b(?!.*\b(price|cost)\b)/,
];

/** Where a table has a line number and an item number, the item number is the pay item's code. */
const ITEM_NUMBER_HEADERS = [
  /^((bid|proposal) )?(line|seq|sequence)( item)?( (no|num|number))?$/,
  /^(no|num|number|nr|oz|ordnungszahl|pos|position|pos nr)$/,
  /^(bid )?item( (no|num|number))?$/,
  /^ref(erence)?( (no|num|number))?$/,
];

const SECTION_HEADERS = [
  /^(section|schedule|category|division|group|scope|phase) (title|name|desc|description)$/,
  /^((bid|work) )?(section|schedule|category|division|group|scope|phase|gewerk|abschnitt)$/,
];

export const SCHEDULE_FORMAT = {
  headerPatterns: {
    description: DESCRIPTION_HEADERS,
    quantity: QUANTITY_HEADERS,
    unit: UNIT_HEADERS,
    itemNumber: ITEM_NUMBER_HEADERS,
    code: CODE_HEADERS,
    section: SECTION_HEADERS,
  },
  numberFields: ['quantity'],
  isComplete: ({ description, quantity }) => description !== null && quantity !== null,
};
