export const TIME_CARD_OPTIONS = {
  wakeup: { caption: 'Woke up', editorTitle: 'When did you wake up?', defaultTime: '07:00' },
  bedtime: { caption: 'Bedtime', editorTitle: 'When was bedtime?', defaultTime: '23:00' },
};

export type TimeCardType = keyof typeof TIME_CARD_OPTIONS;
