import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useDeviceState } from '@/hooks/use-device-state';
import { FormatterContext } from '@/hooks/use-formatter';
import type { LocaleSetting } from '@/types/model';
import { createFormatter } from '@/utils/formatter';
import { getI18n } from '@/utils/i18n';

type Props = { locale: LocaleSetting; children: ReactNode };

export function LocaleProvider({ locale, children }: Props): ReactElement {
  const deviceState = useDeviceState();
  return (
    <I18nextProvider i18n={getI18n(locale, deviceState.languageTags)}>
      <FormatterContext value={createFormatter({ ...deviceState, locale })}>
        {children}
      </FormatterContext>
    </I18nextProvider>
  );
}
