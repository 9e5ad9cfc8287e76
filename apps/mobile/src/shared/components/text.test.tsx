import { render, screen } from '@testing-library/react-native';

import { MaxFontScaleContext, SystemFontScaleContext, Text, type TextProps } from './text';

async function renderText({
  systemScale,
  containerMaxScale = 2,
  ...props
}: TextProps & { systemScale: number; containerMaxScale?: number }) {
  await render(
    <SystemFontScaleContext value={systemScale}>
      <MaxFontScaleContext value={containerMaxScale}>
        <Text style={{ fontSize: 10, lineHeight: 20 }} {...props}>
          Lunch
        </Text>
      </MaxFontScaleContext>
    </SystemFontScaleContext>,
  );
  return screen.getByText('Lunch');
}

describe('Text', () => {
  it.each([
    [0.5, { systemScale: 0.5 }],
    [2, { systemScale: 2 }],
    [1.5, { systemScale: 2, containerMaxScale: 1.5 }],
    [1.5, { systemScale: 2, maxFontSizeMultiplier: 1.5 }],
    [1, { systemScale: 2, allowFontScaling: false }],
  ])('scales the font size and the line height by %d for %j', async (expectedScale, options) => {
    expect(await renderText(options)).toHaveStyle({
      fontSize: 10 * expectedScale,
      lineHeight: 20 * expectedScale,
    });
  });

  it('is not scaled again by the platform', async () => {
    expect(await renderText({ systemScale: 2 })).toHaveProp('allowFontScaling', false);
  });
});
