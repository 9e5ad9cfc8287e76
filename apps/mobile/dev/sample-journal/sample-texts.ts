import type { ExpenseCategory } from '@dayleaf/types';

export const SHORT_NOTES = [
  'Made it to the top for sunrise',
  'Long call with Mum. All is well.',
  'The sourdough finally rose!',
  'Herons on the river again',
  'Finished the book on the tram',
  'Rain all day. Soup, socks, radio.',
  'Ran five kilometres without stopping',
  'A new leaf on the fig tree',
  'Crème brûlée at Café Iruña',
  'Slept badly. Early night tonight.',
  'Jon got the job!',
  'Nothing much, in the best way',
];

export const LONG_NOTES = [
  'Took the long way home by the river and had the whole path to myself.',
  'Mara came for dinner and stayed until one. We never got to the film.',
  'Paddled out before the wind came up. The lake was like glass.',
  'The talk went better than I feared. Note to self: breathe, then speak.',
  'The man at the market slipped two extra plums into the bag and winked.',
  'Got lost in the old town and found a shop that only sells maps.',
  'One of those days when nothing works. A walk helped more than I expected.',
  'Grandad’s tortilla, third attempt. Closer. It needs more onion and more time.',
  'Swam at the lighthouse. Freezing for ten seconds, then wonderful.',
  'Painted the kitchen wall green. The cat now has a green tail.',
  'Ines taught me three chords, which turns out to be most songs.',
  'Train to the coast with no plan. Ate chips on the harbour wall.',
  'Cleared my desk and found the letter I thought I had lost in the move.',
  'Someone was practising the cello with the window open. Missed my bus to listen.',
];

export const TASKS = [
  'Water the plants',
  'Call Grandad',
  'Book the dentist',
  'Post the parcel',
  'Fix the bike light',
  'Buy oat milk',
  'Reply to Ines',
  'Pay the rent',
  'Return the books',
];

/** `moodWeight` is how much more likely the routine is to be done for each mood level. */
export const ROUTINES = [
  { text: 'Stretch', moodWeight: 0.2 },
  { text: 'Read 10 pages', moodWeight: 0.06 },
];

export const MOOD_TAGS = ['☕', '🌿', '🎉', '📚', '🏃', '😴'];

export const LINKS = [
  { url: 'https://example.com/river-paths', title: 'The quietest river paths' },
  { url: 'https://example.org/lemon-cake', title: 'A one-bowl lemon cake' },
  { url: 'https://example.net/night-trains', title: 'Europe by night train' },
  { url: 'https://example.com/repotting', title: 'When to repot a houseplant' },
  { url: 'https://example.net/birdsong', title: 'Learn five birds by ear' },
  { url: 'https://example.com/slow-mornings', title: 'In praise of slow mornings' },
  { url: 'https://example.org/bike-repair', title: 'Mend a puncture in minutes' },
  { url: 'https://example.net/cello-suites', title: 'The cello suites, live' },
  { url: 'https://example.com/winter-stars', title: 'What to see in the winter sky' },
  { url: 'https://example.org/sketching', title: 'Sketching for beginners' },
];

export const EXPENSES: { category: ExpenseCategory; note: string; euroAmount: number }[] = [
  { category: 'food', note: 'Lunch', euroAmount: 13 },
  { category: 'food', note: 'Coffee', euroAmount: 3 },
  { category: 'food', note: 'Pintxos', euroAmount: 16 },
  { category: 'groceries', note: 'Market', euroAmount: 34 },
  { category: 'transport', note: 'Tram', euroAmount: 4 },
  { category: 'home', note: 'Flowers', euroAmount: 9 },
  { category: 'shopping', note: 'Bookshop', euroAmount: 22 },
  { category: 'fun', note: 'Kayak on the river', euroAmount: 48 },
  { category: 'health', note: 'Pharmacy', euroAmount: 8 },
];

export const HOME = { place: 'Bilbao', currency: 'EUR', unitsPerEuro: 1 };

export const DESTINATIONS = [
  { place: 'Edinburgh', currency: 'GBP', unitsPerEuro: 0.85 },
  { place: 'Kyōto', currency: 'JPY', unitsPerEuro: 160 },
  { place: 'Tromsø', currency: 'NOK', unitsPerEuro: 11.5 },
];

export type SampleLocation = typeof HOME;
