/** Sizes for a postcard page, which is laid out 540 points wide. */
export const postcardTextStyles = {
  overline: { fontSize: 14, lineHeight: 18, letterSpacing: 1.8 },
  title: { fontSize: 42, lineHeight: 52 },
  wordmark: { fontSize: 23, lineHeight: 28 },
} as const;

export const postcardTapeColor = 'rgba(227, 174, 76, 0.62)';
