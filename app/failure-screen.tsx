import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';

type Props = { cause: 'database' | 'newerSchema' | 'render'; onRetry: () => void };

export function FailureScreen({ cause, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <StatusMessage
        icon={cause === 'render' ? 'alert-circle-outline' : 'server-outline'}
        title={t(cause === 'render' ? 'failure.renderTitle' : 'failure.databaseTitle')}
        text={t(`failure.${cause}Text`)}
      />
    </Screen>
  );
}
