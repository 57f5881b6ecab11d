import { formatBadgeCount, formatGreeting, getInitials, includesText } from './format-text';

it.each([
  ['Sam Rivera', 'SR'],
  ['Ana de la Cruz', 'AC'],
  ['Noor', 'N'],
  ['ada.kim@example.com', 'AK'],
  ['𠮷田 太郎', '𠮷太'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [11, 'Good morning, Sam'],
  [12, 'Good afternoon, Sam'],
  [18, 'Good evening, Sam'],
])('greets at hour %d with "%s"', (hour, expected) => {
  expect(formatGreeting('Sam Rivera', new Date(2027, 0, 8, hour))).toBe(expected);
});

describe('includesText', () => {
  it('ignores case, accents and word order', () => {
    expect(includesText('Zoë Müller', ' MULLER zoe ')).toBe(true);
  });

  it('requires every word', () => {
    expect(includesText('Zoë Müller', 'zoe smith')).toBe(false);
  });
});

it('caps a badge count at 99+', () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
});
