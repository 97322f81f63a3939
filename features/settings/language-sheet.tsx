import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/bottom-sheet';
import { Icon } from '@/components/icon';
import { RowContent } from '@/components/row-content';
import { RowGroup } from '@/components/row-group';
import { Touchable } from '@/components/touchable';
import type { SheetProps } from '@/hooks/use-sheet-control';
import { LOCALE_SETTINGS } from '@/types/model';

import { useSettingsSheet } from './use-settings-sheet';

export function LanguageSheet({ onClosed }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { settings, sheet, saveSettings } = useSettingsSheet(onClosed);
  return (
    <BottomSheet control={sheet} title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        <RowGroup>
          {LOCALE_SETTINGS.map((locale) => {
            const label = t(`settings.locales.${locale}`);
            const isSelected = locale === settings.locale;
            return (
              <Touchable
                key={locale}
                role="radio"
                label={label}
                aria-checked={isSelected}
                onPress={() => saveSettings({ locale })}
              >
                <RowContent
                  title={label}
                  accessory={
                    <Icon
                      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                      size={24}
                      color={isSelected ? 'primary' : 'outline'}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
