import { parseLinkDraft } from './link-draft';

const PREVIEW = { url: 'https://example.com/a', title: 'Walks', imageUrl: null };

describe('parseLinkDraft', () => {
  it.each([
    [' example.com/walks ', 'https://example.com/walks'],
    ['example.com:8443', 'https://example.com:8443/'],
    ['HTTP://Example.com/a b', 'http://example.com/a%20b'],
    ['bücher.example', 'https://xn--bcher-kva.example/'],
  ])('stores "%s" as %s', (url, expected) => {
    expect(parseLinkDraft({ url })).toHaveProperty('payload.url', expected);
  });

  it.each([
    '',
    'walks',
    'https://',
    'a walk. Then tea',
    'javascript:alert(1)',
    'ftp://example.com',
    'mailto:mina@example.com',
    'mina@example.com',
    'tel:112',
  ])('refuses "%s"', (url) => {
    expect(parseLinkDraft({ url })).toHaveProperty('errors.url');
  });

  it('refuses a URL that exceeds the limit once it is encoded', () => {
    expect(parseLinkDraft({ url: `example.com/${'é'.repeat(400)}` }).errors.url).toMatch(
      /too long/,
    );
  });

  it('keeps the preview while the URL is the same', () => {
    expect(parseLinkDraft({ url: 'example.com/a' }, PREVIEW).payload).toEqual(PREVIEW);
  });

  it('drops the preview when the URL changes', () => {
    expect(parseLinkDraft({ url: 'example.com/b' }, PREVIEW).payload.title).toBeNull();
  });
});
