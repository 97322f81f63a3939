import { ImportRowError } from './errors';

const ML_PER_US_FLUID_OUNCE = 29.5735;

// 250, 250.0, 16,9, 2.50E+02
const DECIMAL_PATTERN = /^\+?\d+([.,]\d+)?(e[+-]\d+)?$/i;

// 1,300, 1.000, 1 300, 1'300.00. No drink is measured to a thousandth of a milliliter, so three
// digits after the separator are a thousands group.
const GROUPED_PATTERN = /^\+?([1-9]\d?)([.,'’ ])(\d{3})(?:(?!\2)[.,](\d+))?$/;

function parseDecimal(digits: string, cellText: string): number {
  if (!DECIMAL_PATTERN.test(digits)) throw new ImportRowError('amount', cellText);
  return Number(digits.replace(',', '.'));
}

/** Returns the milliliters in a cell, not rounded. */
export function parseMilliliterCell(text: string): number {
  const digits = text.replace(/ ?ml$/i, '');
  const [, thousands, , units, fraction = '0'] = GROUPED_PATTERN.exec(digits) ?? [];
  return thousands ? Number(`${thousands}${units}.${fraction}`) : parseDecimal(digits, text);
}

/** Returns the milliliters in a cell of ounces, not rounded. Its separator is always decimal. */
export function parseOunceCell(text: string): number {
  return parseDecimal(text.replace(/ ?(fl\.? ?)?oz$/i, ''), text) * ML_PER_US_FLUID_OUNCE;
}
