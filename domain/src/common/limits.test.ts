import { CALLABLES } from '../api/callables';
import { commentTextSchema } from '../comment/comment';
import { defectDescriptionSchema, defectFormSchema } from '../inspection/defect';
import {
  approvalFieldsSchema,
  paymentFieldsSchema,
  purchaseFieldsSchema,
  reasonFieldsSchema,
  scheduleFieldsSchema,
  vehicleRequestFieldsSchema,
} from '../job/job-fields';
import { moneyInputSchema, positiveMoneyInputSchema } from '../money/money-input';
import { listErrorMessages } from '../test-support/schema-errors';
import { branchFormSchema, newUserFormSchema } from '../user/user-forms';

describe.each([
  ['user name', '120', newUserFormSchema.shape.name],
  ['branch name', '120', branchFormSchema.shape.name],
  ['city', '120', branchFormSchema.shape.city],
  ['make', '120', vehicleRequestFieldsSchema.shape.make],
  ['model', '120', vehicleRequestFieldsSchema.shape.model],
  ['source name', '120', scheduleFieldsSchema.shape.sourceName],
  ['lot number', '120', scheduleFieldsSchema.shape.lotOrStock],
  ['location', '120', scheduleFieldsSchema.shape.location],
  ['payment reference', '120', paymentFieldsSchema.shape.paymentRef],
  ['request note', '1,000', vehicleRequestFieldsSchema.shape.notes],
  ['payment note', '1,000', paymentFieldsSchema.shape.note],
  ['reason', '1,000', reasonFieldsSchema.shape.reason],
  ['defect description', '1,000', defectDescriptionSchema],
  ['comment', '2,000', commentTextSchema],
])('a %s, limited to %s characters', (_field, limitText, schema) => {
  const maxLength = Number(limitText.replace(',', ''));

  it('is accepted at the limit', () => {
    expect(listErrorMessages(schema, 'x'.repeat(maxLength))).toEqual([]);
  });

  it('is rejected one character past the limit, naming it', () => {
    expect(listErrorMessages(schema, 'x'.repeat(maxLength + 1))).toEqual([
      `Use at most ${limitText} characters`,
    ]);
  });
});

describe('the amount limit of 10,000,000,000', () => {
  const expectedMessages = ['The amount can be at most 10,000,000,000'];

  describe.each([
    ['amount', moneyInputSchema],
    ['price', positiveMoneyInputSchema],
    ['repair cost', defectFormSchema.shape.estimatedCostCents],
  ])('a typed %s', (_field, schema) => {
    it('is accepted at the limit', () => {
      expect(schema.parse('10,000,000,000')).toBe(1_000_000_000_000);
    });

    it('is rejected one cent past the limit, naming it', () => {
      expect(listErrorMessages(schema, '10,000,000,000.01')).toEqual(expectedMessages);
    });

    it.each([20, 400])('is rejected with %i digits, naming the limit once', (digitCount) => {
      expect(listErrorMessages(schema, '9'.repeat(digitCount))).toEqual(expectedMessages);
    });
  });

  describe.each([
    ['budgetCents', vehicleRequestFieldsSchema],
    ['maxPriceCents', approvalFieldsSchema],
    ['finalPriceCents', purchaseFieldsSchema],
    ['paidAmountCents', paymentFieldsSchema],
  ])('%s in a request', (field, { shape }) => {
    it('is accepted at the limit', () => {
      expect(listErrorMessages(shape[field], 1_000_000_000_000)).toEqual([]);
    });

    it('is rejected one cent past the limit, naming it', () => {
      expect(listErrorMessages(shape[field], 1_000_000_000_001)).toEqual(expectedMessages);
    });
  });
});

describe('a photo file, limited to 5 MB', () => {
  const schema = CALLABLES.createUploadUrl.request.shape.byteLength;

  it('is accepted at the limit', () => {
    expect(listErrorMessages(schema, 5_000_000)).toEqual([]);
  });

  it('is rejected one byte past the limit, naming it', () => {
    expect(listErrorMessages(schema, 5_000_001)).toEqual(['A photo can be at most 5 MB']);
  });
});
