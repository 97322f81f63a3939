import { unparse } from 'papaparse';

import type { Entry } from '@/types/model';

import { getLocalDate, getLocalTimeWithSeconds } from './timestamp';

const HEADER = ['id', 'date', 'time', 'amount_ml', 'source'];

export function serializeCsv(entries: Entry[]): string {
  const rows = entries.map(({ id, loggedAt, amountMl, source }) => [
    id,
    getLocalDate(loggedAt),
    getLocalTimeWithSeconds(loggedAt),
    amountMl,
    source,
  ]);
  return `${unparse([HEADER, ...rows], { newline: '\n' })}\n`;
}
