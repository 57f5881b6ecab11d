import { assignmentFieldsSchema, reasonFieldsSchema } from './job-fields';
import {
  approvalFormSchema,
  createPaymentFormSchema,
  customerRequestFormSchema,
  organizerRequestFormSchema,
  purchaseFormSchema,
} from './job-forms';
import { buildJob } from '../../../tests/support/factories/job';
import { getFieldErrors } from '../test-support/schema-errors';

function buildCustomerRequest(overrides = {}) {
  return {
    make: 'Mazda',
    model: '6',
    yearFrom: '2018',
    yearTo: '2020',
    budgetCents: '13,000',
    notes: '',
    ...overrides,
  };
}

function buildOrganizerRequest(overrides = {}) {
  return buildCustomerRequest({
    customerId: 'customer-1',
    branchId: 'branch-1',
    sourceType: 'dealer',
    sourceName: 'Harbour Motors',
    lotOrStock: '',
    location: '4 Quay Street',
    scheduledAt: '2027-01-08T10:30:00.000Z',
    ...overrides,
  });
}

function buildPayment(overrides = {}) {
  return { paidAmountCents: '12,500', paidAt: '2027-05-10', paymentRef: 'INV-1042', note: '', ...overrides };
}

describe("the customer's request form", () => {
  it('converts typed text to trimmed names, years and cents', () => {
    const request = customerRequestFormSchema.parse(buildCustomerRequest({ make: ' Mazda ' }));

    expect(request).toMatchObject({ make: 'Mazda', yearFrom: 2018, yearTo: 2020, budgetCents: 1_300_000 });
  });

  it('names every blank required field', () => {
    const request = buildCustomerRequest({ make: ' ', model: '', yearFrom: '', yearTo: '', budgetCents: '' });

    expect(getFieldErrors(customerRequestFormSchema, request)).toEqual({
      make: 'Enter the make',
      model: 'Enter the model',
      yearFrom: 'Enter a four-digit year, like 2021',
      yearTo: 'Enter a four-digit year, like 2021',
      budgetCents: 'Enter an amount',
    });
  });

  it.each([' 2019 ', '２０１９', '٢٠١٩', '۲۰۱۹'])('parses the year %p as 2019', (yearFrom) => {
    expect(customerRequestFormSchema.parse(buildCustomerRequest({ yearFrom })).yearFrom).toBe(2019);
  });

  it.each(['19', "'19", '0219', '20199', '2.019', '2018-2020', '03/2019', '2e3', '2562'])(
    'rejects the year %p',
    (yearFrom) => {
      expect(getFieldErrors(customerRequestFormSchema, buildCustomerRequest({ yearFrom }))).toEqual({
        yearFrom: 'Enter a four-digit year, like 2021',
      });
    },
  );

  it('accepts a range of one year', () => {
    const request = buildCustomerRequest({ yearFrom: '2020', yearTo: '2020' });

    expect(getFieldErrors(customerRequestFormSchema, request)).toEqual({});
  });

  it('reports a reversed year range together with other errors', () => {
    const request = buildCustomerRequest({ yearFrom: '2021', yearTo: '2020', budgetCents: '' });

    expect(getFieldErrors(customerRequestFormSchema, request)).toEqual({
      yearTo: "The last year can't be before the first",
      budgetCents: 'Enter an amount',
    });
  });
});

describe("the organizer's request form", () => {
  it('accepts a request without a lot or stock number', () => {
    expect(getFieldErrors(organizerRequestFormSchema, buildOrganizerRequest({ lotOrStock: '' }))).toEqual({});
  });

  it('stores the stock number without its label', () => {
    const request = buildOrganizerRequest({ lotOrStock: ' Stock no. A-88 ' });

    expect(organizerRequestFormSchema.parse(request).lotOrStock).toBe('A-88');
  });

  it.each([
    ['customerId', null, 'Choose the customer'],
    ['branchId', null, 'Choose the branch'],
    ['sourceName', ' ', 'Enter the name of the auction or dealer'],
    ['location', '', 'Enter where the car is'],
    ['scheduledAt', null, 'Choose a date and time'],
    ['yearTo', '2017', "The last year can't be before the first"],
  ])('rejects %s %p', (field, value, expectedMessage) => {
    const request = buildOrganizerRequest({ [field]: value });

    expect(getFieldErrors(organizerRequestFormSchema, request)).toEqual({ [field]: expectedMessage });
  });

  it.each([
    'Königstraße 12½, Halle 3',
    '東京都港区１−２−３ オートセンター',
    'شارع ١٢، دبي',
    "Unit 4, St John's Rd",
  ])('keeps the location %p as typed', (location) => {
    expect(organizerRequestFormSchema.parse(buildOrganizerRequest({ location })).location).toBe(location);
  });
});

