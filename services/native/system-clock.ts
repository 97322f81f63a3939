import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const systemClock: Clock = {
  // eslint-disable-next-line no-restricted-syntax -- This is the Clock service.
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
