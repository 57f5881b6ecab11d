import { z } from 'zod';

import { rejectInput } from '../common/field-schemas';
import { formatInteger } from '../common/format-number';
import { MAX_AMOUNT_CENTS } from '../common/limits';
import { parseDecimal } from '../common/parse-decimal';
import { normalizeTypedText } from '../common/typed-text';

const CURRENCY = String.raw`(?:[$£¥円\u20a0-\u20bf]|euros?|eur|usd|gbp|chf|jpy|aed|cad|aud|pln|zł|kr)`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'gi');
/** "12.500,-" is the German, Dutch and Swiss notation of a whole amount. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /[.,]--?$/;
const AMOUNT_LIMIT_MESSAGE = `The amount can be at most ${formatInteger(MAX_AMOUNT_CENTS / 100)}`;

export const centsSchema = z
  .int({ error: AMOUNT_LIMIT_MESSAGE, abort: true })
  .min(0)
  .max(MAX_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE);
export const positiveCentsSchema = centsSchema.positive('The amount must be more than 0');

function parseCents(typedText: string, context: z.RefinementCtx): number {
  const text = normalizeTypedText(typedText)
    .replace(CURRENCY_AFFIX_PATTERN, '')
    .replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '');

  if (text === '') return rejectInput(context, 'Enter an amount');
  if (text.startsWith('-')) return rejectInput(context, "The amount can't be negative");
  if (/[^\d., ']/.test(text)) return rejectInput(context, 'Use digits, not letters or symbols, like 12500');

  const decimal = parseDecimal(text);
  if (!decimal) return rejectInput(context, 'Check the separators: use at most 2 decimals, like 12,500.50');
  return decimal.whole * 100 + decimal.hundredths;
}

/** Typed text to integer cents. */
export const moneyInputSchema = z.string().transform(parseCents).pipe(centsSchema);

export const positiveMoneyInputSchema = z.string().transform(parseCents).pipe(positiveCentsSchema);

/** Like `moneyInputSchema`, with null for blank text. */
export const optionalMoneyInputSchema = z
  .string()
  .transform((text, context) => (normalizeTypedText(text) === '' ? null : parseCents(text, context)))
  .pipe(centsSchema.nullable());