describe('the assignment form', () => {
  it('requires an agent and a date, but no local manager', () => {
    const assignment = { agentId: null, localManagerId: null, scheduledAt: null };

    expect(getFieldErrors(assignmentFieldsSchema, assignment)).toEqual({
      agentId: 'Choose a sale agent',
      scheduledAt: 'Choose a date and time',
    });
  });
});

describe('the reason form', () => {
  it.each(['', ' \n '])('rejects the blank reason %j', (reason) => {
    expect(getFieldErrors(reasonFieldsSchema, { reason })).toEqual({ reason: 'Give a reason' });
  });
});

describe('the approval form', () => {
  it('accepts a maximum price of one cent', () => {
    expect(approvalFormSchema.parse({ maxPriceCents: '0.01' })).toEqual({ maxPriceCents: 1 });
  });

  it('rejects a maximum price of 0', () => {
    expect(getFieldErrors(approvalFormSchema, { maxPriceCents: '0' })).toEqual({
      maxPriceCents: 'The amount must be more than 0',
    });
  });
});

describe('the purchase form', () => {
  it('keeps the date as a calendar date, which no time zone shifts', () => {
    const purchase = purchaseFormSchema.parse({ finalPriceCents: '12,500', purchasedAt: '2027-05-10' });

    expect(purchase).toEqual({ finalPriceCents: 1_250_000, purchasedAt: '2027-05-10' });
  });

  it('rejects a final price of 0', () => {
    expect(
      getFieldErrors(purchaseFormSchema, { finalPriceCents: '0,00', purchasedAt: '2027-05-10' }),
    ).toEqual({
      finalPriceCents: 'The amount must be more than 0',
    });
  });

  it.each(['', '10/05/2027', '2027-02-29', '2027-05-10T00:00:00.000Z'])(
    'rejects the date %p',
    (purchasedAt) => {
      expect(getFieldErrors(purchaseFormSchema, { finalPriceCents: '12,500', purchasedAt })).toEqual({
        purchasedAt: 'Choose a date',
      });
    },
  );
});

describe('the payment form for a final price of 12,500', () => {
  const schema = createPaymentFormSchema(buildJob({ finalPriceCents: 1_250_000 }));
  const noteMessage = 'Explain why the amount differs from the final price';

  it('needs no note for the same amount in another notation', () => {
    expect(getFieldErrors(schema, buildPayment({ paidAmountCents: '12.500,00' }))).toEqual({});
  });

  it.each(['12,499.99', '12,500.01'])('requires a note for %s', (paidAmountCents) => {
    expect(getFieldErrors(schema, buildPayment({ paidAmountCents, note: ' ' }))).toEqual({
      note: noteMessage,
    });
  });

  it('accepts a different amount with a note', () => {
    expect(getFieldErrors(schema, buildPayment({ paidAmountCents: '12,750', note: 'Auction fee' }))).toEqual(
      {},
    );
  });

  it('reports the missing note together with other errors', () => {
    expect(getFieldErrors(schema, buildPayment({ paidAmountCents: '12,750', paymentRef: '' }))).toEqual({
      paymentRef: 'Enter the payment reference',
      note: noteMessage,
    });
  });

  it('asks for no note while the amount is invalid', () => {
    expect(getFieldErrors(schema, buildPayment({ paidAmountCents: '' }))).toEqual({
      paidAmountCents: 'Enter an amount',
    });
  });
});
