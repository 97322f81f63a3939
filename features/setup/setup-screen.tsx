import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/amount-field';
import { AppText } from '@/components/app-text';
import { Button, ButtonPair } from '@/components/button';
import { SaveError } from '@/components/error-text';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { useStartImport } from '@/features/backup/use-start-import';
import { QuickAmountFields } from '@/features/settings/quick-amount-fields';
import { useDeviceState } from '@/hooks/use-device-state';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';

import { StepIndicator } from './step-indicator';
import { SETUP_STEPS, useSetup } from './use-setup';
import { WelcomeStep } from './welcome-step';

function StepHeading({ step }: { step: 'goal' | 'presets' }): ReactElement {
  const { t } = useTranslation();
  const { isSmallScreen } = useDeviceState();
  return (
    <View style={[styles.heading, !isSmallScreen && styles.spaciousHeading]}>
      <AppText role="heading" variant={isSmallScreen ? 'heading' : 'title'}>
        {t(`setup.${step}Title`)}
      </AppText>
      <AppText variant="body" color="textSubtle">
        {t(`setup.${step}Text`)}
      </AppText>
    </View>
  );
}

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, goalInput, quickAmountInputs, failureCount, submitStep, goBack } = useSetup();
  const { isSmallScreen } = useDeviceState();
  const startImport = useStartImport();
  useHideSplashScreen();

  const submitButton = (
    <Button
      label={t(step === 'presets' ? 'setup.finish' : 'setup.continue')}
      onPress={submitStep}
    />
  );
  const secondaryAction =
    step === 'welcome'
      ? { label: t('setup.restore'), onPress: startImport }
      : { label: t('common.back'), onPress: goBack };
  const footer = (
    <>
      {step === 'presets' && <SaveError failureCount={failureCount} />}
      {isSmallScreen && step !== 'welcome' ? (
        // One row leaves room for the field above the keyboard.
        <ButtonPair>
          <Button variant="secondary" {...secondaryAction} />
          {submitButton}
        </ButtonPair>
      ) : (
        <View style={styles.buttons}>
          {submitButton}
          <Button variant="text" {...secondaryAction} />
        </View>
      )}
    </>
  );

  return (
    // The key starts each step scrolled to the top.
    <Screen key={step} footer={footer}>
      <StepIndicator stepIndex={SETUP_STEPS.indexOf(step)} stepCount={SETUP_STEPS.length} />
      {step === 'welcome' ? <WelcomeStep /> : <StepHeading step={step} />}
      {step === 'goal' && <AmountField size="large" label={t('settings.goal')} input={goalInput} />}
      {step === 'presets' && <QuickAmountFields inputs={quickAmountInputs} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xxs },
  heading: { gap: SPACING.xs, paddingTop: SPACING.xs },
  spaciousHeading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
