import { getUtcTimestamp } from '../clock';
import type { CoreServices } from '../core-services';
import { logFailure } from '../log-failure';
import { type AnalyticsEvent, getErrorEventName, type Telemetry } from '../telemetry';
import { postJson } from './post-json';

type Options = { url: string | undefined; timeoutMs?: number };

/** With `url` unset, the client makes no request. */
export function createHttpTelemetry(
  { settings, device, clock }: CoreServices,
  { url, timeoutMs }: Options,
): Telemetry {
  async function sendEvent(name: string): Promise<void> {
    if (!url || !(await settings.readSettings()).diagnostics) return;
    const event: AnalyticsEvent = {
      name,
      appVersion: device.appVersion,
      timestamp: getUtcTimestamp(clock),
    };
    await postJson(url, event, timeoutMs);
  }

  return {
    track: (name) => sendEvent(name).catch(logFailure),
    recordError: (error) => sendEvent(getErrorEventName(error)).catch(logFailure),
  };
}
