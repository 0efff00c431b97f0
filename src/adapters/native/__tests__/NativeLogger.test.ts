import { DrizzleQueryError } from 'drizzle-orm';

import { NativeLogger } from '../NativeLogger';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['logError', 'error'],
  ['logInfo', 'info'],
])('%s', (methodName, consoleMethodName) => {
  function captureEntry(error) {
    const writeEntry = jest.spyOn(console, consoleMethodName).mockImplementation();
    new NativeLogger()[methodName]('Task failed', error);
    return writeEntry.mock.lastCall.join();
  }

  it('redacts coordinates in the error', () => {
    expect(captureEntry('No result for 51.50072, -0.12462')).toBe(
      'Task failed: No result for [redacted], [redacted]',
    );
  });

  it('omits the parameters of a failed query', () => {
    const entry = captureEntry(new DrizzleQueryError('UPDATE records', ['12 Mill Lane']));

    expect(entry).toContain('UPDATE records');
    expect(entry).not.toContain('Mill Lane');
  });
});
