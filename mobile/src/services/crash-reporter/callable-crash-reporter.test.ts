import { createCallableCrashReporter, MAX_REPORTS_PER_LAUNCH } from './callable-crash-reporter';

function setUpReporter() {
  const callFunction = jest.fn(async () => ({}));
  return { callFunction, reportError: createCallableCrashReporter(callFunction).reportError };
}

describe('createCallableCrashReporter', () => {
  it('sends the report to reportCrash', async () => {
    const { callFunction, reportError } = setUpReporter();

    await reportError(new Error('No space left'), 'saveDraft');

    expect(callFunction).toHaveBeenCalledWith(
      'reportCrash',
      expect.objectContaining({ source: 'saveDraft' }),
    );
  });

  it('sends a repeated error once', async () => {
    const { callFunction, reportError } = setUpReporter();

    await reportError(new Error('No space left'), 'saveDraft');
    await reportError(new Error('No space left'), 'saveDraft');

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it('stops at the limit of reports per launch', async () => {
    const { callFunction, reportError } = setUpReporter();

    for (let index = 0; index <= MAX_REPORTS_PER_LAUNCH; index++) {
      await reportError(new Error(`Error ${index}`), 'saveDraft');
    }

    expect(callFunction).toHaveBeenCalledTimes(MAX_REPORTS_PER_LAUNCH);
  });

  it('resolves when the report cannot be sent', async () => {
    const { callFunction, reportError } = setUpReporter();
    callFunction.mockRejectedValue(new Error('No network'));

    await expect(reportError(new Error('No space left'), 'saveDraft')).resolves.toBeUndefined();
  });
});
