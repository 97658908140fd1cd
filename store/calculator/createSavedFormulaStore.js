import { z } from 'zod';
import { AppError } from '../../lib/AppError';
import { MAX_FORMULA_LENGTH, parseFormula } from '../../lib/formula/parseFormula';
import { parseName } from '../../lib/parseName';
import { nameSchema } from '../fields';
import { createDocumentStore } from '../persistence/createDocumentStore';

const MAX_FORMULA_COUNT = 100;

const savedFormulasSchema = z.object({
  formulas: z
    .array(z.object({ name: nameSchema, text: z.string().max(MAX_FORMULA_LENGTH) }))
    .default([]),
});

export function createSavedFormulaStore({ keyValueStore }) {
  return createDocumentStore(keyValueStore, 'savedFormulas', savedFormulasSchema);
}

/** Returns formulas with { name, text } added. Throws when name is taken or text does not parse. */
export function addFormula(formulas, { name, text }) {
  const formulaName = parseName(name);
  parseFormula(text);
  if (formulas.some((formula) => formula.name.toLowerCase() === formulaName.toLowerCase())) {
    throw new AppError('formulaNameTaken', `name "${formulaName}" is already saved`);
  }
  if (formulas.length >= MAX_FORMULA_COUNT) {
    throw new AppError('tooManyFormulas', `formula count is at its limit of ${MAX_FORMULA_COUNT}`, {
      maxCount: MAX_FORMULA_COUNT,
    });
  }
  return [...formulas, { name: formulaName, text }];
}
