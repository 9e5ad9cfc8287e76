import type { CardDefinition } from '../card-definition';
import { NoteEditor } from './note-editor';
import { NoteView } from './note-view';

export const noteDefinition: CardDefinition<'note'> = {
  View: NoteView,
  Editor: NoteEditor,
  describePayload: ({ text }) => text,
};
