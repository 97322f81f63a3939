import { Root } from '@/app/root';
import { ThemeProvider } from '@/app/theme-provider';
import { FONT_FAMILIES } from '@/constants/theme';
import { useObservable } from '@/hooks/use-observable';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type DevCommands, launchCount } from './commands';
import { DevPanel } from './dev-panel';

// A release build embeds these files; Expo Go and the browser load them at run time.
const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: require('pretendard/dist/public/static/Pretendard-Medium.otf'),
  [FONT_FAMILIES.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  [FONT_FAMILIES.extraBold]: require('pretendard/dist/public/static/Pretendard-ExtraBold.otf'),
};

type Props = { services: Services; commands: DevCommands; systemUi: ReactNode };

export function DevApp({ services, commands, systemUi }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const launchKey = useObservable(launchCount);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider>
      <Root key={launchKey} services={services} />
      <ServicesContext value={services}>
        <ThemeProvider>
          {systemUi}
          <DevPanel commands={commands} />
        </ThemeProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
