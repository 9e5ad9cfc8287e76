import { Button } from './button';
import { EmptyState } from './empty-state';
import { IconBadge } from './icon-badge';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'Something went wrong',
  message = 'Everything you saved is still on this phone.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      artwork={<IconBadge icon="alert" severity="warning" size={72} />}
      title={title}
      message={message}
    >
      <Button label="Try again" icon="refresh" variant="secondary" onPress={() => void onRetry()} />
    </EmptyState>
  );
}
