// Random user operations for property tests, with an independent model of the expected entries.
import * as fc from 'fast-check';

import { createZonedTimestamp } from '@/utils/time-zone';

import { addDrink, changeSettings, readEntries } from './services';

const HOUR_MS = 3_600_000;

export const timeZoneArbitrary = fc.constantFrom(
  'Asia/Seoul',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);

const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'undo', 'goal', 'zone', 'wait'),
  amountMl: fc.integer({ min: 1, max: 5000 }),
  hourCount: fc.integer({ min: 1, max: 48 }),
  entryIndex: fc.nat(),
  timeZone: timeZoneArbitrary,
});

export const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});

/** Returns the `{ amountMl, loggedAt }` of each entry that should exist afterward. */
export async function applyOperations(services, operations) {
  const { clock, entries } = services;
  let drinksById = new Map();
  let drinksBeforeChange = null;

  for (const { kind, amountMl, hourCount, entryIndex, timeZone } of operations) {
    const loggedAt = createZonedTimestamp(clock.getNowMs() - hourCount * HOUR_MS, clock.timeZone);
    const id = [...drinksById.keys()][entryIndex % drinksById.size];

    if (kind === 'add') {
      drinksBeforeChange = new Map(drinksById);
      await addDrink(services, amountMl, loggedAt);
      const added = (await readEntries(services)).find((entry) => !drinksById.has(entry.id));
      drinksById.set(added.id, { amountMl, loggedAt });
    } else if (kind === 'edit' && id) {
      drinksBeforeChange = new Map(drinksById);
      await entries.editEntry(id, { amountMl, loggedAt });
      drinksById.set(id, { amountMl, loggedAt });
    } else if (kind === 'delete' && id) {
      drinksBeforeChange = new Map(drinksById);
      await entries.deleteEntry(id);
      drinksById.delete(id);
    } else if (kind === 'undo') {
      await entries.undoLastChange();
      drinksById = drinksBeforeChange ?? drinksById;
      drinksBeforeChange = null;
    } else if (kind === 'goal') {
      await changeSettings(services, { goalMl: amountMl + 250 });
    } else if (kind === 'zone') {
      clock.timeZone = timeZone;
    } else if (kind === 'wait') {
      clock.setTime(clock.getNowMs() + (hourCount * HOUR_MS) / 4);
      drinksBeforeChange = null;
    }
  }
  return [...drinksById.values()];
}
