import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, pressRadio, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { addTestCard, openDeviceStore } from '../../../test/test-store';
import { addCalendarDays } from '../../shared/dates/local-date';
import { readDeviceDate } from '../../shared/dates/today-store';

const TODAY = readDeviceDate();

async function renderWithCards(initialUrl, type, cards) {
  const services = createTestServices();
  const store = await openDeviceStore(services);
  for (const card of cards) await addTestCard(store, type, card);
  await renderApp({ services, initialUrl });
}

describe('History', () => {
  it('shows the month and year selected in the picker', async () => {
    await renderWithCards('/history', 'note', [{ date: '2001-03-15' }]);

    await pressButton(/choose a month/);
    await pressButton(/choose a year/);
    await pressRadio('2001');
    await pressRadio('March 2001');

    expect(await screen.findByText('2001 · 1 day kept')).toBeOnTheScreen();
  });
});

describe('Journey', () => {
  it('shows a separate total for each currency', async () => {
    const expenses = [
      ['0.10', 'EUR'],
      ['0.20', 'EUR'],
      ['680', 'JPY'],
      ['20', 'CNY'],
    ].map(([amount, currency]) => ({
      date: addCalendarDays(TODAY, -2),
      payload: { amount, currency, category: 'food', note: '' },
    }));

    await renderWithCards('/journey', 'expense', expenses);

    expect(await screen.findByText('EUR 0.30')).toBeOnTheScreen();
    expect(screen.getByText('JPY 680')).toBeOnTheScreen();
    expect(screen.getByText('CNY 20.00')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('offers to remove a filter that leaves no result', async () => {
    await renderWithCards('/search', 'note', [{ date: '2024-05-15' }]);

    await pressRadio('Links');
    await fireEvent.changeText(screen.getByLabelText('Search your journal'), 'balcony');
    await pressButton('Search all cards');

    expect(await screen.findByRole('button', { name: /Coffee on the balcony$/ })).toBeOnTheScreen();
  });
});
