import type { ApiSchemas, CardContent } from '@dayleaf/types';

import type { SamplePictureName } from './sample-commands';

export interface SampleFriend {
  /** A test login, so that a second device can sign in as this friend. */
  name: string;
  pictures: SamplePictureName[];
  reaction: ApiSchemas['ReactionRequest']['emoji'];
  /** One for each shared day, newest day first. */
  comments: string[];
  boxCards: CardContent[];
}

export const SAMPLE_BOX_NAME = 'Flat 4B';

/** The first friend owns the box. A friend without `boxCards` is not a member. */
export const SAMPLE_FRIENDS: SampleFriend[] = [
  {
    name: 'Mara',
    pictures: ['coast', 'sunrise'],
    reaction: '❤️',
    comments: ['This looks like a really good day.', 'Save me a seat next time!'],
    boxCards: [
      { type: 'mood', payload: { level: 5, tag: null } },
      { type: 'wakeup', payload: { time: '06:50' } },
      { type: 'bedtime', payload: { time: '23:20' } },
      { type: 'spending', payload: { amount: '18.40', currency: 'EUR' } },
      { type: 'note', payload: { text: 'Soup at eight. Someone bring bread!' } },
    ],
  },
  {
    name: 'Jon',
    pictures: ['forest', 'lake'],
    reaction: '👏',
    comments: ['Where was that photo taken?'],
    boxCards: [
      { type: 'mood', payload: { level: 3, tag: null } },
      { type: 'wakeup', payload: { time: '08:15' } },
    ],
  },
  { name: 'Ines', pictures: ['plant', 'city'], reaction: '🤗', comments: [], boxCards: [] },
];
