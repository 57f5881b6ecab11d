import { normalizeIdentifier, normalizeTypedText } from '../common/typed-text';

const MIN_AFFIX_LENGTH = 3;

export interface SearchableFields {
  vin: string;
  plate: string;
  lotOrStock: string | null;
}

/** Removes the label that people type in front of a lot or stock number: "Lot 214", "stock no. 88", "#214". */
export function stripLotLabel(text: string): string {
  return normalizeTypedText(text).replace(/^((lot|stock)( no\b\.?| number)?[ :#]+|# ?)/i, '');
}

/** The token to look up in a job's `searchTokens`. Empty if `searchText` has nothing to search for. */
export function getSearchToken(searchText: string): string {
  return normalizeIdentifier(stripLotLabel(searchText));
}

/** The whole lot number, and every prefix and suffix of the VIN and plate from 3 characters up. */
export function createSearchTokens({ vin, plate, lotOrStock }: SearchableFields): string[] {
  const tokens = [...listAffixes(vin), ...listAffixes(plate), normalizeIdentifier(lotOrStock ?? '')];
  return [...new Set(tokens)].filter((token) => token !== '');
}

function listAffixes(text: string): string[] {
  const identifier = normalizeIdentifier(text);
  const affixes = [identifier];
  for (let length = MIN_AFFIX_LENGTH; length < identifier.length; length += 1) {
    affixes.push(identifier.slice(0, length), identifier.slice(-length));
  }
  return affixes;
}
