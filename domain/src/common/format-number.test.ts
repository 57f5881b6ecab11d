import { formatCount } from './format-number';

describe('formatCount', () => {
  it.each([
    [0, '0 photos'],
    [1, '1 photo'],
    [1_200, '1,200 photos'],
  ])('formats %i as %p', (count, expectedText) => {
    expect(formatCount(count, 'photo')).toBe(expectedText);
  });
});
