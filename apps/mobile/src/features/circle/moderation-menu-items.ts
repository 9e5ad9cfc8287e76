import { useServerMutation } from '../../infrastructure/api/server-hooks';
import {
  confirmDestructiveAction,
  showDialog,
  showToast,
  type MenuItem,
} from '../../shared/feedback/feedback';
import type { DayKey, UserSummary } from './circle-types';
import { buildDayPath } from './day-key';
import { useBlockUser } from './friends/friend-queries';

const REPORT_REASONS = [
  'Spam',
  'Harassment or hate',
  'Sexual or violent content',
  'Something else',
];

/** A menu item that asks, and then blocks `user`. */
export function useBlockMenuItem(user: UserSummary): MenuItem {
  const { mutate: blockUser } = useBlockUser();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see each other’s days, their comments are hidden and their invites won’t work. They aren’t told.',
      confirmLabel: 'Block',
      icon: 'block',
    });
    if (isConfirmed) blockUser(user.id);
  }

  return { label: 'Block', icon: 'block', isDestructive: true, onPress: () => void confirmBlock() };
}

/** A menu item that asks for a reason, and then reports the comment, or `day` if `commentId` is null. */
export function useReportMenuItem(day: DayKey, commentId: string | null): MenuItem {
  const label = commentId === null ? 'Report this day' : 'Report this comment';
  const { mutate: sendReport } = useServerMutation(
    (api, reason: string) =>
      api.request((http) =>
        http.POST('/circle/days/{owner_id}/{date}/reports', {
          params: { path: buildDayPath(day) },
          body: { commentId, reason },
        }),
      ),
    { onSuccess: () => showToast({ message: 'Reported. Thank you for telling us.' }) },
  );

  async function askForReason(): Promise<void> {
    const reason = await showDialog({
      title: label,
      message: 'What’s wrong with it? Its author won’t know who reported it.',
      icon: 'flag',
      severity: 'warning',
      actions: REPORT_REASONS.map((value) => ({ value, label: value, variant: 'secondary' })),
    });
    if (reason !== null) sendReport(reason);
  }

  return { label, icon: 'flag', onPress: () => void askForReason() };
}
