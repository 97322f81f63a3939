import { ENTRY_AMOUNT_RANGE } from '@/constants/limits';

import { parseAmountInput, stepAmountInput } from '../amount-input';

test.each([
  ['1250', 1250],
  ['1,250', 1250],
  [' 250 ', 250],
  ['２５０', 250],
  ['250ml', 250],
  ['250 ML', 250],
  ['1', 1],
  ['5000', 5000],
])('%j is %i ml', (text, expected) => {
  expect(parseAmountInput(text, ENTRY_AMOUNT_RANGE)).toBe(expected);
});

test.each(['250.5', '250,5', '1.250', '0,250', '1e3', '-5', '', ' ', '0', '5001', '2 50', '0x10'])(
  '%j is refused',
  (text) => {
    expect(parseAmountInput(text, ENTRY_AMOUNT_RANGE)).toBeNull();
  },
);

test.each([
  ['330', 10, 340],
  ['333', 10, 340],
  ['333', -10, 330],
  ['330', -10, 320],
  ['10', -10, 1],
  ['5000', 10, 5000],
  ['', 10, 10],
])('stepping %j by %i gives %i', (text, stepMl, expected) => {
  expect(stepAmountInput(text, stepMl, ENTRY_AMOUNT_RANGE)).toBe(expected);
});
