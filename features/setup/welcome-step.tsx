import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FactList } from '@/components/fact-list';
import { GlassIllustration } from '@/components/glass-illustration';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';

/** The height of everything on this step except the illustration. */
const CONTENT_HEIGHT = 520;
const MIN_DIAMETER = 96;
const MAX_DIAMETER = 230;

export function WelcomeStep(): ReactElement {
  const { t } = useTranslation();
  const { isSmallScreen } = useDeviceState();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.container, isSmallScreen && styles.compact]}>
      <GlassIllustration
        diameter={Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, height - CONTENT_HEIGHT))}
      />
      <View style={styles.heading}>
        <AppText role="heading" variant={isSmallScreen ? 'heading' : 'title'} isCentered>
          {t('setup.welcomeTitle')}
        </AppText>
        <AppText variant="body" color="textSubtle" isCentered>
          {t('setup.tagline')}
        </AppText>
      </View>
      <FactList
        facts={[
          {
            icon: 'lock-closed-outline',
            title: t('setup.privacyTitle'),
            text: t('setup.privacyText'),
          },
          {
            icon: 'information-circle-outline',
            title: t('setup.disclaimerTitle'),
            text: t('setup.disclaimerText'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  compact: { gap: SPACING.sm },
  heading: { gap: SPACING.xs },
});
