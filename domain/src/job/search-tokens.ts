import { normalizeIdentifier, normalizeTypedText } from '../common/typed-text';

const MIN_AFFIX_LENGTH = 3;

const LOT_WORD = String.raw`(lot|stock)( ?(number|no|nr))?(?=[\s\d.:#-])`;
/** The final lookahead keeps a label that nothing follows, since "LOT" can be the start of a plate. */
const LOT_LABEL_PATTERN = new RegExp(String.raw`^(${LOT_WORD}|no\.|#)[\s.:#-]*(?=.)`, 'i');
const VIN_LABEL_PATTERN = /^VIN#?(?=.{17}$)/;
/** Separators that some plates and lot numbers have besides spaces and hyphens: "51F-123.45", "24/118". */
const PUNCTUATION = /[.:/·•・]/g;

export interface SearchableFields {
  vin: string;
  plate: string;
  lotOrStock: string | null;
}

/** Removes the label that people type in front of a lot or stock number: "Lot 214", "stock no. 88", "#214". */
export function stripLotLabel(text: string): string {
  return text.trim().replace(LOT_LABEL_PATTERN, '');
}

/** The token to look up in a job's `searchTokens`. Empty if `searchText` has nothing to search for. */
export function getSearchToken(searchText: string): string {
  const identifier = normalizeIdentifier(stripLotLabel(normalizeTypedText(searchText)));
  return identifier.replace(PUNCTUATION, '').replace(VIN_LABEL_PATTERN, '');
}

/** The whole lot number, and every prefix and suffix of the VIN and plate from 3 characters up. */
export function createSearchTokens({ vin, plate, lotOrStock }: SearchableFields): string[] {
  const lotToken = getSearchToken(lotOrStock ?? '');
  const unpaddedLotToken = lotToken.replace(/^0+/, '');
  const tokens = [...listAffixTokens(vin), ...listAffixTokens(plate), lotToken, unpaddedLotToken];
  return [...new Set(tokens)].filter((token) => token !== '');
}

function listAffixTokens(text: string): string[] {
  const identifier = normalizeIdentifier(text).replace(PUNCTUATION, '');
  const affixes = [identifier];
  for (let length = MIN_AFFIX_LENGTH; length < identifier.length; length += 1) {
    affixes.push(identifier.slice(0, length), identifier.slice(-length));
  }
  // A search for the plate "LOT 12" loses "LOT" as a label, so the stored token must lose it too.
  return affixes.map(getSearchToken);
}
