import type { Formatter } from '@/utils/formatter';

import { createRequiredContext } from './required-context';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
