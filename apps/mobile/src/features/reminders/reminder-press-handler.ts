import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import { useTodayController } from '../board/today-controller-provider';
import { isReminderId } from './reminder-planner';

/** Opens today's board when a reminder is pressed, even if the Today tab shows another day. */
export function ReminderPressHandler(): null {
  // The global `router` throws during the first render, when a cold start reports its press.
  const router = useRouter();
  const { notifications } = useServices();
  const { selectDate } = useTodayController();
  const isFocused = useIsFocused();
  const today = useToday();
  const handlePress = useEffectEvent((notificationId: string) => {
    if (!isReminderId(notificationId)) return;
    selectDate(today);
    if (isFocused) router.navigate('/');
    else router.dismissTo('/');
  });
  useEffect(() => notifications.subscribeToPresses((id) => handlePress(id)), [notifications]);
  return null;
}
