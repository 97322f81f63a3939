import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { logFailure } from '@/services/log-failure';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    // The window shows through during screen transitions and keyboard animations.
    setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background).catch(logFailure);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style="auto" />
      {children}
    </ColorSchemeContext>
  );
}
