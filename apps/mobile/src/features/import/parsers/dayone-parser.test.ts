import { strFromU8, strToU8, zipSync } from 'fflate';

import { buildDayOneJson, parseFile } from '../../../../test/test-archive';
import { ignoreProgress } from '../../../../test/fakes/ignore-progress';

async function parsePayloads(entry) {
  return (await parseFile(buildDayOneJson(entry))).cards.map((card) => card.payload);
}

describe('Day One JSON', () => {
  it.each([
    ['America/Chicago', '2024-05-03'],
    ['Asia/Tokyo', '2024-05-04'],
    ['GMT-0330', '2024-05-03'],
  ])('takes the date in the entry’s zone %s', async (timeZone, date) => {
    const json = buildDayOneJson({ creationDate: '2024-05-04T02:00:00Z', timeZone, text: 'Late' });

    expect((await parseFile(json)).cards).toMatchObject([{ date }]);
  });

  it.each([
    ['# Title\n\n**Bold** and _soft_\\.', 'Title\n\nBold and soft.'],
    ['2 \\* 3 \\* 4, my_file_name, 5 * 6', '2 * 3 * 4, my_file_name, 5 * 6'],
    ['[Map](https://example.com/a_b_c)', 'Map (https://example.com/a_b_c)'],
    ['Before\n\n![](dayone-moment://AB12)\n\nAfter', 'Before\n\nAfter'],
    ['- figs\n> quoted\n#hashtag', '• figs\nquoted\n#hashtag'],
    ['```\n# a *b*\n```', '# a *b*'],
  ])('converts the Markdown %j to plain text', async (text, expected) => {
    expect(await parsePayloads({ text })).toEqual([{ text: expected }]);
  });

  it('splits a long text over several notes', async () => {
    const text = 'We walked until the path gave out. '.repeat(60).trim();

    const payloads = await parsePayloads({ text });

    expect(payloads).toHaveLength(5);
    expect(payloads.map((payload) => payload.text).join(' ')).toBe(text);
  });

  it('turns task lines into a checklist', async () => {
    const [{ items }] = await parsePayloads({ text: '- [x] Pack\n- [ ] Post cards' });

    expect(items).toMatchObject([
      { text: 'Pack', done: true },
      { text: 'Post cards', done: false },
    ]);
  });

  it('continues a long list of tasks on another checklist', async () => {
    const payloads = await parsePayloads({ text: '- [ ] Task\n'.repeat(51) });

    expect(payloads.map(({ items }) => items.length)).toEqual([50, 1]);
  });

  it('makes a weather card with the locality, not the address', async () => {
    const payloads = await parsePayloads({
      weather: { temperatureCelsius: 17.5, weatherCode: 'partly-cloudy' },
      location: { localityName: 'Porto', placeName: '12 Rua das Flores' },
    });

    expect(payloads).toMatchObject([{ place: 'Porto', tempC: 17.5, code: 2 }]);
  });

  it.each([
    ['empty_entry', {}],
    ['missing_photo', { photos: [{ md5: 'ab12' }] }],
    ['unsupported_attachment', { videos: [{}] }],
    ['invalid_entry', { creationDate: 'yesterday' }],
    ['invalid_entry', { timeZone: 'Nowhere/Land' }],
  ])('lists %s for the entry %j', async (reason, entry) => {
    expect((await parseFile(buildDayOneJson(entry))).skipped).toMatchObject([{ reason }]);
  });
});

describe('Day One ZIP', () => {
  it('finds photos by md5 and orders them as in the entry', async () => {
    const photos = [
      { md5: 'bb', orderInEntry: 1 },
      { md5: 'aa', orderInEntry: 0, type: 'jpeg' },
    ];
    const { cards, photosById } = await parseFile(
      zipSync({
        'Journal.json': strToU8(buildDayOneJson({ photos })),
        'photos/aa.jpeg': strToU8('first'),
        'photos/bb.png': strToU8('second'),
      }),
    );

    const contents = await Promise.all(
      cards[0].payload.mediaIds.map((id) => photosById.get(id).readBytes(ignoreProgress)),
    );

    expect(contents.map((bytes) => strFromU8(bytes))).toEqual(['first', 'second']);
  });

  it('reads every journal and ignores macOS metadata', async () => {
    const { cards } = await parseFile(
      zipSync({
        'Home.json': strToU8(buildDayOneJson({ uuid: 'A', text: 'Home' })),
        'Träume.json': strToU8(buildDayOneJson({ uuid: 'B', text: 'Dream' })),
        '__MACOSX/._Home.json': new Uint8Array([0, 5, 22, 255]),
      }),
    );

    expect(cards.map((card) => card.payload.text)).toEqual(['Home', 'Dream']);
  });
});
