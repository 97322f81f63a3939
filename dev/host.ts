import type { Adapters } from '@/services/core-services';
import type { Services } from '@/services/services';
import type { ReactNode } from 'react';

import type { DevCommands } from './commands';

/** What the dev entry takes from the place where it runs: a phone or a browser. */
export type Host = {
  adapters: Adapters;
  DateTimePicker: Services['DateTimePicker'];
  commands?: DevCommands;
  /** Stands in for the operating system's own prompts and notifications. */
  systemUi?: ReactNode;
};
