import { render, screen } from '@testing-library/react-native';

import { ListRow } from './list-row';
import { SystemFontScaleContext } from './text';

async function renderTitleColumn(fontScale: number) {
  await render(
    <SystemFontScaleContext value={fontScale}>
      <ListRow title="Appearance" value="System" />
    </SystemFontScaleContext>,
  );
  return screen.getByText('Appearance').parent;
}

describe('ListRow', () => {
  it('shows the value beside the title at the default text size', async () => {
    expect(await renderTitleColumn(1)).not.toContainElement(screen.getByText('System'));
  });

  it('shows the value below the title at a large text size', async () => {
    expect(await renderTitleColumn(2)).toContainElement(screen.getByText('System'));
  });
});
