import * as fc from 'fast-check';

import { moneyInputSchema, optionalMoneyInputSchema } from './money-input';
import { PROPERTY_PARAMETERS } from '../test-support/property-parameters';
import { listErrorMessages } from '../test-support/schema-errors';

describe('moneyInputSchema', () => {
  it.each([
    '12500',
    ' 012500 ',
    '12,500',
    '12.500',
    '12 500',
    '12\u202f500',
    "12'500",
    '12’500',
    '12500.',
    '€ 12,500.00',
    '12.500,00 €',
    '12.500,- €',
    "CHF 12'500.–",
    '£12,500',
    '12500 euros',
    '١٢٥٠٠',
    '١٢٬٥٠٠',
    '۱۲۵۰۰',
    '１２，５００',
    '１２、５００',
    '￥１２５００',
    '１２５００円',
    '\u200f12,500\u200e',
  ])('parses %p as 12,500', (text) => {
    expect(moneyInputSchema.parse(text)).toBe(1_250_000);
  });

  it.each([
    ['0', 0],
    ['.5', 50],
    ['0,05', 5],
    ['1,50', 150],
    ['1.5', 150],
    ['19.99', 1_999],
    ['12.500,50', 1_250_050],
    ['12,500.50', 1_250_050],
    ['12 500,5', 1_250_050],
    ['١٢٬٥٠٠٫٥٠', 1_250_050],
    ['1.250.000', 125_000_000],
    ['12,50,000', 125_000_000],
  ])('parses %p as %i cents', (text, expectedCents) => {
    expect(moneyInputSchema.parse(text)).toBe(expectedCents);
  });

  it.each(['', '  ', '€'])('rejects %p as blank', (text) => {
    expect(listErrorMessages(moneyInputSchema, text)).toEqual(['Enter an amount']);
  });

  it.each(['-5', '−5', '-€5', '€ -5'])('rejects %p as negative', (text) => {
    expect(listErrorMessages(moneyInputSchema, text)).toEqual(["The amount can't be negative"]);
  });

  it.each([
    '12.5k',
    '1e3',
    '0x10',
    '125万',
    '12,5OO',
    '(500)',
    '500-',
    '12000-13000',
    '12000+500',
    '12½',
    '125⁰⁰',
  ])('rejects %p, naming letters and symbols', (text) => {
    expect(listErrorMessages(moneyInputSchema, text)).toEqual([
      expect.stringContaining('letters or symbols'),
    ]);
  });

  it.each([
    '0,500',
    '.500',
    '1,2,3',
    '12,5000',
    '1250.000',
    '12,500,50',
    '1,250.000',
    '12..5',
    '12500 50',
    '.',
  ])('rejects %p, naming the separators', (text) => {
    expect(listErrorMessages(moneyInputSchema, text)).toEqual([expect.stringContaining('separators')]);
  });

  it.each([
    'en-GB',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'nl-NL',
    'sv-SE',
    'ar-EG',
    'fa-IR',
    'bn-BD',
  ])('parses any amount as the locale %s formats it', (locale) => {
    const numberFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });

    fc.assert(
      fc.property(fc.nat(20_000_000), fc.nat(99), (whole, hundredths) => {
        const text = numberFormat.format(whole + hundredths / 100);

        expect(moneyInputSchema.parse(text)).toBe(whole * 100 + hundredths);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('drops no digit of any text that it accepts', () => {
    const acceptedTextArbitrary = fc
      .stringMatching(/^\d{1,4}([., ']\d{1,4}){0,2}$/)
      .filter((text) => moneyInputSchema.safeParse(text).success);

    fc.assert(
      fc.property(acceptedTextArbitrary, (text) => {
        const digits = Number(text.replace(/\D/g, ''));

        expect([digits, digits * 10, digits * 100]).toContain(moneyInputSchema.parse(text));
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it('returns at most one message for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(listErrorMessages(moneyInputSchema, text).length).toBeLessThanOrEqual(1);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('optionalMoneyInputSchema', () => {
  it.each(['', '  ', '\u200f'])('parses the blank text %j as null', (text) => {
    expect(optionalMoneyInputSchema.parse(text)).toBeNull();
  });

  it('distinguishes 0 from blank', () => {
    expect(optionalMoneyInputSchema.parse('0')).toBe(0);
  });

  it('rejects invalid text instead of dropping it', () => {
    expect(optionalMoneyInputSchema.safeParse('about 200').success).toBe(false);
  });
});
