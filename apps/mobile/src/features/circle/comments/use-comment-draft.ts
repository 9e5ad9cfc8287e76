import { sanitizeText, TEXT_LIMITS } from '@dayleaf/types';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { describeApiError } from '../../../infrastructure/api/api-error';
import { useServices } from '../../../infrastructure/services';
import { confirmDestructiveAction } from '../../../shared/feedback/feedback';
import { getLengthError } from '../../../shared/text/length-error';
import type { DayKey } from '../circle-types';
import { useAddComment } from './comment-queries';

const ERROR_MESSAGES = { rate_limited: 'That’s a lot of comments. Try again in a while.' };

interface CommentDraft {
  input: string;
  error: string | undefined;
  canSend: boolean;
  changeInput: (input: string) => void;
  sendComment: () => void;
}

function confirmDiscard(): Promise<boolean> {
  return confirmDestructiveAction({
    title: 'Discard your comment?',
    message: 'It hasn’t been sent yet.',
    confirmLabel: 'Discard',
  });
}

/** The comment being typed. It keeps its text and id until the server has confirmed it. */
export function useCommentDraft(day: DayKey): CommentDraft {
  const { createUuid } = useServices();
  const [id, setId] = useState(() => createUuid());
  const [input, setInput] = useState('');
  const { mutate: addComment, isPending, error, reset } = useAddComment(day);
  const text = sanitizeText(input);
  const lengthError = getLengthError(text, TEXT_LIMITS.comment);
  const sendError = error ? `Not sent. ${describeApiError(error, ERROR_MESSAGES)}` : undefined;

  async function requestExit(repeatNavigation: () => void): Promise<void> {
    if (!(await confirmDiscard())) return;
    setInput('');
    repeatNavigation();
  }

  usePreventRemove(text !== '', ({ repeat }) => void requestExit(repeat));

  function changeInput(newInput: string): void {
    setInput(newInput);
    if (newInput !== '' || !error) return;
    // The failed request may have reached the server, where its id would be overwritten.
    setId(createUuid());
    reset();
  }

  function startNextComment(): void {
    setId(createUuid());
    // Whatever was typed during the request stays.
    setInput((current) => (current.startsWith(input) ? current.slice(input.length) : current));
  }

  return {
    input,
    error: lengthError ?? sendError,
    canSend: text !== '' && lengthError === undefined && !isPending,
    changeInput,
    sendComment: () => addComment({ id, text }, { onSuccess: startNextComment }),
  };
}
