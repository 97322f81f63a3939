import { type AmountInput, useAmountInput } from '@/hooks/use-amount-input';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import type { QuickAmounts } from '@/types/model';

type QuickAmountInputs = {
  inputs: AmountInput[];
  /** Returns null, and shows the errors, if any field is invalid. */
  validateAmounts: () => QuickAmounts | null;
};

export function useQuickAmountInputs(): QuickAmountInputs {
  const { quickAmounts } = useStoredSettings().settings;
  const inputs = [
    useAmountInput('drink', quickAmounts[0]),
    useAmountInput('drink', quickAmounts[1]),
    useAmountInput('drink', quickAmounts[2]),
  ];

  function validateAmounts(): QuickAmounts | null {
    const [first, second, third] = inputs.map((input) => input.validateAmount());
    return first && second && third ? [first, second, third] : null;
  }

  return { inputs, validateAmounts };
}
