import type { Card } from '@dayleaf/types';

import { confirmDestructiveAction, showDialog } from '../../../shared/feedback/feedback';
import { CARD_APPEARANCES } from '../card-appearance';

export function confirmCardDeletion({ type, boxId }: Card): Promise<boolean> {
  return confirmDestructiveAction({
    title: `Delete this ${CARD_APPEARANCES[type].label.toLowerCase()} card?`,
    message:
      boxId === null
        ? 'You can restore it for 30 days.'
        : 'It will disappear for everyone in the box.',
  });
}

export function askToSaveOrDiscard(): Promise<'save' | 'discard' | null> {
  return showDialog({
    title: 'Save your changes?',
    icon: 'edit',
    actions: [
      { value: 'save', label: 'Save' },
      { value: 'discard', label: 'Discard', variant: 'danger' },
    ],
    dismissLabel: 'Keep editing',
  });
}
