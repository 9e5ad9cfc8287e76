import { router } from 'expo-router';

import { useSessionState } from '../../infrastructure/session/session-hooks';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { JournalCollage } from './journal-collage';

interface SignInPromptProps {
  /** What an account makes possible here. */
  message: string;
  /** Leaves out the collage, for a sheet. */
  isCompact?: boolean;
}

/** Replaces a feature that needs an account. */
export function SignInPrompt({ message, isCompact }: SignInPromptProps) {
  const isExpired = useSessionState(({ status }) => status === 'expired');
  return (
    <EmptyState
      artwork={isCompact ? <IconBadge icon="people" size={56} /> : <JournalCollage />}
      title={isExpired ? 'Sign in again to use this' : 'Sign in to use this'}
      message={message}
    >
      <Button label="Sign in" onPress={() => router.push('/sign-in')} />
    </EmptyState>
  );
}
