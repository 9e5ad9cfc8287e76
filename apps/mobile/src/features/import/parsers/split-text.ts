import { sanitizeText } from '@dayleaf/types';

/** From the most preferred: paragraph, line, sentence, word. */
const BOUNDARY_PATTERNS = [/\n\s*\n/g, /\n/g, /[.!?…]["'”’)]*\s|[。！？]/g, /\s/g];
/** A code point that belongs to the one before it: a mark, a joiner or a skin tone. */
const CONTINUATION_PATTERN = /^(\p{M}|\u200D|[\u{1F3FB}-\u{1F3FF}])/u;

/** Returns the length, in UTF-16 units, of the first part of `text`. */
function findSplitIndex(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  const codePoints = Array.from(text.slice(0, 2 * (maxLength + 1))).slice(0, maxLength + 1);
  if (codePoints.length <= maxLength) return text.length;

  const prefix = codePoints.slice(0, maxLength).join('');
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = Array.from(prefix.matchAll(pattern)).at(-1);
    // An earlier boundary would leave a title alone on its card.
    if (match && match.index > prefix.length / 4) return match.index + match[0].length;
  }
  const graphemeIndex = codePoints.findLastIndex(
    (codePoint, index) =>
      !CONTINUATION_PATTERN.test(codePoint) && codePoints[index - 1] !== '\u200D',
  );
  return graphemeIndex > 0 ? codePoints.slice(0, graphemeIndex).join('').length : prefix.length;
}

/** Splits `text` into parts of at most `maxLength` code points, and drops only whitespace. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let remainder = sanitizeText(text);
  while (remainder !== '') {
    const splitIndex = findSplitIndex(remainder, maxLength);
    parts.push(remainder.slice(0, splitIndex).trimEnd());
    remainder = remainder.slice(splitIndex).trimStart();
  }
  return parts;
}
