import type { Telemetry } from '../telemetry';

const REPORT_TIMEOUT_MS = 500;

/** Reports uncaught errors, then passes them to React Native's handler. */
export function installGlobalErrorHandler(telemetry: Telemetry): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // defaultHandler ends the process on a fatal error, so the report must go first.
    const timeout = new Promise((resolve) => setTimeout(resolve, REPORT_TIMEOUT_MS));
    await Promise.race([telemetry.recordError(error), timeout]);
    defaultHandler(error, isFatal);
  });
}
