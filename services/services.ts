import type { ComponentType } from 'react';

import type { LocalDate } from '@/types/model';

import type { AdsProvider } from './ads';
import type { CoreServices } from './core-services';
import type { Telemetry } from './telemetry';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  maximumDate?: LocalDate;
  onChange: (value: string) => void;
  /** Called by a picker that closes itself, as Android's dialog does. */
  onClose: () => void;
};

/** Everything that `<Root>` takes from an entry point. */
export type Services = CoreServices & {
  ads: AdsProvider;
  telemetry: Telemetry;
  /** The picker is open while this component is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
