import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FactList } from '@/components/fact-list';
import { GlassIllustration } from '@/components/glass-illustration';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Footnote, Section } from '@/components/section';
import { useServices } from '@/hooks/use-services';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about')} onBack={navigation.goBack} />
      <GlassIllustration diameter={104} />
      <View>
        <AppText variant="heading" isCentered>
          {t('appName')}
        </AppText>
        <AppText variant="secondary" color="textSubtle" isCentered>
          {t('about.version', { version: device.appVersion })}
        </AppText>
      </View>
      <FactList
        facts={[
          {
            icon: 'information-circle-outline',
            title: t('setup.disclaimerTitle'),
            text: t('setup.disclaimerText'),
          },
          {
            icon: 'lock-closed-outline',
            title: t('setup.privacyTitle'),
            text: t('about.storageText'),
          },
        ]}
      />
      <Section title={t('about.outgoingTitle')}>
        <FactList
          facts={[
            { icon: 'share-outline', title: t('about.exportsTitle'), text: t('about.exportsText') },
            { icon: 'megaphone-outline', title: t('about.adsTitle'), text: t('about.adsText') },
            {
              icon: 'pulse-outline',
              title: t('about.diagnosticsTitle'),
              text: t('about.diagnosticsText'),
            },
          ]}
        />
      </Section>
      <Footnote text={t('about.credits')} />
    </Screen>
  );
}
