import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { pressButton, pressRadio, renderApp } from '../../../test/render-app';

async function reopenDecorate() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull());
  await act(() => router.push('/decorate'));
}

describe('Decorate', () => {
  beforeEach(() => renderApp({ initialUrl: '/decorate' }));

  it('saves the background and the card style on Apply', async () => {
    await pressRadio('Sage dots');
    await pressRadio('Print');
    await pressButton('Apply');

    await reopenDecorate();

    expect(await screen.findByRole('radio', { name: 'Sage dots' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Print' })).toBeChecked();
  });

  it('discards the selection on Cancel', async () => {
    await pressRadio('Sage dots');
    await pressButton('Cancel');

    await reopenDecorate();

    expect(await screen.findByRole('radio', { name: 'Paper' })).toBeChecked();
  });

  it('shows a free user the upgrade prompt instead of saving a Pro background', async () => {
    await pressRadio('Midnight, Pro');
    await pressButton('Apply');
    await pressButton('Not now');
    await pressButton('Cancel');

    await reopenDecorate();

    expect(await screen.findByRole('radio', { name: 'Paper' })).toBeChecked();
  });
});
