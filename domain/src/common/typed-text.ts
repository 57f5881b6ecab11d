/** Code points of the zero in Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** NFKC would turn superscript digits into plain ones, and so the price "125⁰⁰" into 12500. */
const NON_SUPERSCRIPT_RUNS = /[^\u00b2\u00b3\u00b9\u2070-\u2079]+/g;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps the digits and punctuation of non-Latin keyboards to ASCII and drops invisible pasted characters. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(NON_SUPERSCRIPT_RUNS, (run) => run.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^ -~]/g, toAsciiDigit)
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c\u060c\u3001]/g, ',')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form of a VIN, plate or lot number that ignores case, spaces and hyphens. */
export function normalizeIdentifier(text: string): string {
  return normalizeTypedText(text).replace(/[ -]/g, '').toUpperCase();
}
