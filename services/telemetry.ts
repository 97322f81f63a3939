/** No event follows a launch or an entry mutation: its timestamp would reveal the entry's time. */
type EventName =
  | 'history_opened'
  | 'trends_opened'
  | 'settings_opened'
  | 'reminders_toggled'
  | 'export_json'
  | 'export_csv';

export type AnalyticsEvent = { name: string; appVersion: string; timestamp: string };

/** Neither function rejects: an event that cannot be sent is dropped. */
export type Telemetry = {
  track: (name: EventName) => Promise<void>;
  recordError: (error: unknown) => Promise<void>;
};

/** Returns a name from a fixed list, because messages and stacks can contain amounts. */
export function getErrorEventName(error: unknown): string {
  if (error instanceof TypeError) return 'error_type';
  if (error instanceof RangeError) return 'error_range';
  if (error instanceof ReferenceError) return 'error_reference';
  if (error instanceof SyntaxError) return 'error_syntax';
  return 'error_other';
}
