import { Appearance } from 'react-native';

import { setNativeAppearance } from './native-appearance';

describe('setNativeAppearance', () => {
  it.each([
    ['system', 'auto'],
    ['dark', 'dark'],
  ])('maps %s to the color scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    setNativeAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
