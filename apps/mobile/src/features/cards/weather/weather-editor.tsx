import { useEffect, useEffectEvent, useState } from 'react';

import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { IconButton } from '../../../shared/components/icon-button';
import { TextField } from '../../../shared/components/text-field';
import { useToday } from '../../../shared/dates/today-store';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { useWeatherLookup } from './use-weather-lookup';
import { WeatherCodePicker } from './weather-code-picker';
import {
  EMPTY_WEATHER,
  getWeatherSize,
  parseWeatherDraft,
  weatherDraftSchema,
} from './weather-draft';
import { WeatherLookupStatus } from './weather-lookup-status';

export function WeatherEditor({ session }: CardEditorProps<'weather'>) {
  const { card, target } = session;
  const isSignedIn = useIsSignedIn();
  const today = useToday();
  const lookup = useWeatherLookup(target.date);
  const [baseWeather, setBaseWeather] = useState(card?.payload ?? EMPTY_WEATHER);
  const editor = useCardEditor({
    session,
    draftSchema: weatherDraftSchema,
    initialDraft: {},
    parseDraft: (draft) => parseWeatherDraft(draft, baseWeather),
    getInitialSize: getWeatherSize,
  });
  const weather = { ...baseWeather, ...editor.draft };

  // The device may be somewhere else than it was on a past day, so only today starts by itself.
  const startAutomaticLookup = useEffectEvent(() => {
    if (card || !isSignedIn || target.date !== today) return;
    lookup.start((edits) => setBaseWeather((current) => ({ ...current, ...edits })));
  });
  useEffect(() => startAutomaticLookup(), []);

  /** Replaces the current place, but not one that is typed while the lookup runs. */
  function startManualLookup(): void {
    const initialPlace = editor.draft.place;
    lookup.start((edits) =>
      editor.updateDraft(({ place }) => (place === initialPlace ? edits : { ...edits, place })),
    );
  }

  function retryLookup(): void {
    lookup.start((edits) =>
      editor.updateDraft(({ place }) => (place ? { ...edits, place } : edits)),
    );
  }

  return (
    <CardEditorSheet editor={editor} title="Weather">
      <TextField
        label="Place"
        placeholder="Where were you?"
        icon="location"
        autoCapitalize="words"
        returnKeyType="done"
        value={weather.place}
        error={editor.errors.place}
        onChangeText={(place) => editor.updateDraft({ place })}
        trailing={
          <IconButton
            icon="myLocation"
            iconSize={20}
            label="Use my location"
            color="accent"
            disabled={lookup.isPending}
            onPress={startManualLookup}
          />
        }
      />
      <WeatherLookupStatus weather={weather} lookup={lookup} onRetry={retryLookup} />
      <WeatherCodePicker code={weather.code} onChange={(code) => editor.updateDraft({ code })} />
    </CardEditorSheet>
  );
}
