import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useQuickAmountInputs } from '@/features/settings/use-quick-amount-inputs';
import { type AmountInput, useAmountInput } from '@/hooks/use-amount-input';
import { useFormSave } from '@/hooks/use-form-save';
import { useServices } from '@/hooks/use-services';
import { useStoredSettings } from '@/hooks/use-stored-settings';

export const SETUP_STEPS = ['welcome', 'goal', 'presets'] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

type Setup = {
  step: SetupStep;
  goalInput: AmountInput;
  quickAmountInputs: AmountInput[];
  failureCount: number;
  submitStep: () => void;
  goBack: () => void;
};

function getPreviousStep(step: SetupStep): SetupStep {
  return step === 'presets' ? 'goal' : 'welcome';
}

export function useSetup(): Setup {
  const services = useServices();
  const { settings } = useStoredSettings();
  const [step, setStep] = useState<SetupStep>('welcome');
  const goalInput = useAmountInput('goal', settings.goalMl);
  const { inputs: quickAmountInputs, validateAmounts } = useQuickAmountInputs();
  const { saveOnce, failureCount } = useFormSave();

  useEffect(() => {
    if (step === 'welcome' || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(getPreviousStep);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function finishSetup(goalMl: number): void {
    const quickAmounts = validateAmounts();
    if (!quickAmounts) return;
    saveOnce(() =>
      services.settings.updateSettings({ goalMl, quickAmounts, onboardingDone: true }),
    );
  }

  function submitStep(): void {
    Keyboard.dismiss();
    if (step === 'welcome') {
      setStep('goal');
      return;
    }
    const goalMl = goalInput.validateAmount();
    if (goalMl === null) return;
    if (step === 'goal') setStep('presets');
    else finishSetup(goalMl);
  }

  return {
    step,
    goalInput,
    quickAmountInputs,
    failureCount,
    submitStep,
    goBack: () => setStep(getPreviousStep),
  };
}
