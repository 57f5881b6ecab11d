import { canEditComment, commentTextSchema } from './comment';
import { listErrorMessages } from '../test-support/schema-errors';

function buildComment(overrides = {}) {
  return {
    authorId: 'author-1',
    createdAt: '2027-01-08T10:00:00.000Z',
    editedAt: null,
    deleted: false,
    ...overrides,
  };
}

describe('canEditComment for a comment posted at 10:00', () => {
  it.each(['10:00:00', '10:14:59.999'])('allows the author at %s', (time) => {
    expect(canEditComment(buildComment(), 'author-1', new Date(`2027-01-08T${time}Z`))).toBe(true);
  });

  it.each(['10:15:00', '10:20:00'])('refuses the author at %s', (time) => {
    expect(canEditComment(buildComment(), 'author-1', new Date(`2027-01-08T${time}Z`))).toBe(false);
  });

  it('does not restart the window after an edit', () => {
    const comment = buildComment({ editedAt: '2027-01-08T10:14:00.000Z' });

    expect(canEditComment(comment, 'author-1', new Date('2027-01-08T10:16:00Z'))).toBe(false);
  });

  it('refuses another user', () => {
    expect(canEditComment(buildComment(), 'author-2', new Date('2027-01-08T10:01:00Z'))).toBe(false);
  });

  it('refuses the author once the comment is deleted', () => {
    const comment = buildComment({ deleted: true });

    expect(canEditComment(comment, 'author-1', new Date('2027-01-08T10:01:00Z'))).toBe(false);
  });
});

describe('commentTextSchema', () => {
  it.each(['', ' \n '])('rejects the blank text %j', (text) => {
    expect(listErrorMessages(commentTextSchema, text)).toEqual(['Write a comment first']);
  });

  it.each(['?', '👍', 'First line\n\nSecond line', '<b>١٢٥٠٠</b>'])('keeps %j as typed', (text) => {
    expect(commentTextSchema.parse(text)).toBe(text);
  });
});
