import type { Mode } from '@moonwren/core';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { LoadingView } from '@components/ui';
import { useUserSetting } from '@hooks/useUserSetting';
import { i18n } from '@i18n/i18n';
import { BabyTodayScreen } from '@screens/babyCare/BabyTodayScreen';
import { BabyInsightsScreen } from '@screens/babyInsights/BabyInsightsScreen';
import { CycleCalendarScreen } from '@screens/cycle/CycleCalendarScreen';
import { CycleInsightsScreen } from '@screens/cycle/CycleInsightsScreen';
import { CycleTodayScreen } from '@screens/cycle/CycleTodayScreen';
import { MoreScreen } from '@screens/more/MoreScreen';
import { ChooseModeScreen } from '@screens/onboarding/ChooseModeScreen';
import { PregnancyCalendarScreen } from '@screens/pregnancy/PregnancyCalendarScreen';
import { PregnancyTodayScreen } from '@screens/pregnancy/PregnancyTodayScreen';
import { PregnancyInsightsScreen } from '@screens/symptoms/PregnancyInsightsScreen';
import { TimelineScreen } from '@screens/timeline/TimelineScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useInviteRedirect } from './useInviteRedirect';
import { useNotificationPresses } from './useNotificationPresses';

const Tabs = createBottomTabNavigator<TabParams>();

type ModeTabName = 'Today' | 'Calendar' | 'Insights';

const SCREENS_BY_MODE: Record<Mode, Record<ModeTabName, () => ComponentType>> = {
  cycle: {
    Today: () => CycleTodayScreen,
    Calendar: () => CycleCalendarScreen,
    Insights: () => CycleInsightsScreen,
  },
  pregnant: {
    Today: () => PregnancyTodayScreen,
    Calendar: () => PregnancyCalendarScreen,
    Insights: () => PregnancyInsightsScreen,
  },
  baby: {
    Today: () => BabyTodayScreen,
    Calendar: () => TimelineScreen,
    Insights: () => BabyInsightsScreen,
  },
};

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeRoute() {
  const mode = useUserSetting('mode');
  // Every user record has `nightMode`; the record is missing only while it is being refetched.
  const hasUserRecord = useUserSetting('nightMode') !== undefined;
  useInviteRedirect();
  useNotificationPresses();
  if (!hasUserRecord) {
    return <LoadingView message={i18n.t('restoring')} />;
  }
  if (mode === undefined) {
    return <ChooseModeScreen />;
  }
  const screens = SCREENS_BY_MODE[mode];
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" getComponent={screens.Today} />
      <Tabs.Screen name="Calendar" getComponent={screens.Calendar} />
      <Tabs.Screen name="Insights" getComponent={screens.Insights} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
