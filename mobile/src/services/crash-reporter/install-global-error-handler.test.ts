import { installGlobalErrorHandler, UNCAUGHT_ERROR_REPORT_TIMEOUT_MS } from './install-global-error-handler';

jest.useFakeTimers();

const error = new Error('Uncaught');

function raiseFatalError(reportPromise) {
  const defaultHandler = jest.fn();
  const reportError = jest.fn(() => reportPromise);
  ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandler({ reportError });

  ErrorUtils.reportFatalError(error);
  return { defaultHandler, reportError };
}

describe('installGlobalErrorHandler', () => {
  it('reports an uncaught error before the default handler runs', () => {
    const { defaultHandler, reportError } = raiseFatalError(Promise.resolve());

    expect(reportError).toHaveBeenCalledWith(error, 'globalErrorHandler');
    expect(defaultHandler).not.toHaveBeenCalled();
  });

  it('runs the default handler once the report is sent', async () => {
    const { defaultHandler } = raiseFatalError(Promise.resolve());

    await jest.advanceTimersByTimeAsync(0);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  it('runs the default handler when the report stalls', async () => {
    const { defaultHandler } = raiseFatalError(new Promise(() => undefined));

    await jest.advanceTimersByTimeAsync(UNCAUGHT_ERROR_REPORT_TIMEOUT_MS);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });
});
