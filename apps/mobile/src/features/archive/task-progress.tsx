import { radii, spacing } from '@dayleaf/tokens';
import { usePreventRemove } from 'expo-router';
import { View } from 'react-native';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Logo } from '../../shared/components/logo';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { showDialog } from '../../shared/feedback/feedback';
import { useAnnouncement } from '../../shared/feedback/use-announcement';
import { createStyleHook } from '../../shared/theme/theme';

interface TaskProgressProps {
  title: string;
  percentage: number;
  onCancel: () => void;
}

/** Fills the screen while a task runs. Going back asks whether to cancel the task. */
export function TaskProgress({ title, percentage, onCancel }: TaskProgressProps) {
  const styles = useStyles();

  async function confirmCancellation(): Promise<void> {
    const selection = await showDialog({
      title: 'Stop before it’s finished?',
      icon: 'pause',
      dismissLabel: 'Keep going',
      actions: [{ value: 'cancel', label: 'Stop', variant: 'danger' }],
    });
    if (selection === 'cancel') onCancel();
  }

  usePreventRemove(true, () => void confirmCancellation());
  useAnnouncement(title);

  return (
    <ScreenScrollView>
      <EmptyState artwork={<Logo size={64} />} title={title} message="Keep Dayleaf open for now.">
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progress}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percentage}%` }]} />
          </View>
          <Text variant="overline" color="textSecondary" align="center">
            {percentage}%
          </Text>
        </View>
        <Button label="Stop" variant="plain" onPress={onCancel} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  progress: { width: 240, gap: spacing.sm, paddingTop: spacing.xs },
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radii.full, backgroundColor: colors.accent },
}));
