import { countCodePoints } from '@dayleaf/types';

import { formatCount } from './format-count';

/** Returns the message for a field whose `text` exceeds `maxLength` code points. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(text) - maxLength;
  if (excessCount <= 0) return undefined;
  return `${formatCount(excessCount, 'character')} too long. The limit is ${maxLength}.`;
}
