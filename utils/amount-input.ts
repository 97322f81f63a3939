import type { IntegerRange } from '@/constants/limits';

const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)\s*(?:ml)?$/i;

export function isIntegerInRange(value: number, range: IntegerRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

function parseWholeNumber(text: string): number | null {
  // NFKC turns full-width digits and the ㎖ sign into ASCII.
  const digits = AMOUNT_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}

/** Returns the amount in a text field, or null unless it is a whole number within `range`. */
export function parseAmountInput(text: string, range: IntegerRange): number | null {
  const amountMl = parseWholeNumber(text);
  return amountMl !== null && isIntegerInRange(amountMl, range) ? amountMl : null;
}

/** Returns the next multiple of `stepMl` within `range`; a negative `stepMl` steps down. */
export function stepAmountInput(text: string, stepMl: number, range: IntegerRange): number {
  const amountMl = parseWholeNumber(text) ?? 0;
  const nextMl = (Math.floor(amountMl / stepMl) + 1) * stepMl;
  return Math.min(range.max, Math.max(range.min, nextMl));
}
