import { countCodePoints, sanitizeText } from '@dayleaf/types';
import * as fc from 'fast-check';

import { splitText } from './split-text';

describe('splitText', () => {
  it.each([
    ['a paragraph', 'One two.\n\nThree. Four five six', ['One two.', 'Three. Four five six']],
    ['a sentence', 'One two. Three four five', ['One two.', 'Three four five']],
    ['a word', 'One two three four five', ['One two three four', 'five']],
    [
      'a Japanese sentence',
      `${'あ'.repeat(14)}。${'い'.repeat(9)}`,
      [`${'あ'.repeat(14)}。`, 'い'.repeat(9)],
    ],
    ['a whole emoji', `${'a'.repeat(18)}👩‍👩‍👧`, ['a'.repeat(18), '👩‍👩‍👧']],
  ])('splits at the boundary of %s', (_description, text, expected) => {
    expect(splitText(text, 20)).toEqual(expected);
  });

  it('counts code points', () => {
    expect(splitText('🌿'.repeat(20), 20)).toHaveLength(1);
  });

  it('loses nothing but whitespace, and keeps every part within the limit', () => {
    const unit = fc.oneof(
      fc.constantFrom(' ', '\n', '. '),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const removeWhitespace = (text) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        const parts = splitText(text, 12);

        expect(removeWhitespace(parts.join(''))).toBe(removeWhitespace(sanitizeText(text)));
        expect(parts.filter((part) => part === '' || countCodePoints(part) > 12)).toEqual([]);
      }),
      { seed: 8 },
    );
  });
});
