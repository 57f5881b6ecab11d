import * as fc from 'fast-check';

import { createSearchTokens, getSearchToken, stripLotLabel } from './search-tokens';
import { PROPERTY_PARAMETERS } from '../test-support/property-parameters';

function buildSearchTokens(overrides = {}) {
  return createSearchTokens({ vin: 'JM1GL1VM6K1503214', plate: 'KX 482 TD', lotOrStock: '77', ...overrides });
}

describe('search', () => {
  it.each([
    ['the whole VIN', 'JM1GL1VM6K1503214'],
    ['a VIN pasted with its label', 'VIN: JM1GL1VM6K1503214'],
    ['the first 3 characters of the VIN', 'jm1'],
    ['the last 6 characters of the VIN', '503 214'],
    ['the plate with hyphens', 'kx-482-td'],
    ['the plate without spaces', 'kx482td'],
    ['the plate in full-width characters', 'ＫＸ４８２ＴＤ'],
    ['the start of the plate', 'KX 4'],
    ['the end of the plate', '2td'],
    ['a lot number under 3 characters', '77'],
    ['the lot number with its label', 'Lot 77'],
    ['the lot number joined to its label', 'lot77'],
    ['the lot number in Arabic-Indic digits', '٧٧'],
  ])('matches %s', (_description, searchText) => {
    expect(buildSearchTokens()).toContain(getSearchToken(searchText));
  });

  it.each([
    ['2 characters of the VIN', 'JM'],
    ['2 characters of the plate', 'TD'],
    ['the middle of the VIN', 'VM6K'],
    ['part of the lot number', '7'],
    ['blank text', ' - '],
  ])('does not match %s', (_description, searchText) => {
    expect(buildSearchTokens()).not.toContain(getSearchToken(searchText));
  });

  it.each([
    ['TÜ-AB 123', 'tü ab'],
    ['京A·12345', '京A12345'],
    ['51F-123.45', '12345'],
    ['A 1', 'a1'],
    ['LOT 12', 'LOT 12'],
    ['LOT-123', 'lot 1'],
    ['VIN 123', 'vin'],
    ['NO 12345', 'no 12'],
  ])('finds the plate %p by %p', (plate, searchText) => {
    expect(buildSearchTokens({ plate })).toContain(getSearchToken(searchText));
  });

  it.each([
    ['A-0412', 'a 0412'],
    ['24/118', '24-118'],
    ['0042', '0042'],
    ['0042', '42'],
  ])('finds the lot number %p by %p', (lotOrStock, searchText) => {
    expect(buildSearchTokens({ lotOrStock })).toContain(getSearchToken(searchText));
  });

  it('matches every prefix and suffix of any plate from 3 characters up', () => {
    const plateArbitrary = fc.stringMatching(/^[A-Z0-9]{3,10}$/);

    fc.assert(
      fc.property(plateArbitrary, fc.integer({ min: 3, max: 10 }), (plate, length) => {
        const searchTokens = [plate.slice(0, length), plate.slice(-length)].map(getSearchToken);

        expect(buildSearchTokens({ plate })).toEqual(expect.arrayContaining(searchTokens));
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('createSearchTokens', () => {
  it('returns no token for a job without VIN, plate or lot number', () => {
    expect(createSearchTokens({ vin: '', plate: '', lotOrStock: null })).toEqual([]);
  });

  it('returns each token once', () => {
    expect(createSearchTokens({ vin: '', plate: '1111', lotOrStock: '111' })).toEqual(['1111', '111']);
  });
});

describe('stripLotLabel', () => {
  it.each([
    'Lot 214',
    'lot214',
    'LOT-214',
    'Lot: 214',
    'Lot #214',
    'Lot no. 214',
    'Lot No.214',
    'Lot nr 214',
    'Lot number 214',
    'Stock# 214',
    'No. 214',
    '#214',
  ])('removes the label of %p', (text) => {
    expect(stripLotLabel(text)).toBe('214');
  });

  it.each(['214', 'Lotus 7', 'Stockport 12', 'NO-214', 'Lot', 'Aコーナー 214'])(
    'keeps %p as typed',
    (text) => {
      expect(stripLotLabel(text)).toBe(text);
    },
  );

  it('keeps a number that starts with the letters "no"', () => {
    expect(stripLotLabel('Lot North 4')).toBe('North 4');
  });
});
