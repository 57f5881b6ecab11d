export interface ParsedDecimal {
  whole: number;
  hundredths: number;
}

const FRACTION_PATTERN = /([.,])(\d{0,2})$/;
const WHOLE_PART_PATTERNS = [
  /^\d*$/,
  // Groups of three with one consistent separator: 1,250,000 or 1 250 000.
  /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/,
  // Indian grouping: 12,50,000.
  /^[1-9]\d?(,\d{2})+,\d{3}$/,
];

/**
 * Parses a non-negative number in any common grouping style, or returns null. A separator followed by
 * three digits groups thousands; followed by one or two digits it is the decimal separator.
 */
export function parseDecimal(normalizedText: string): ParsedDecimal | null {
  const [, decimalSeparator, fractionDigits = ''] = FRACTION_PATTERN.exec(normalizedText) ?? [];
  const wholePart = normalizedText.replace(FRACTION_PATTERN, '');

  const hasDigits = /\d/.test(normalizedText);
  const isSeparatorReused = decimalSeparator !== undefined && wholePart.includes(decimalSeparator);
  if (!hasDigits || isSeparatorReused || !WHOLE_PART_PATTERNS.some((pattern) => pattern.test(wholePart))) {
    return null;
  }
  return { whole: Number(wholePart.replace(/\D/g, '')), hundredths: Number(fractionDigits.padEnd(2, '0')) };
}
