import * as fc from 'fast-check';

import { formatMoney, formatMoneyInput, getCurrencySymbol } from './format-money';
import { moneyInputSchema } from './money-input';
import { MAX_AMOUNT_CENTS } from '../common/limits';
import { PROPERTY_PARAMETERS } from '../test-support/property-parameters';

describe('formatMoney', () => {
  it.each([
    [0, 'EUR', '€0'],
    [5, 'EUR', '€0.05'],
    [1_250_000, 'GBP', '£12,500'],
    [1_250_050, 'USD', '$12,500.50'],
    [125_000_000, 'JPY', '¥1,250,000'],
  ])('formats %i cents of %s as %s', (amountCents, currency, expectedText) => {
    expect(formatMoney(amountCents, currency)).toBe(expectedText);
  });
});

describe('formatMoneyInput', () => {
  it('returns text that parses back to the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (amountCents) => {
        expect(moneyInputSchema.parse(formatMoneyInput(amountCents))).toBe(amountCents);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('getCurrencySymbol', () => {
  it.each([
    ['EUR', '€'],
    ['CHF', 'CHF'],
  ])('maps %s to %s', (currency, expectedSymbol) => {
    expect(getCurrencySymbol(currency)).toBe(expectedSymbol);
  });
});
