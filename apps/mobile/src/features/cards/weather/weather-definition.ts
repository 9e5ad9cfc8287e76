import type { CardDefinition } from '../card-definition';
import { WeatherEditor } from './weather-editor';
import { describeWeather } from './weather-format';
import { WeatherView } from './weather-view';

export const weatherDefinition: CardDefinition<'weather'> = {
  View: WeatherView,
  Editor: WeatherEditor,
  describePayload: describeWeather,
  hasInlineControls: true,
};
