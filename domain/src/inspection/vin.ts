import { z } from 'zod';

import { rejectInput } from '../common/field-schemas';
import { normalizeIdentifier } from '../common/typed-text';

export const VIN_LENGTH = 17;

const VIN_PATTERN = /^[A-HJ-NPR-Z\d]{17}$/;
/** The label "VIN", or any character that a VIN cannot contain, such as the import prefix I. */
const FIELD_DELIMITER_PATTERN = /VIN|[^A-HJ-NPR-Z\d]/;
/** A hexadecimal id or a UPS tracking number, either of which can contain a VIN-shaped substring. */
const NON_VIN_FIELD_PATTERN = /^([\dA-F]+|1Z\w{6}\d{10})$/;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** The index of each string is the value that the check digit formula gives its characters. */
const CHARACTERS_BY_VALUE = ['0', '1AJ', '2BKS', '3CLT', '4DMU', '5ENV', '6FW', '7GPX', '8HY', '9RZ'];

/** Also drops a pasted "VIN:" label and the asterisks that enclose a stamped VIN. */
function normalizeVin(typedText: string): string {
  return normalizeIdentifier(typedText)
    .replace(/^VIN[:#]?/, '')
    .replace(/^\*|\*$/g, '');
}

/** Typed text to a normalized VIN. The check digit is a separate warning: see `hasValidCheckDigit`. */
export const vinSchema = z.string().transform((typedText, context) => {
  const vin = normalizeVin(typedText);
  const excludedLetter = /[IOQ]/.exec(vin)?.[0];
  const invalidCharacter = /[^A-Z\d]/u.exec(vin)?.[0];

  if (vin === '') return rejectInput(context, 'Enter or scan the VIN');
  if (excludedLetter) return rejectInput(context, `A VIN never contains the letter ${excludedLetter}`);
  if (invalidCharacter)
    return rejectInput(context, `A VIN has only Latin letters and digits, not “${invalidCharacter}”`);
  if (vin.length !== VIN_LENGTH) {
    return rejectInput(context, `A VIN has ${VIN_LENGTH} characters; this one has ${vin.length}`);
  }
  return vin;
});

export function hasValidCheckDigit(vin: string): boolean {
  if (!VIN_PATTERN.test(vin)) return false;

  const weightedSum = POSITION_WEIGHTS.reduce((sum, weight, index) => {
    const value = CHARACTERS_BY_VALUE.findIndex((characters) => characters.includes(vin.charAt(index)));
    return sum + weight * value;
  }, 0);
  const remainder = weightedSum % 11;
  return vin[CHECK_DIGIT_INDEX] === (remainder === 10 ? 'X' : String(remainder));
}

/** Returns `typedText` with I as 1 and O or Q as 0, or null if it has none of those letters. */
export function suggestVinCorrection(typedText: string): string | null {
  const vin = normalizeVin(typedText);
  const correctedVin = vin.replace(/I/g, '1').replace(/[OQ]/g, '0');
  return correctedVin === vin ? null : correctedVin;
}

/** Finds the VIN in the text of a barcode, which can carry an import prefix or other fields. */
export function extractVin(scannedText: string): string | null {
  const fields = scannedText.toUpperCase().split(FIELD_DELIMITER_PATTERN);
  const candidates = fields.filter((field) => field.length === VIN_LENGTH && /[A-Z]/.test(field));

  return candidates.find(hasValidCheckDigit) ?? candidates.find(hasNumericSerial) ?? findEmbeddedVin(fields);
}

/** One substring in 11 has a valid check digit by chance, so a match must be VIN-shaped and unique. */
function findEmbeddedVin(fields: string[]): string | null {
  const [vin = null, ...otherMatches] = fields
    .filter((field) => !NON_VIN_FIELD_PATTERN.test(field))
    .flatMap(listVinLengthSubstrings)
    .filter((text) => hasDescriptorLetter(text) && hasNumericSerial(text) && hasValidCheckDigit(text));
  return otherMatches.length === 0 ? vin : null;
}

/** Characters 4 to 8 describe the model. In a parcel or part number they are often all digits. */
function hasDescriptorLetter(text: string): boolean {
  return /[A-Z]/.test(text.slice(3, CHECK_DIGIT_INDEX));
}

function hasNumericSerial(text: string): boolean {
  return /\d{4}$/.test(text);
}

function listVinLengthSubstrings(text: string): string[] {
  const substringCount = Math.max(0, text.length - VIN_LENGTH + 1);
  return Array.from({ length: substringCount }, (_, index) => text.slice(index, index + VIN_LENGTH));
}
