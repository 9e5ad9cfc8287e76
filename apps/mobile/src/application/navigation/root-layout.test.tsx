import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';

import { renderApp } from '../../../test/render-app';

jest.mock('expo-status-bar', () => ({
  ...jest.requireActual('expo-status-bar'),
  StatusBar: jest.fn(() => null),
}));

describe('RootLayout', () => {
  it('keeps the status bar at the top edge of a foldable iPhone', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Today' });

    expect(StatusBar.mock.lastCall[0]).toMatchObject({ verticalBarBehaviorIOS: 'disabled' });
  });
});
