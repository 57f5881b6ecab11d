import * as fc from 'fast-check';

import { convertToKm, getOdometerError, odometerInputSchema } from './odometer';
import { PROPERTY_PARAMETERS } from '../test-support/property-parameters';

describe('odometerInputSchema', () => {
  it.each([
    '48210',
    '48,210',
    '48.210',
    '48 210',
    "48'210",
    '048210',
    '048,210',
    ' 48210 ',
    '٤٨٢١٠',
    '４８２１０',
  ])('parses %p as 48210', (text) => {
    expect(odometerInputSchema.parse(text)).toBe(48_210);
  });

  it.each(['48210.6', '48210,6', '48,210.6', '48.210,6', '048210.9', '48210.00'])(
    'drops the fraction of %p',
    (text) => {
      expect(odometerInputSchema.parse(text)).toBe(48_210);
    },
  );

  it.each([
    ['0', 0],
    ['000000', 0],
    ['000012', 12],
    ['12.4', 12],
  ])('parses the delivery mileage %p as %i', (text, expectedReading) => {
    expect(odometerInputSchema.parse(text)).toBe(expectedReading);
  });

  it.each(['en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG'])(
    'parses any reading with tenths as the locale %s formats it',
    (locale) => {
      const numberFormat = new Intl.NumberFormat(locale);

      fc.assert(
        fc.property(fc.nat(2_000_000), fc.nat(9), (reading, tenths) => {
          expect(odometerInputSchema.parse(numberFormat.format(reading + tenths / 10))).toBe(reading);
        }),
        PROPERTY_PARAMETERS,
      );
    },
  );
});

describe('getOdometerError', () => {
  it('asks for a reading when the text is blank', () => {
    expect(getOdometerError(' ', 'km')).toBe('Enter the odometer reading');
  });

  it('rejects a negative reading', () => {
    expect(getOdometerError('-1', 'km')).toBe("The odometer can't be negative");
  });

  it.each(['48k', '30000 mi', '4821O', '4.8万', '1e5', '48210⁶'])('rejects %p, asking for digits', (text) => {
    expect(getOdometerError(text, 'km')).toBe('Enter the odometer in digits, and choose km or mi');
  });

  it.each(['48,21', '148.21', '48,2100', '4,8,210', '48210 6', '4821.000'])(
    'rejects %p, naming the separators',
    (text) => {
      expect(getOdometerError(text, 'km')).toBe('Check the separators in the odometer, like 48,210');
    },
  );

  it.each([
    ['2,000,000', 'km'],
    ['1,242,742', 'mi'],
  ])('accepts %s %s, at the limit', (text, unit) => {
    expect(getOdometerError(text, unit)).toBeNull();
  });

  it.each([
    ['2,000,001', 'km'],
    ['1,242,743', 'mi'],
  ])('rejects %s %s, naming the limit', (text, unit) => {
    expect(getOdometerError(text, unit)).toBe('The odometer can be at most 2,000,000 km');
  });
});

describe('convertToKm', () => {
  it.each([
    [48_210, 'km', 48_210],
    [1, 'mi', 2],
    [100_000, 'mi', 160_934],
  ])('converts %i %s to %i km', (reading, unit, expectedKm) => {
    expect(convertToKm(reading, unit)).toBe(expectedKm);
  });
});
