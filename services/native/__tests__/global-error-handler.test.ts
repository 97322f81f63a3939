import { createFakeTelemetry } from '@/test/fakes/fake-telemetry';

import { installGlobalErrorHandler } from '../global-error-handler';

async function throwUncaughtError(telemetry) {
  jest.useFakeTimers();
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandler(telemetry);
  ErrorUtils.getGlobalHandler()(new TypeError('amountMl is undefined'), true);
  await jest.advanceTimersByTimeAsync(500);
  return defaultHandler;
}

test('an uncaught error is recorded', async () => {
  const telemetry = createFakeTelemetry();
  await throwUncaughtError(telemetry);
  expect(telemetry.eventNames).toEqual(['error_type']);
});

test("React Native's handler runs even if the report hangs", async () => {
  const defaultHandler = await throwUncaughtError({
    recordError: () => new Promise(() => undefined),
  });
  expect(defaultHandler).toHaveBeenCalledWith(expect.any(TypeError), true);
});
