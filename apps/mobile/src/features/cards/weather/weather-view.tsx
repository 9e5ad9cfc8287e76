import type { CardViewProps } from '../card-definition';
import { UnavailableConditions } from './unavailable-conditions';
import { WeatherConditions } from './weather-conditions';
import { hasConditions } from './weather-format';

export function WeatherView(props: CardViewProps<'weather'>) {
  const { card, size, width, height } = props;
  if (!hasConditions(card.payload)) return <UnavailableConditions {...props} />;
  return <WeatherConditions weather={card.payload} size={size} width={width} height={height} />;
}
