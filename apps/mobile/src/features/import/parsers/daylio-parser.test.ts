import { buildDaylioCsv, parseFile } from '../../../../test/test-archive';

const CSV = buildDaylioCsv(
  '2024-03-28,6:50 pm,rad,"swim | good meal ",Lake day,"Cold <b>water</b><br>Hot tea <3"',
  '2024-03-02,00:15,meh,,,',
);

describe('Daylio CSV', () => {
  it('turns a row into a mood, and a note of its title, text and activities', async () => {
    expect((await parseFile(CSV)).cards).toMatchObject([
      { date: '2024-03-02', payload: { level: 3 } },
      {
        date: '2024-03-28',
        payload: { text: 'Lake day\n\nCold water\nHot tea <3\n\nswim · good meal' },
      },
      { date: '2024-03-28', payload: { level: 5 } },
    ]);
  });

  it.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,,,\n')],
    ['a title row', `My moods; 2024\n\n${CSV}`],
    ['24-hour times with seconds', CSV.replace('6:50 pm', '18:50:00')],
    ['12-hour times', CSV.replace('00:15', '12:15\u202FAM')],
    ['day-first dates that one row proves', CSV.replace(/2024-03-(\d\d)/g, '$1.03.2024')],
    ['month-first dates that one row proves', CSV.replace(/2024-03-0?(\d+)/g, '3/$1/24')],
  ])('gives the same cards and ids with %s', async (_description, variant) => {
    expect(await parseFile(variant)).toEqual(await parseFile(CSV));
  });

  it('refuses an ambiguous date by its value and row', async () => {
    await expect(parseFile(buildDaylioCsv('01/02/2024,09:00,good,,,'))).rejects.toMatchObject({
      reason: 'ambiguous_date',
      userMessage: expect.stringContaining('“01/02/2024” in row 2'),
    });
  });

  it('applies the level assigned to a custom mood', async () => {
    const moodLevels = new Map([['cosy', 4]]);

    const { cards } = await parseFile(buildDaylioCsv('2024-03-02,09:00,cosy ,,,'), { moodLevels });

    expect(cards).toMatchObject([{ payload: { level: 4 } }]);
  });

  it('keeps two identical rows of the same minute', async () => {
    const row = '2024-03-02,09:00,good,,,';

    expect((await parseFile(buildDaylioCsv(row, row))).cards).toHaveLength(2);
  });

  it.each([
    ['unknown_mood', '2024-03-02,09:00,constructor,,,'],
    ['invalid_entry', '2024-02-30,09:00,good,,,'],
    ['invalid_time', '2024-03-02,25:00,good,,,'],
    ['future_date', '2031-03-02,09:00,good,,,'],
    ['empty_entry', '2024-03-02,09:00,,,,'],
  ])('lists %s for the row %s', async (reason, row) => {
    expect((await parseFile(`${CSV}\n${row}`)).skipped).toMatchObject([{ reason }]);
  });

  it.each([
    ['an unclosed quote', buildDaylioCsv('2024-03-02,09:00,good,,,"Cut sho'), 'row 2'],
    ['surplus cells', buildDaylioCsv('2024-03-02,09:00,good,,,Tea, then bed'), 'Row 2'],
    ['dates saved as numbers', buildDaylioCsv('45353,09:00,good,,,'), '“45353” in row 2'],
    ['a missing column', CSV.replace('time', 'clock'), '“time”'],
  ])('refuses %s and says where', async (_description, csv, location) => {
    await expect(parseFile(csv)).rejects.toMatchObject({
      reason: 'damaged',
      userMessage: expect.stringContaining(location),
    });
  });
});
