import { crashReportSchema } from '@lotmark/domain';

import { buildCrashReport } from './build-crash-report';

describe('buildCrashReport', () => {
  it('names the error and its source', () => {
    const report = buildCrashReport(new TypeError('draft is undefined'), 'loadDrafts');

    expect(report).toMatchObject({ source: 'loadDrafts', message: 'TypeError: draft is undefined' });
  });

  it('accepts a thrown value that is not an Error', () => {
    expect(buildCrashReport(null, 'loadDrafts')).toMatchObject({ message: 'null', stack: '' });
  });

  it("truncates a long error to the server's limits", () => {
    const report = buildCrashReport(new Error('long text '.repeat(1_000)), 'loadDrafts');

    expect(crashReportSchema.safeParse(report).error).toBeUndefined();
  });

  it.each([
    ['a signed URL', 'https://bucket.example/a.jpg?X-Amz-Expires=900&X-Amz-Signature=SECRET'],
    ['an ID token', 'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxIn0.SECRET'],
    ['an Authorization header', 'Bearer SECRET'],
    ['a refresh token', `AMf-${'SECRET'.repeat(30)}`],
  ])('redacts %s from the message and the stack', (_description, secretText) => {
    const report = buildCrashReport(new Error(`Request with ${secretText} failed`), 'uploadPhoto');

    expect(JSON.stringify(report)).not.toContain('SECRET');
  });
});
