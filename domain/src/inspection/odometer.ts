import { z } from 'zod';

import { rejectInput } from '../common/field-schemas';
import { formatInteger } from '../common/format-number';
import { MAX_ODOMETER_KM } from '../common/limits';
import { parseDecimal } from '../common/parse-decimal';
import { normalizeTypedText } from '../common/typed-text';

const KM_PER_MILE = 1.609344;
const ODOMETER_LIMIT_MESSAGE = `The odometer can be at most ${formatInteger(MAX_ODOMETER_KM)} km`;
/** No dial shows hundredths, so "48,21" is a grouped reading with a digit missing, not 48. */
const TRUNCATED_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{2}$/;

export const odometerUnitSchema = z.enum(['km', 'mi']);
export type OdometerUnit = z.infer<typeof odometerUnitSchema>;

/** Typed text to a whole reading. Tenths shown on the dial are dropped. */
export const odometerInputSchema = z.string().transform((typedText, context) => {
  // A dial shows leading zeros, also in front of a grouped reading: 048,210.
  const text = normalizeTypedText(typedText).replace(/^0+(?=\d)/, '');

  if (text === '') return rejectInput(context, 'Enter the odometer reading');
  if (text.startsWith('-')) return rejectInput(context, "The odometer can't be negative");
  if (/[^\d., ']/.test(text))
    return rejectInput(context, 'Enter the odometer in digits, and choose km or mi');

  const decimal = parseDecimal(text);
  if (!decimal || TRUNCATED_GROUP_PATTERN.test(text)) {
    return rejectInput(context, 'Check the separators in the odometer, like 48,210');
  }
  if (decimal.whole > MAX_ODOMETER_KM) return rejectInput(context, ODOMETER_LIMIT_MESSAGE);
  return decimal.whole;
});

export function convertToKm(reading: number, unit: OdometerUnit): number {
  return unit === 'km' ? reading : Math.round(reading * KM_PER_MILE);
}

/** Returns the message for the user, or null if `typedText` is a valid reading in `unit`. */
export function getOdometerError(typedText: string, unit: OdometerUnit): string | null {
  const result = odometerInputSchema
    .refine((reading) => convertToKm(reading, unit) <= MAX_ODOMETER_KM, ODOMETER_LIMIT_MESSAGE)
    .safeParse(typedText);
  return result.error?.issues[0]?.message ?? null;
}
