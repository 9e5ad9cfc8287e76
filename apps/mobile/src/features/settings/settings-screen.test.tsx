import { act, fireEvent, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createFakeNotifications } from '../../../test/fakes/fake-notifications';
import { pressButton, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { addTestCard, openDeviceStore } from '../../../test/test-store';
import { readDeviceDate } from '../../shared/dates/today-store';

async function openSettings(notifications = createFakeNotifications()) {
  const services = { ...createTestServices(), notifications };
  await renderApp({ services, initialUrl: '/settings' });
  return services;
}

async function enableReminder() {
  await pressButton('Daily reminder, Off');
  await userEvent.press(await screen.findByRole('switch', { name: 'Remind me each day' }));
}

describe('Settings', () => {
  it('schedules reminders at the selected time', async () => {
    const { notifications } = await openSettings();

    await enableReminder();
    await fireEvent.changeText(await screen.findByLabelText('Reminder time'), '21:30');

    await waitFor(() => {
      const minutes = notifications.listScheduled().map(({ triggerAt }) => triggerAt.getMinutes());
      expect(new Set(minutes)).toEqual(new Set([30]));
    });
  });

  it('shows a denied notification permission', async () => {
    await openSettings(createFakeNotifications(() => 'denied'));

    await enableReminder();
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();

    await act(() => router.back());
    expect(await screen.findByText('Notifications are off')).toBeVisible();
  });

  it('passes the selected appearance to the system', async () => {
    const { setNativeAppearance } = await openSettings();

    await pressButton(/^Appearance/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('returns to an empty Today after the journal is erased', async () => {
    const services = createTestServices();
    const store = await openDeviceStore(services);
    await addTestCard(store, 'note', { date: readDeviceDate() });
    await renderApp({ services });
    await screen.findByRole('button', { name: /^Note: / });

    await act(() => router.push('/settings'));
    await pressButton('Erase journal');
    await pressButton('Erase everything');

    expect(await screen.findByText('Add your first card')).toBeVisible();
  });
});
