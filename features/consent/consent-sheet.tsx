import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button, ButtonPair } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { Footnote } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useObservable } from '@/hooks/use-observable';
import { useServices } from '@/hooks/use-services';
import { useSheetControl } from '@/hooks/use-sheet-control';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import { DECLINED_CHOICES } from '@/services/consent';
import type { ConsentChoices } from '@/types/model';

function ConsentSheet(): ReactElement {
  const { t } = useTranslation();
  const { consent } = useServices();
  const { settings } = useStoredSettings();
  const sheet = useSheetControl(() => consent.isFormOpen.setValue(false));
  const [personalizedAds, setPersonalizedAds] = useState(settings.personalizedAds);
  const [diagnostics, setDiagnostics] = useState(settings.diagnostics);

  function saveChoices(choices: ConsentChoices): void {
    sheet.saveAndClose(() => consent.saveChoices(choices));
  }

  return (
    <BottomSheet
      control={sheet}
      title={t('consent.title')}
      closeLabel={t('common.close')}
      footer={
        // Both buttons have the same style: declining is as prominent as accepting.
        <ButtonPair>
          <Button label={t('consent.decline')} onPress={() => saveChoices(DECLINED_CHOICES)} />
          <Button
            label={t('consent.accept')}
            onPress={() => saveChoices({ personalizedAds, diagnostics })}
          />
        </ButtonPair>
      }
    >
      <AppText variant="body" color="textSubtle">
        {t('consent.intro')}
      </AppText>
      <RowGroup>
        <SwitchRow
          icon="megaphone-outline"
          title={t('consent.personalizedAds')}
          description={t('consent.personalizedAdsText')}
          isOn={personalizedAds}
          onChange={setPersonalizedAds}
        />
        <SwitchRow
          icon="pulse-outline"
          title={t('consent.diagnostics')}
          description={t('consent.diagnosticsText')}
          isOn={diagnostics}
          onChange={setDiagnostics}
        />
      </RowGroup>
      <Footnote text={t('consent.note')} />
    </BottomSheet>
  );
}

/** Shows the consent form while the ads provider is waiting for it. */
export function ConsentOutlet(): ReactElement | null {
  const isFormOpen = useObservable(useServices().consent.isFormOpen);
  return isFormOpen ? <ConsentSheet /> : null;
}
