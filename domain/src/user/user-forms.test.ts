import { branchFormSchema, emailSchema, newUserFormSchema, userAccessFormSchema } from './user-forms';
import { getFieldErrors, listErrorMessages } from '../test-support/schema-errors';

describe('emailSchema', () => {
  it.each([
    ' Ada.Kim@Example.com ',
    '\u202aada.kim@example.com\u202c\n',
    'ａｄａ．ｋｉｍ＠ｅｘａｍｐｌｅ。ｃｏｍ',
    'Ada Kim <ada.kim@example.com>',
    '"Kim, Ada" <Ada.Kim@example.com>',
    'mailto:ada.kim@example.com',
  ])('normalizes %j', (text) => {
    expect(emailSchema.parse(text)).toBe('ada.kim@example.com');
  });

  it('keeps dots and a plus tag, which can identify another account', () => {
    expect(emailSchema.parse('a.d.a+cars@mail.example.co.uk')).toBe('a.d.a+cars@mail.example.co.uk');
  });

  it('replaces the typographic apostrophe that iOS inserts', () => {
    expect(emailSchema.parse('o’brien@example.com')).toBe("o'brien@example.com");
  });

  it.each([
    'ada',
    'ada@example',
    'ada@example,com',
    'ada@example.com.',
    'ada kim@example.com',
    'ada@example.com, sam@example.com',
    'ada@example.com, Sam <sam@example.com>',
    'Ada <ada@example.com>; Sam <sam@example.com>',
  ])('rejects %p', (text) => {
    expect(listErrorMessages(emailSchema, text)).toEqual(['Enter one e-mail address, like ada@example.com']);
  });
});

describe('userAccessFormSchema', () => {
  it.each(['saleAgent', 'localManager'])('requires a branch for the role %s', (role) => {
    expect(getFieldErrors(userAccessFormSchema, { role, branchId: null })).toEqual({
      branchId: 'Sale agents and local managers need a branch',
    });
  });

  it.each(['customer', 'organizer', 'purchaseManager', 'buyingManager', 'accountManager'])(
    'requires no branch for the role %s',
    (role) => {
      expect(getFieldErrors(userAccessFormSchema, { role, branchId: null })).toEqual({});
    },
  );
});

describe('newUserFormSchema', () => {
  it('accepts an invitation without a name', () => {
    const form = { email: 'ada@example.com', name: '', role: 'saleAgent', branchId: 'branch-1' };

    expect(newUserFormSchema.parse(form)).toEqual(form);
  });

  it('reports a blank address and a missing branch together', () => {
    expect(
      getFieldErrors(newUserFormSchema, { email: ' ', name: '', role: 'saleAgent', branchId: null }),
    ).toEqual({
      email: 'Enter an e-mail address',
      branchId: 'Sale agents and local managers need a branch',
    });
  });
});

describe('branchFormSchema', () => {
  it('requires a name and a city', () => {
    expect(getFieldErrors(branchFormSchema, { name: ' ', city: '' })).toEqual({
      name: 'Enter the name of the branch',
      city: 'Enter the city',
    });
  });
});
