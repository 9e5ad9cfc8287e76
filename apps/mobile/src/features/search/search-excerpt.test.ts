import { buildExcerpt, getMatchedText } from './search-excerpt';
import { parseSearchTerms } from './search-terms';

function formatExcerpt(text, query) {
  return buildExcerpt(text, parseSearchTerms(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

describe('buildExcerpt', () => {
  it.each([
    ['River by the river', 'river', '[River] by the [river]'],
    ['Große Straße', 'strasse', 'Große [Straße]'],
    ['🎉 Cafe\u0301 İzmir', 'izmir cafe', '🎉 [Café] [İzmir]'],
    ['ｶﾞｽ代', 'ガス', '[ｶﾞｽ]代'],
    ['मेरी किताब', 'कित', 'मेरी [किता]ब'],
    ['One\n\ntwo', 'two', 'One [two]'],
  ])('marks the original characters of %j that match %j', (text, query, expected) => {
    expect(formatExcerpt(text, query)).toBe(expected);
  });

  it('starts at a word shortly before a distant match', () => {
    expect(
      formatExcerpt('After a slow breakfast we walked down to the river and back', 'river'),
    ).toBe('…down to the [river] and back');
  });

  it('trims text that has no spaces', () => {
    expect(formatExcerpt(`${'あ'.repeat(100)}京都`, '京都')).toMatch(/^…あ{1,20}\[京都\]$/);
  });
});

describe('getMatchedText', () => {
  it('returns only the matching task of a checklist', () => {
    const items = [{ text: 'Stretch' }, { text: 'Buy oat milk' }];

    expect(getMatchedText({ type: 'checklist', payload: { items } }, ['milk', 'oat'])).toBe(
      'Buy oat milk',
    );
  });
});
