import { getNoteSize, parseNoteDraft } from './note-draft';

describe('parseNoteDraft', () => {
  it('accepts 500 code points that end in an emoji', () => {
    const text = `${'a'.repeat(499)}🌿`;

    expect(parseNoteDraft({ text })).toEqual({ payload: { text } });
  });

  it('refuses 501 code points', () => {
    expect(parseNoteDraft({ text: `${'a'.repeat(500)}🌿` }).errors.text).toContain(
      '1 character too long',
    );
  });

  it('refuses whitespace alone', () => {
    expect(parseNoteDraft({ text: ' \n' }).errors.text).toBe('Write a few words first.');
  });

  it('removes characters that the server cannot store', () => {
    expect(parseNoteDraft({ text: 'a\0b\uD83Cc' })).toEqual({ payload: { text: 'abc' } });
  });
});

describe('getNoteSize', () => {
  it.each([
    [20, 'wide'],
    [70, 'square'],
    [200, 'full'],
  ])('fits %i characters in a %s card', (length, size) => {
    expect(getNoteSize({ text: 'a'.repeat(length) })).toBe(size);
  });
});
