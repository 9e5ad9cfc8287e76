import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import type { NotificationPermission } from '../../infrastructure/notifications/notifications';
import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import { useOnForeground } from '../../shared/react/use-on-foreground';
import type { ReminderSchedule } from './reminder-planner';
import { getReminderSchedule } from './reminder-repository';

const PERMISSION_QUERY_KEY = ['notification-permission'];

export function useReminderSchedule(): UseQueryResult<ReminderSchedule> {
  const today = useToday();
  return useJournalQuery({
    queryKey: ['reminder-schedule', today],
    read: (connection) => getReminderSchedule(connection, today),
  });
}

/** Reads again on return to the foreground, since the system settings may have changed it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  useOnForeground(() => void refetch());
  return permission;
}

export function useRequestNotificationPermission(): UseMutationResult<
  NotificationPermission,
  Error,
  void
> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
