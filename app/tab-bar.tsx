import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { screenStyles } from '@/components/screen';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS = {
  Today: 'water',
  History: 'calendar',
  Trends: 'stats-chart',
  Settings: 'settings',
} as const;

// React Native maps the tab role to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View role="tablist" style={[screenStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'textSubtle';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              label={t(`tabs.${name}`)}
              aria-selected={isActive}
              style={[styles.tab, isActive && styles.activeTab]}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name, route.params);
              }}
            >
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={21}
                color={color}
              />
              <AppText variant="caption" color={color}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', gap: SPACING.xxs, paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', gap: 1, minHeight: 50, borderRadius: RADII.card },
  activeTab: { backgroundColor: colors.surfaceTint },
}));
