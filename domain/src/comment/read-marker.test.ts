import { getUnreadCount } from './read-marker';

describe('getUnreadCount', () => {
  it('counts every comment when there is no read marker', () => {
    expect(getUnreadCount(5, null)).toBe(5);
  });

  it('subtracts the comments that were read', () => {
    expect(getUnreadCount(5, { readCount: 3 })).toBe(2);
  });

  it('returns 0 when the marker is newer than the cached job', () => {
    expect(getUnreadCount(5, { readCount: 6 })).toBe(0);
  });
});
