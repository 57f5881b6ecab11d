import * as fc from 'fast-check';

import { extractVin, hasValidCheckDigit, suggestVinCorrection, vinSchema } from './vin';
import { VALID_VIN, VIN_WITH_FAILED_CHECK_DIGIT } from '../../../tests/support/factories/inspection';
import { PROPERTY_PARAMETERS } from '../test-support/property-parameters';
import { listErrorMessages } from '../test-support/schema-errors';

const vinArbitrary = fc.stringMatching(/^[A-HJ-NPR-Z1-9][A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{11}[0-9]{4}$/);

function listCheckDigitVariants(vin) {
  return [...'0123456789X'].map((checkDigit) => vin.slice(0, 8) + checkDigit + vin.slice(9));
}

describe('vinSchema', () => {
  it.each([
    ' jm1 gl1vm6-k1503214 ',
    'JM1–GL1VM6–K1503214',
    'ＪＭ１ＧＬ１ＶＭ６Ｋ１５０３２１４',
    '\u200eJM1GL1VM6K1503214\n',
    'VIN: JM1GL1VM6K1503214',
    'vin JM1GL1VM6K1503214',
    '*JM1GL1VM6K1503214*',
  ])('normalizes %j', (text) => {
    expect(vinSchema.parse(text)).toBe('JM1GL1VM6K1503214');
  });

  it.each([
    [' ', 'Enter or scan the VIN'],
    ['JM1GL1VM6K15O3214', 'A VIN never contains the letter O'],
    ['jmigl1vm6k1503214', 'A VIN never contains the letter I'],
    ['JM1GL1VM6K15Q3214', 'A VIN never contains the letter Q'],
    ['GK5-1002345', 'A VIN has 17 characters; this one has 10'],
    ['JM1GL1VM6K150321', 'A VIN has 17 characters; this one has 16'],
    ['JM1GL1VM6K15032145', 'A VIN has 17 characters; this one has 18'],
    ['JM1GL1VM6K150321?', 'A VIN has only Latin letters and digits, not “?”'],
    ['J\u041c1GL1VM6K1503214', 'A VIN has only Latin letters and digits, not “\u041c”'],
  ])('rejects %p with %p', (text, expectedMessage) => {
    expect(listErrorMessages(vinSchema, text)).toEqual([expectedMessage]);
  });

  it('ignores the case of any VIN and a space or hyphen at any index', () => {
    fc.assert(
      fc.property(vinArbitrary, fc.nat(17), fc.constantFrom(' ', '-'), (vin, index, separator) => {
        expect(vinSchema.parse(vin.slice(0, index).toLowerCase() + separator + vin.slice(index))).toBe(vin);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('hasValidCheckDigit', () => {
  it.each([VALID_VIN, 'JM1GL1VMXK1503216'])('accepts %s', (vin) => {
    expect(hasValidCheckDigit(vin)).toBe(true);
  });

  it.each([
    ['a European VIN without a check digit', 'WVWZZZ1KZAW000001'],
    ['a mistyped digit', 'JM1GL1VM6K1503215'],
    ['two transposed digits', 'JM1GL1VM6K1503241'],
    ['an extra character', 'JM1GL1VM6K15032140'],
    ['empty text', ''],
  ])('rejects %s', (_description, vin) => {
    expect(hasValidCheckDigit(vin)).toBe(false);
  });

  it('accepts exactly one check digit for any VIN', () => {
    fc.assert(
      fc.property(vinArbitrary, (vin) => {
        expect(listCheckDigitVariants(vin).filter(hasValidCheckDigit)).toHaveLength(1);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('suggestVinCorrection', () => {
  it.each(['JMIGLIVM6K1503214', 'jm1 gl1vm6 k15o3214', 'VIN: JM1GL1VM6K15Q3214'])(
    'offers 1 for I and 0 for O or Q in %p',
    (text) => {
      expect(suggestVinCorrection(text)).toBe('JM1GL1VM6K1503214');
    },
  );

  it.each(['jm1 gl1vm6-k1503214', 'VIN: JM1GL1VM6K1503214'])('offers nothing for %p', (text) => {
    expect(suggestVinCorrection(text)).toBeNull();
  });
});

describe('extractVin', () => {
  it.each([
    ['alone', VALID_VIN],
    ['after an import prefix', `I${VALID_VIN}`],
    ['between Code 39 delimiters', `*${VALID_VIN}*`],
    ['before a Code 39 check character', `${VALID_VIN}K`],
    ['among other fields', `MAZDA,2019,${VALID_VIN},41W`],
    ['among control characters', `[)>\u001e06\u001dI${VALID_VIN}\u001e\u0004`],
    ['in a lower-case URL', `https://example.com/cars?vin=${VALID_VIN.toLowerCase()}&lot=214`],
    ['after a candidate with a failed check digit', `${VIN_WITH_FAILED_CHECK_DIGIT} ${VALID_VIN}`],
  ])('finds a VIN %s', (_description, scannedText) => {
    expect(extractVin(scannedText)).toBe(VALID_VIN);
  });

  it('prefers a VIN without a check digit to a 17-character field that ends in letters', () => {
    expect(extractVin(`5K0941005ABCDEFGH;${VIN_WITH_FAILED_CHECK_DIGIT}`)).toBe(VIN_WITH_FAILED_CHECK_DIGIT);
  });

  it.each([
    ['empty text', ''],
    ['an EAN-13', '4006381333931'],
    ['a 17-digit number', '12345678901234567'],
    ['a frame number', 'GK5-1002345'],
    ['a truncated VIN', 'JM1GL1VM6K150321'],
    ['a VIN with the letter O', 'JM1GL1VM6K15O3214'],
    ['a URL with a 17-character id', 'https://example.com/s/a8f3k2m9x7b4c6d1e'],
    ['a field in which two substrings have a valid check digit', 'JM1GL1VM6K150321414'],
  ])('returns null for %s', (_description, scannedText) => {
    expect(extractVin(scannedText)).toBeNull();
  });

  it.each([
    ['UPS tracking number', /^1Z[A-Z0-9]{6}[0-9]{10}$/],
    ['DHL tracking number', /^JJD[0-9]{18}$/],
    ['hexadecimal id', /^[0-9a-f]{32}$/],
  ])('returns null for any %s', (_description, pattern) => {
    fc.assert(
      fc.property(fc.stringMatching(pattern), (scannedText) => {
        expect(extractVin(scannedText)).toBeNull();
      }),
      PROPERTY_PARAMETERS,
    );
  });

  it.each(['', 'I', 'VIN', 'VIN:', '2019,'])('finds any VIN after the prefix %p', (prefix) => {
    fc.assert(
      fc.property(vinArbitrary, (vin) => {
        expect(extractVin(`${prefix}${vin}\r\n`)).toBe(vin);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
