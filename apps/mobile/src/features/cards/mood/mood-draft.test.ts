import { parseMoodDraft } from './mood-draft';

describe('parseMoodDraft', () => {
  it('requires a level', () => {
    expect(parseMoodDraft({ level: null, tag: '🌿' })).toEqual({
      errors: { level: 'Pick a face first.' },
    });
  });

  it('stores a blank tag as null', () => {
    expect(parseMoodDraft({ level: 4, tag: ' ' })).toEqual({ payload: { level: 4, tag: null } });
  });

  it.each(['🌿', '❤️', '👍🏽', '👨‍👩‍👧‍👦', '🇪🇸', '1️⃣'])('accepts the tag %s', (tag) => {
    expect(parseMoodDraft({ level: 4, tag })).toEqual({ payload: { level: 4, tag } });
  });

  it.each(['happy', '7', '🌿🌿', '🌿!'])('rejects the tag %s', (tag) => {
    expect(parseMoodDraft({ level: 4, tag })).toEqual({ errors: { tag: 'Use a single emoji.' } });
  });
});
