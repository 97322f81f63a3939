import { ENTRY_AMOUNT_RANGE } from '@/constants/limits';
import type { DateOrder, ImportSource } from '@/types/import';
import type { LocalTimestamp } from '@/types/model';

import { isIntegerInRange } from '../amount-input';
import { resolveWallClock } from '../time-zone';
import { createTimestamp } from '../timestamp';
import { parseMilliliterCell, parseOunceCell } from './amount-cell';
import { parseDateCell, splitDateTimeCell } from './date-cell';
import { ImportRowError } from './errors';
import { parseOffsetCell, parseTimeCell } from './time-cell';

/** Returns the trimmed cell, or an empty string if the file lacks `column`. */
export type CellReader = (column: string) => string;

export type RowContext = { dateOrder: DateOrder; timeZone: string };

/** Column names are lowercase letters and digits only: `Amount_ML` is `amountml`. */
export type CsvLayout = {
  source: ImportSource;
  requiredColumns: string[];
  dateColumn: string;
  parseRow: (
    getCell: CellReader,
    context: RowContext,
  ) => { id: string; loggedAt: LocalTimestamp; amountMl: number; source: string };
};

function parseLocalDateAndTime(getCell: CellReader, context: RowContext): LocalTimestamp {
  // Spreadsheets can append 00:00:00 to a date.
  const date = parseDateCell(splitDateTimeCell(getCell('date')).dateText, context.dateOrder);
  return resolveWallClock({ date, time: parseTimeCell(getCell('time')) }, context.timeZone);
}

const mogeumLayout: CsvLayout = {
  source: 'mogeumCsv',
  requiredColumns: ['date', 'time', 'amountml'],
  dateColumn: 'date',
  parseRow: (getCell, context) => ({
    id: getCell('id'),
    loggedAt: parseLocalDateAndTime(getCell, context),
    amountMl: parseMilliliterCell(getCell('amountml')),
    source: getCell('source').toLowerCase() || 'custom',
  }),
};

const samsungHealthLayout: CsvLayout = {
  source: 'samsungHealth',
  requiredColumns: ['starttime', 'timeoffset', 'amount', 'unitamount', 'datauuid'],
  dateColumn: 'starttime',
  parseRow: (getCell, { dateOrder }) => {
    // start_time is UTC; time_offset is the local offset.
    const { dateText, timeText } = splitDateTimeCell(getCell('starttime').replace(/Z$/, ''));
    const instantMs = Date.parse(
      `${parseDateCell(dateText, dateOrder)}T${parseTimeCell(timeText)}Z`,
    );
    return {
      id: getCell('datauuid'),
      loggedAt: createTimestamp(instantMs, parseOffsetCell(getCell('timeoffset'))),
      amountMl: Math.round(parseMilliliterCell(getCell('amount'))),
      source: 'custom',
    };
  },
};

/** WaterMinder writes 1000 as `1.000` in some locales, which a spreadsheet then saves as `1`. */
function parseWaterMinderMilliliters(text: string): number {
  const amountMl = parseMilliliterCell(text);
  if (isIntegerInRange(Math.round(amountMl * 1000), ENTRY_AMOUNT_RANGE)) {
    throw new ImportRowError('ambiguousAmount', text);
  }
  return amountMl;
}

/** Hydration Value is the volume drunk. Water Value has a drink factor applied, and is not used. */
function createWaterMinderLayout(
  source: ImportSource,
  amountColumn: string,
  parseAmountCell: (text: string) => number,
): CsvLayout {
  return {
    source,
    requiredColumns: ['date', 'time', amountColumn],
    dateColumn: 'date',
    parseRow: (getCell, context) => ({
      id: '',
      loggedAt: parseLocalDateAndTime(getCell, context),
      amountMl: Math.round(parseAmountCell(getCell(amountColumn))),
      source: 'custom',
    }),
  };
}

export const CSV_LAYOUTS: CsvLayout[] = [
  mogeumLayout,
  samsungHealthLayout,
  createWaterMinderLayout('waterMinder', 'hydrationvalueml', parseWaterMinderMilliliters),
  createWaterMinderLayout('waterMinderOunces', 'hydrationvalueoz', parseOunceCell),
];
