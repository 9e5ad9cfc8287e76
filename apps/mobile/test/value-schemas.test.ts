import { createTextSchema, moodLevelSchema, timestampSchema } from '@dayleaf/types';

describe('createTextSchema', () => {
  const schema = createTextSchema(3);

  it.each(['', 'abc', '🌿🌿🌿', 'a\nb'])('accepts %j', (text) => {
    expect(schema.parse(text)).toBe(text);
  });

  it.each(['abcd', '🌿🌿🌿🌿', 'abc\n'])('rejects %j for its length', (text) => {
    expect(() => schema.parse(text)).toThrow('text exceeds 3 code points');
  });

  it.each(['a\0', '\uD83C', '\uDF3F\uD83C'])('rejects %j as unstorable', (text) => {
    expect(() => schema.parse(text)).toThrow('text contains NUL or a lone surrogate');
  });
});

describe('timestampSchema', () => {
  it.each(['2024-02-29T09:30:00Z', '2024-02-29T09:30:00.123Z'])('accepts %s', (timestamp) => {
    expect(timestampSchema.parse(timestamp)).toBe(timestamp);
  });

  it.each(['2024-02-29T09:30Z', '2023-02-29T09:30:00Z', '2024-02-29T09:30:00+01:00'])(
    'rejects %s',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    },
  );
});

describe('moodLevelSchema', () => {
  it.each([0, 2.5, 6, '3', undefined])('rejects %p', (level) => {
    expect(moodLevelSchema.safeParse(level).success).toBe(false);
  });
});
