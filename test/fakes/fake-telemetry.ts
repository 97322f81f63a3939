import { getErrorEventName, type Telemetry } from '@/services/telemetry';

export function createFakeTelemetry(): Telemetry & { eventNames: string[] } {
  const eventNames: string[] = [];
  return {
    eventNames,
    track: async (name) => void eventNames.push(name),
    recordError: async (error) => void eventNames.push(getErrorEventName(error)),
  };
}
