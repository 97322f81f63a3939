import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/features/backup/import-screen';
import { AboutScreen } from '@/features/settings/about-screen';
import { SetupScreen } from '@/features/setup/setup-screen';
import { useStoredSettings } from '@/hooks/use-stored-settings';
import { useColors } from '@/hooks/use-theme';
import type { StackParamList } from '@/types/navigation';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** One route serves Setup and the tabs, so Import can go back to it after completing Setup. */
function HomeRoute(): ReactElement {
  const { settings } = useStoredSettings();
  return settings.onboardingDone ? <TabNavigator /> : <SetupScreen />;
}

export function StackNavigator(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
