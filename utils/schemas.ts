// The data model's rules. Writes from screens and imported files are checked against them.
import * as v from 'valibot';

import {
  ENTRY_AMOUNT_RANGE,
  GOAL_RANGE,
  type IntegerRange,
  REMINDER_INTERVAL_RANGE,
} from '@/constants/limits';
import {
  type Entry,
  ENTRY_SOURCES,
  type GoalRecord,
  LOCALE_SETTINGS,
  type Settings,
} from '@/types/model';

import { isIntegerInRange } from './amount-input';
import { isLocalDate } from './local-date';
import { isWindowOrdered } from './reminder-times';
import { getLocalDate } from './timestamp';

const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function createIntegerSchema(range: IntegerRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check(
      (value) => isIntegerInRange(value, range),
      (issue) => `Expected an integer from ${range.min} to ${range.max}, received ${issue.input}`,
    ),
  );
}

const amountSchema = createIntegerSchema(ENTRY_AMOUNT_RANGE);
const goalSchema = createIntegerSchema(GOAL_RANGE);
const timeOfDaySchema = v.pipe(v.string(), v.isoTime());
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(TIMESTAMP_PATTERN),
  v.check((timestamp) => isLocalDate(getLocalDate(timestamp))),
);

export const uuidSchema = v.pipe(v.string(), v.uuid());

export const entrySchema: v.GenericSchema<Entry> = v.object({
  id: v.string(),
  loggedAt: timestampSchema,
  amountMl: amountSchema,
  source: v.picklist(ENTRY_SOURCES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const goalRecordSchema: v.GenericSchema<GoalRecord> = v.object({
  effectiveDate: v.pipe(v.string(), v.check(isLocalDate)),
  goalMl: goalSchema,
});

export const settingsSchema: v.GenericSchema<Settings> = v.pipe(
  v.object({
    goalMl: goalSchema,
    quickAmounts: v.strictTuple([amountSchema, amountSchema, amountSchema]),
    onboardingDone: v.boolean(),
    locale: v.picklist(LOCALE_SETTINGS),
    remindersEnabled: v.boolean(),
    windowStart: timeOfDaySchema,
    windowEnd: timeOfDaySchema,
    intervalMinutes: createIntegerSchema(REMINDER_INTERVAL_RANGE),
    consentShown: v.boolean(),
  }),
  v.forward(
    v.check((settings) => isWindowOrdered(settings), 'windowEnd must be after windowStart'),
    ['windowEnd'],
  ),
);
