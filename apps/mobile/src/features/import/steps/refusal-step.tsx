import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { IconBadge } from '../../../shared/components/icon-badge';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { Text } from '../../../shared/components/text';
import { useAnnouncement } from '../../../shared/feedback/use-announcement';
import { FileRefusalError, type RefusalReason } from '../../archive/file-refusal';

const REFUSAL_TITLES: Record<RefusalReason, string> = {
  ambiguous_date: 'These dates are unclear',
  damaged: 'This file is damaged',
  newer_version: 'This file is too new',
  too_large: 'This file is too large',
  unsupported_format: 'This file won’t open',
};

function describeError(error: Error): { title: string; message: string } {
  if (error instanceof FileRefusalError) {
    return { title: REFUSAL_TITLES[error.reason], message: error.userMessage };
  }
  return {
    title: 'This file couldn’t be read',
    message: 'If it’s in the cloud, save it to this phone first, then try again.',
  };
}

export function RefusalStep({ error, onPickFile }: { error: Error; onPickFile: () => void }) {
  const { title, message } = describeError(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScreenScrollView>
      <EmptyState
        artwork={<IconBadge icon="alert" severity="warning" size={72} />}
        title={title}
        message={message}
      >
        <Button label="Choose another file" variant="secondary" onPress={onPickFile} />
        <Text variant="caption" color="textSecondary" align="center">
          Your journal hasn’t changed.
        </Text>
      </EmptyState>
    </ScreenScrollView>
  );
}
