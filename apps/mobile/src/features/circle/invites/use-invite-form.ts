import { useEffect, useState } from 'react';

import { useApiClient } from '../../../infrastructure/session/session-hooks';
import { getInviteCodeError, normalizeInviteCode } from '../../invite-codes/invite-code';
import type { UserSummary } from '../circle-types';
import { describeInviteError } from './invite-messages';
import { useAcceptInvite, usePreviewInvite } from './invite-queries';

interface InviteForm {
  input: string;
  error: string | undefined;
  /** Defined once the server has confirmed the code. */
  inviter: UserSummary | undefined;
  isBusy: boolean;
  changeInput: (input: string) => void;
  previewInvite: () => void;
  acceptInvite: () => void;
}

/** The two steps of joining a circle. A `linkCode` is previewed at once, and never accepted unasked. */
export function useInviteForm(
  linkCode: string,
  onAccepted: (inviter: UserSummary) => void,
): InviteForm {
  const [input, setInput] = useState(linkCode);
  const [hasSubmitted, setHasSubmitted] = useState(linkCode !== '');
  const preview = usePreviewInvite();
  const acceptance = useAcceptInvite();
  const isSignedIn = useApiClient() !== null;
  const { mutate: requestPreview } = preview;
  const requestError = acceptance.error ?? preview.error;
  const inputError = hasSubmitted ? getInviteCodeError(input) : undefined;

  useEffect(() => {
    if (isSignedIn && !getInviteCodeError(linkCode)) requestPreview(normalizeInviteCode(linkCode));
  }, [isSignedIn, linkCode, requestPreview]);

  return {
    input,
    error: requestError ? describeInviteError(requestError) : inputError,
    inviter: preview.data?.inviter,
    isBusy: preview.isPending || acceptance.isPending,
    changeInput: (text) => {
      setInput(text);
      setHasSubmitted(false);
      preview.reset();
    },
    previewInvite: () => {
      setHasSubmitted(true);
      if (!getInviteCodeError(input)) requestPreview(normalizeInviteCode(input));
    },
    acceptInvite: () =>
      acceptance.mutate(normalizeInviteCode(input), {
        onSuccess: ({ inviter }) => onAccepted(inviter),
      }),
  };
}
