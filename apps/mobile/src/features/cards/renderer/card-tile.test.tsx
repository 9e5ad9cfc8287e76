import { render, screen } from 'expo-router/testing-library';

import { buildCard } from '../../../../test/factories';
import { createSignedInServices } from '../../../../test/signed-in-services';
import { AppProviders } from '../../../application/app-providers';
import { createQueryClient } from '../../../application/query-client';
import { DEFAULT_ROW_TIMESTAMP } from '../../../infrastructure/journal/row-change';
import { buildItem } from '../checklist/checklist-draft';
import { CARD_SPANS } from '../grid/card-size';
import { getSpanLength } from '../grid/grid-metrics';
import { CardTile } from './card-tile';

const GRID_WIDTH = 358;
const INCLUDING_HIDDEN = { includeHiddenElements: true };
const CARDS = {
  checklist: buildCard('checklist', {
    payload: { items: [buildItem('item', 'Stretch')], appliedRoutineIds: [] },
  }),
  expense: buildCard('expense'),
  link: buildCard('link'),
  weather: buildCard('weather', {
    payload: { ...buildCard('weather').payload, lat: 43.26, lon: -2.93 },
  }),
};

async function renderCard(card, mode, size = 'full') {
  const span = CARD_SPANS[size];
  await render(
    <AppProviders
      services={await createSignedInServices()}
      queryClient={createQueryClient({ gcTime: Infinity })}
    >
      <CardTile
        card={{ ...card, ...span }}
        cardStyle="leaf"
        width={getSpanLength(span.w, GRID_WIDTH)}
        height={getSpanLength(span.h, GRID_WIDTH)}
        mode={mode}
      />
    </AppProviders>,
  );
  await screen.findByRole('img');
}

function listControls() {
  return screen.queryAllByRole(/button|checkbox/, INCLUDING_HIDDEN);
}

beforeEach(() => jest.useFakeTimers());

describe('CardTile', () => {
  it.each(['checklist', 'weather'])('gives an interactive %s card its control', async (type) => {
    await renderCard(CARDS[type], 'interactive');

    expect(listControls()).toHaveLength(1);
  });

  describe.each(['readOnly', 'print'])('in %s mode', (mode) => {
    it.each([
      ['checklist', 'Stretch'],
      ['expense', '€12.50'],
      ['link', 'example.com'],
      ['weather', 'Conditions unavailable'],
    ])('shows the %s card without controls', async (type, expectedText) => {
      await renderCard(CARDS[type], mode);

      expect(screen.getByText(expectedText, INCLUDING_HIDDEN)).toBeOnTheScreen();
      expect(listControls()).toEqual([]);
    });
  });

  it('omits the conflict label on a wide checklist, where it would cover the next item', async () => {
    await renderCard({ ...CARDS.checklist, conflictTexts: ['Swim'] }, 'interactive', 'wide');

    expect(screen.queryByText('Two versions', INCLUDING_HIDDEN)).toBeNull();
  });

  it.each([
    ['checklist', 'Stretch'],
    ['link', 'example.com'],
  ])('limits the title of a wide %s card to two lines', async (type, title) => {
    await renderCard(CARDS[type], 'readOnly', 'wide');

    expect(screen.getByText(title, INCLUDING_HIDDEN)).toHaveProp('numberOfLines', 2);
  });

  it('does not label a printed expense as private', async () => {
    await renderCard(CARDS.expense, 'print');

    expect(screen.queryByText('Only you', INCLUDING_HIDDEN)).toBeNull();
  });

  it.each(['note', 'mood'])('shows no time on a friend’s %s card', async (type) => {
    await renderCard(buildCard(type, { createdAt: DEFAULT_ROW_TIMESTAMP }), 'readOnly');

    expect(screen.queryByText(/\d:\d\d/, INCLUDING_HIDDEN)).toBeNull();
  });
});
