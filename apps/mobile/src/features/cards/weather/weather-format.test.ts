import { TEST_LOCALE } from '../../../../test/factories';
import { describeWeatherCode, formatTemperature } from './weather-format';

describe('formatTemperature', () => {
  it.each([
    [14.2, 'celsius', '14°'],
    [-0.3, 'celsius', '0°'],
    [-4.8, 'celsius', '−5°'],
    [14.2, 'fahrenheit', '58°'],
  ])('shows %d °C in %s as %s', (tempC, temperatureUnit, expected) => {
    expect(formatTemperature(tempC, { ...TEST_LOCALE, temperatureUnit })).toBe(expected);
  });
});

describe('describeWeatherCode', () => {
  it.each([
    [0, 'Clear'],
    [48, 'Fog'],
    [97, 'Storm'],
    [42, 'Unsettled'],
  ])('describes code %d as %s', (code, expected) => {
    expect(describeWeatherCode(code)).toBe(expected);
  });
});
