import { FieldError } from '../../../shared/components/field-error';
import { useToday } from '../../../shared/dates/today-store';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { moodDraftSchema, parseMoodDraft } from './mood-draft';
import { MoodScale } from './mood-scale';
import { MoodTagPicker } from './mood-tag-picker';

export function MoodEditor({ session }: CardEditorProps<'mood'>) {
  const isToday = useToday() === session.target.date;
  const payload = session.card?.payload;
  const editor = useCardEditor({
    session,
    draftSchema: moodDraftSchema,
    initialDraft: { level: payload?.level ?? null, tag: payload?.tag ?? '' },
    parseDraft: parseMoodDraft,
    getInitialSize: () => 'small',
  });

  return (
    <CardEditorSheet editor={editor} title={isToday ? 'How did today feel?' : 'How did it feel?'}>
      <MoodScale
        selectedLevel={editor.draft.level}
        onSelect={(level) => editor.updateDraft({ level })}
      />
      <FieldError message={editor.errors.level} />
      <MoodTagPicker
        value={editor.draft.tag}
        error={editor.errors.tag}
        onChange={(tag) => editor.updateDraft({ tag })}
      />
    </CardEditorSheet>
  );
}
