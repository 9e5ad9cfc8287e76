import { TEXT_LIMITS } from '@dayleaf/types';
import type { ComponentProps } from 'react';

import { NameSheet } from '../../name-sheet/name-sheet';
import { describeBoxError } from '../box-messages';

export function BoxNameSheet(
  props: Omit<ComponentProps<typeof NameSheet>, 'field' | 'maxLength' | 'describeError'>,
) {
  return (
    <NameSheet
      field={{
        label: 'Box name',
        icon: 'box',
        placeholder: 'Name it, like “Home”',
        autoComplete: 'off',
      }}
      maxLength={TEXT_LIMITS.boxName}
      describeError={describeBoxError}
      {...props}
    />
  );
}
