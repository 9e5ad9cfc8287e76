import { payloadSchemas } from '@dayleaf/types';

import { useServices } from '../../../infrastructure/services';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/dates/date-format';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { CARD_APPEARANCES } from '../card-appearance';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { TIME_CARD_OPTIONS, type TimeCardType } from './time-card-options';

export function TimeEditor({ session }: CardEditorProps<TimeCardType>) {
  const { TimePicker } = useServices();
  const locale = useDeviceLocale();
  const { type, date } = session.target;
  const { editorTitle, defaultTime } = TIME_CARD_OPTIONS[type];
  const editor = useCardEditor({
    session,
    draftSchema: payloadSchemas[type],
    initialDraft: session.card?.payload ?? { time: defaultTime },
    parseDraft: (payload) => ({ payload }),
    getInitialSize: () => 'wide',
  });

  return (
    <CardEditorSheet editor={editor} title={editorTitle}>
      <TimePicker
        label={CARD_APPEARANCES[type].label}
        value={editor.draft.time}
        onChange={(time) => editor.updateDraft({ time })}
      />
      {type === 'bedtime' && (
        <Text variant="label" color="textSecondary" align="center">
          After midnight still counts as {formatDate(date, 'weekday', locale)} night.
        </Text>
      )}
    </CardEditorSheet>
  );
}
