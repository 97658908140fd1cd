import { collectUsedReplyIds, getInitialCostType } from '../../lib/quotes/compareQuotes';
import { buildProject } from '../../tests/support/buildProject';
import {
  buildLineRates,
  buildReply,
  buildSewerProject,
  SEWER_SCOPE,
} from '../../tests/support/buildQuotes';
import { applyCommand } from '../applyCommand';
import { updateLineItem } from '../estimate/commands';
import { listLineItems } from '../estimate/selectors';
import { applyQuoteToEstimate } from './applyQuoteToEstimate';

const sewerProject = buildSewerProject();
const ratedReply = buildReply({
  sourceRef: 'Q-2291',
  lineRates: buildLineRates(listLineItems(sewerProject), [36.5, null, 19]),
});

function applyQuote(reply, costType, project = sewerProject) {
  return applyCommand(project, applyQuoteToEstimate, {
    reply,
    vendorName: 'Valley Pipe',
    scope: SEWER_SCOPE,
    costType,
  });
}

test('a material quote replaces only the material rate', () => {
  expect(applyQuote(ratedReply, 'material').lineItems.main).toMatchObject({
    materialRate: 36.5,
    laborRate: 28,
    total: 70_950,
  });
});

test('a subcontract quote replaces the own rates', () => {
  expect(applyQuote(ratedReply, 'subcontract').lineItems.main).toMatchObject({
    subcontractRate: 36.5,
    materialRate: 0,
    laborRate: 0,
    total: 40_150,
  });
});

test('a material quote is no longer in use once a subcontract replaces it', () => {
  const subcontractReply = { ...ratedReply, id: 'subcontract' };

  const lines = listLineItems(
    applyQuote(subcontractReply, 'subcontract', applyQuote(ratedReply, 'material')),
  );

  expect([...collectUsedReplyIds(lines)]).toEqual(['subcontract']);
});

test.each(['material', 'subcontract'])(
  'a comparison opens on the %s cost type in use',
  (costType) => {
    expect(getInitialCostType(listLineItems(applyQuote(ratedReply, costType)))).toBe(costType);
  },
);

test('a quote is no longer in use on a line whose rate was typed over', () => {
  const { lineItems } = applyCommand(applyQuote(ratedReply, 'material'), updateLineItem, {
    lineItemId: 'main',
    changes: { materialRate: 38 },
  });

  expect(collectUsedReplyIds([lineItems.main]).size).toBe(0);
});

test('an excluded line is unchanged', () => {
  expect(applyQuote(ratedReply, 'subcontract').lineItems.manhole).toBe(
    sewerProject.lineItems.manhole,
  );
});

test('an adjustment keeps the original rate and source', () => {
  const adjusted = applyCommand(applyQuote(ratedReply, 'material'), updateLineItem, {
    lineItemId: 'main',
    changes: { materialRate: 38 },
  });

  expect(adjusted.lineItems.main).toMatchObject({
    materialRate: 38,
    rateSources: {
      materialRate: {
        originalRate: 36.5,
        referenceId: 'reply',
        label: expect.stringContaining('Valley Pipe, Q-2291, Jan 6'),
      },
    },
  });
});

test('a lump sum of twice the own cost doubles each rate', () => {
  const lines = listLineItems(applyQuote(buildReply({ price: 161_750 }), 'material'));

  expect(lines.map(({ materialRate }) => materialRate)).toEqual([78.5, 6600, 40]);
  expect(lines[0].rateSources.materialRate).toMatchObject({
    originalRate: 161_750,
    originalUnit: 'LS',
  });
});

test('a lump sum for a scope without lines becomes a line', () => {
  const project = applyQuote(buildReply({ price: 5000 }), 'subcontract', buildProject());

  expect(listLineItems(project)).toMatchObject([
    { description: 'Sanitary sewer', unit: 'LS', total: 5000 },
  ]);
});
