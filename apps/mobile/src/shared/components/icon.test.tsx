import { render } from '@testing-library/react-native';
import { SymbolView } from 'expo-symbols';
import { PixelRatio, Platform } from 'react-native';

import { Icon } from './icon';

jest.mock('expo-symbols', () => ({ SymbolView: jest.fn(() => null) }));

describe('Icon', () => {
  it('offsets the font scale that only Android applies to a symbol', async () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    await render(<Icon name="add" size={24} />);

    expect(SymbolView.mock.lastCall[0]).toMatchObject({
      size: Platform.OS === 'android' ? 12 : 24,
      style: { width: 24, height: 24 },
    });
  });
});
