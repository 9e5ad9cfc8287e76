import { useEffect, useState, type ComponentProps } from 'react';

import { useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { getInviteCodeError, normalizeInviteCode } from './invite-code';
import type { InviteCodeField } from './invite-code-field';

interface PreviewMutation {
  mutate: (code: string) => void;
  reset: () => void;
  isPending: boolean;
  error: Error | null;
}

interface InviteCodeForm {
  /** The normalized input. */
  code: string;
  field: ComponentProps<typeof InviteCodeField>;
}

/** Validates a code and requests its preview. A `linkCode` is previewed as soon as the user is signed in. */
export function useInviteCodeForm(
  linkCode: string,
  { mutate: requestPreview, reset: resetPreview, isPending, error }: PreviewMutation,
  describeError: (error: Error) => string,
): InviteCodeForm {
  const [input, setInput] = useState(linkCode);
  const [hasSubmitted, setHasSubmitted] = useState(linkCode !== '');
  const isSignedIn = useIsSignedIn();
  const code = normalizeInviteCode(input);
  const inputError = hasSubmitted ? getInviteCodeError(input) : undefined;

  useEffect(() => {
    if (isSignedIn && !getInviteCodeError(linkCode)) requestPreview(normalizeInviteCode(linkCode));
  }, [isSignedIn, linkCode, requestPreview]);

  return {
    code,
    field: {
      value: input,
      error: error ? describeError(error) : inputError,
      onChange: (text) => {
        setInput(text);
        setHasSubmitted(false);
        resetPreview();
      },
      onSubmit: () => {
        setHasSubmitted(true);
        if (!isPending && !getInviteCodeError(input)) requestPreview(code);
      },
    },
  };
}
