import Big from 'big.js';
import fc from 'fast-check';
import {
  PRICED_ESTIMATE,
  PROPERTY_OPTIONS,
  TEST_SCOPES,
} from '../../tests/support/estimateArbitraries';
import { computeBidForm } from './computeBidForm';

/** Costs $10,000 over 3,000 LF. */
const PIPE_LINE = { takeoffQty: 3000, ownerQty: 3000, laborRate: 100, productionPerHour: 30 };
const OVERRUN_LINE = { takeoffQty: 1100, ownerQty: 1000, materialRate: 50 };
const MOBILIZATION_LINE = { id: 'mobilization', takeoffQty: 1, subcontractRate: 500 };

test('the unit price is rounded before it is extended', () => {
  expect(computeBidForm({}, [PIPE_LINE])).toMatchObject({
    rows: [{ unitPrice: '3.33', extension: '9990.00' }],
    difference: '-10.00',
    causes: { rounding: '-10.00' },
  });
});

test('unitPriceDecimals sets the rounding', () => {
  expect(computeBidForm({ unitPriceDecimals: 5 }, [PIPE_LINE]).rows).toMatchObject([
    { unitPrice: '3.33333', extension: '9999.99' },
  ]);
});

test('a line paid as measured is priced on its takeoff and extended by the owner quantity', () => {
  expect(computeBidForm({ indirectPct: 10 }, [OVERRUN_LINE])).toMatchObject({
    rows: [{ unitPrice: '55', extension: '55000.00' }],
    causes: { quantities: '-5500.00', rounding: '0.00' },
  });
});

test('a line paid by plan quantity recovers its whole cost', () => {
  expect(
    computeBidForm({ indirectPct: 10 }, [{ ...OVERRUN_LINE, paymentBasis: 'plan' }]),
  ).toMatchObject({ rows: [{ unitPrice: '60.5' }], difference: '0.00' });
});

test('an override replaces the unit price and is reported as a cause', () => {
  expect(
    computeBidForm({}, [{ takeoffQty: 10, materialRate: 5, unitPriceOverride: 6 }]),
  ).toMatchObject({ total: '60.00', causes: { overrides: '10.00' } });
});

test.each([
  [{ takeoffQty: 0, ownerQty: 40 }],
  [{ takeoffQty: 40, ownerQty: 0, paymentBasis: 'plan' }],
  [{ takeoffQty: null, ownerQty: null }],
])('%j is priced from its rates, with a warning', (quantities) => {
  const { rows } = computeBidForm({ indirectPct: 10 }, [
    { ...quantities, materialRate: 5 },
    PIPE_LINE,
  ]);

  expect(rows[0]).toMatchObject({ unitPrice: '5.5', warning: 'zeroQuantity' });
});

test('a unit price that rounds to zero has a warning', () => {
  expect(computeBidForm({}, [{ takeoffQty: 9000, materialRate: 0.004 }]).rows[0].warning).toBe(
    'roundsToZero',
  );
});

test('the balancing line absorbs the difference', () => {
  const form = computeBidForm({ balancingLineId: 'mobilization' }, [PIPE_LINE, MOBILIZATION_LINE]);

  expect(form).toMatchObject({ total: '10500.00', difference: '0.00' });
  expect(form.rows[1].unitPrice).toBe('510.00');
});

test('the balancing line never goes below zero', () => {
  const form = computeBidForm({ balancingLineId: 'mobilization' }, [
    { ...PIPE_LINE, unitPriceOverride: 4 },
    MOBILIZATION_LINE,
  ]);

  expect(form.rows[1]).toMatchObject({ extension: '500.00', warning: 'cannotBalance' });
});

test('the rounding cause stays within the rounding of each unit price', () => {
  fc.assert(
    fc.property(PRICED_ESTIMATE, ({ estimate, lines }) => {
      const { rows, causes } = computeBidForm(estimate, lines, TEST_SCOPES);
      const bound = rows.reduce(
        (sum, row) => sum + 0.5 * 10 ** -estimate.unitPriceDecimals * row.quantity + 0.02,
        0,
      );

      expect(new Big(causes.rounding).abs().toNumber()).toBeLessThanOrEqual(bound);
    }),
    PROPERTY_OPTIONS,
  );
});
