import { useState } from 'react';

import { ENTRY_AMOUNT_RANGE, GOAL_RANGE, type IntegerRange } from '@/constants/limits';
import { parseAmountInput, stepAmountInput } from '@/utils/amount-input';

const RULES_BY_KIND = {
  drink: { range: ENTRY_AMOUNT_RANGE, stepMl: 10 },
  goal: { range: GOAL_RANGE, stepMl: 100 },
};

export type AmountInput = {
  text: string;
  range: IntegerRange;
  /** Null while `text` is invalid. */
  amountMl: number | null;
  isEdited: boolean;
  hasError: boolean;
  setText: (text: string) => void;
  stepAmount: (direction: 1 | -1) => void;
  /** Returns `amountMl`, and shows the error from now on whenever it is null. */
  validateAmount: () => number | null;
};

/** The field shows `initialMl` until the user edits it. */
export function useAmountInput(kind: keyof typeof RULES_BY_KIND, initialMl: number): AmountInput {
  const { range, stepMl } = RULES_BY_KIND[kind];
  const [editedText, setText] = useState<string | null>(null);
  const [isValidated, setIsValidated] = useState(false);
  const text = editedText ?? String(initialMl);
  const amountMl = parseAmountInput(text, range);

  return {
    text,
    range,
    amountMl,
    isEdited: amountMl !== initialMl,
    hasError: isValidated && amountMl === null,
    setText,
    stepAmount: (direction) => setText(String(stepAmountInput(text, direction * stepMl, range))),
    validateAmount: () => {
      setIsValidated(true);
      return amountMl;
    },
  };
}
