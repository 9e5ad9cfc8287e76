import type { CardDefinition } from '../card-definition';
import { MoodEditor } from './mood-editor';
import { MOOD_LABELS } from './mood-labels';
import { MoodView } from './mood-view';

export const moodDefinition: CardDefinition<'mood'> = {
  View: MoodView,
  Editor: MoodEditor,
  describePayload: ({ level, tag }) => (tag ? `${MOOD_LABELS[level]} ${tag}` : MOOD_LABELS[level]),
};
