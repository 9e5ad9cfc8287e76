import { Tabs } from 'expo-router/js-tabs';

import { TodayControllerProvider } from '../../features/board/today-controller-provider';
import { ReminderPressHandler } from '../../features/reminders/reminder-press-handler';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export default function TabsLayout() {
  return (
    <TodayControllerProvider>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <TabBar activeRouteName={state.routes[state.index]?.name} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <ReminderPressHandler />
    </TodayControllerProvider>
  );
}
