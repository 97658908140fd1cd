// Patterns for normalized headers: lower case, with single spaces in place of punctuation.

export const DESCRIPTION_HEADERS = [
  /^(long|full) desc(ription)?$/,
  /^((bid|pay|line|work) )?(item )?(descriptions?|descr?)( of (the )?(work|items?|services?|materials?))?$/,
  /^(kurztext|beschreibung|bezeichnung|leistung|descripci[oó]n|d[eé]signation)/,
  /^(?!.*\b(section|unit|job|project|category|group|schedule)\b).*\b(description|desc)\b/,
  /^((item|product|material|resource) )?name$|^(item title|scope of work|work item|items? of work)$/,
  /^((bid|pay|line) )?items?$|^(work|material|product|resource|activity|task)$/,
];

export const UNIT_HEADERS = [
  /^((bid|pay|item|plan|qty|quantity) )?units?( (name|type|code|of meas(ure(ment)?)?|meas(ure)?))?$/,
  /^(uom|u o m|u ?of ?m|u ?m|measure|einheit(en)?|me|eh|unidad|unité)$/,
];

export const CODE_HEADERS = [
  /^((bid|pay|cost|spec|csi) )?(item )?code( (no|number))?$/,
  /^(pay item|spec(ification)?( (section|ref|reference|item))?|sku|part|catalog|csi)( (no|num|number))?$/,
  /^((bid|pay) )?item( (no|num|number|id))?$/,
];
