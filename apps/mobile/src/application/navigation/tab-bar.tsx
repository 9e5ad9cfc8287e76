import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTodayController } from '../../features/board/today-controller-provider';
import { ADD_BUTTON_SIZE, AddCardButton } from '../../features/cards/picker/add-card-button';
import { ActivityMark } from '../../features/circle/activity/activity-mark';
import { useUnseenActivities } from '../../features/circle/activity/activity-queries';
import { BottomBar } from '../../shared/components/bottom-bar';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useToday } from '../../shared/dates/today-store';
import { TabBarBackground } from './tab-bar-background';
import { TABS, type TabDefinition } from './tabs';

const TODAY_ROUTE_NAME = 'index';
const CIRCLE_ROUTE_NAME = 'circle';
const TAB_HEIGHT = 58;
/** How far the add button rises above the bar. */
const BUTTON_OVERHANG = 16;

function Tab({
  tab,
  isActive,
  hasLeadingGap,
  hasActivity,
  onPress,
}: {
  tab: TabDefinition;
  isActive: boolean;
  hasLeadingGap: boolean;
  hasActivity: boolean;
  onPress: () => void;
}) {
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={hasActivity ? `${tab.label}, new activity` : tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, hasLeadingGap && styles.tabAfterButton]}
    >
      <View>
        <Icon name={tab.icon} size={24} color={color} isFilled={isActive} />
        {hasActivity && <ActivityMark />}
      </View>
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ activeRouteName }: { activeRouteName: string | undefined }) {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const hasCircleActivity = useUnseenActivities().length > 0;
  const { date: visibleDate, selectDate, isArranging } = useTodayController();
  const isTodayTabActive = activeRouteName === TODAY_ROUTE_NAME;
  if (isTodayTabActive && isArranging) return null;

  function openTab(tab: TabDefinition): void {
    if (tab.routeName === TODAY_ROUTE_NAME) selectDate(today);
    router.navigate(tab.href);
  }

  return (
    <BottomBar style={[styles.container, { paddingBottom: insets.bottom }]}>
      <TabBarBackground height={TAB_HEIGHT + insets.bottom} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab, index) => (
          <Tab
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRouteName}
            hasLeadingGap={index === TABS.length / 2}
            hasActivity={tab.routeName === CIRCLE_ROUTE_NAME && hasCircleActivity}
            onPress={() => openTab(tab)}
          />
        ))}
      </View>
      <AddCardButton date={isTodayTabActive ? visibleDate : today} style={styles.addButton} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The container includes the overhang, so that the whole button lies within its touch bounds.
  container: {
    marginTop: -BUTTON_OVERHANG,
    paddingTop: BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: { height: TAB_HEIGHT, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  tabAfterButton: { marginLeft: ADD_BUTTON_SIZE + 20 },
  addButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});
