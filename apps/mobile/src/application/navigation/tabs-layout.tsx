import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar activeRouteName={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
