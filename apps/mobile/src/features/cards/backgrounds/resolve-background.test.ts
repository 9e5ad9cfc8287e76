import { backgrounds, colorsByScheme } from '@dayleaf/tokens';

import { resolveBackground } from './resolve-background';

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('resolveBackground', () => {
  it('resolves an unknown id to paper', () => {
    expect(resolveBackground('aurora', 'dark')).toEqual(resolveBackground('paper', 'dark'));
  });

  describe.each(['light', 'dark'] as const)('in the %s scheme', (scheme) => {
    it.each(backgrounds.map(({ id }) => id))('gives text on %s a contrast of 4.5', (id) => {
      const { color, contentScheme } = resolveBackground(id, scheme);
      const { textPrimary, textSecondary, accent } = colorsByScheme[contentScheme];

      const contrasts = [textPrimary, textSecondary, accent].map((textColor) =>
        calculateContrast(textColor, color),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    });
  });
});
