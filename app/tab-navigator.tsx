import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SnackbarOutlet } from '@/components/snackbar-outlet';
import { BannerAd } from '@/features/consent/banner-ad';
import { ConsentOutlet } from '@/features/consent/consent-sheet';
import { useBanner } from '@/features/consent/use-banner';
import { useUndoSnackbar } from '@/features/entry-list/use-undo-snackbar';
import { HistoryScreen } from '@/features/history/history-screen';
import { useReminderLifecycle } from '@/features/reminders/use-reminder-lifecycle';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { TodayScreen } from '@/features/today/today-screen';
import { TrendsScreen } from '@/features/trends/trends-screen';
import { useServices } from '@/hooks/use-services';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { telemetry } = useServices();
  const banner = useBanner();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  useUndoSnackbar();
  useReminderLifecycle();

  // The banner is outside Today's scroll view, so the presets never move when it appears.
  function renderBottomBar(props: BottomTabBarProps): ReactElement {
    const activeTabName = props.state.routeNames[props.state.index];
    return (
      <View onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}>
        {banner && <BannerAd banner={banner} isHidden={activeTabName !== 'Today'} />}
        <TabBar {...props} />
      </View>
    );
  }

  return (
    <>
      <Tab.Navigator tabBar={renderBottomBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen
          name="History"
          component={HistoryScreen}
          listeners={{ tabPress: () => telemetry.track('history_opened') }}
        />
        <Tab.Screen
          name="Trends"
          component={TrendsScreen}
          listeners={{ tabPress: () => telemetry.track('trends_opened') }}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          listeners={{ tabPress: () => telemetry.track('settings_opened') }}
        />
      </Tab.Navigator>
      <SnackbarOutlet bottomOffset={bottomBarHeight} />
      <ConsentOutlet />
    </>
  );
}
