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

  it('limits the title to one line if isTitleSingleLine is set', async () => {
    await render(<ListRow title="Wolfeschlegelstein" isTitleSingleLine />);

    expect(screen.getByText('Wolfeschlegelstein')).toHaveProp('numberOfLines', 1);
  });

  it('joins title and titleSuffix in the accessible name', async () => {
    await render(
      <ListRow
        title="Mara"
        titleSuffix="shared Friday"
        subtitle="9:41"
        trailing={null}
        onPress={jest.fn()}
      />,
    );

    expect(screen.getByRole('button')).toHaveAccessibleName('Mara shared Friday, 9:41');
  });
});
