import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { buildBoxResponse } from '../../../test/box-fixture';
import { buildErrorResponse, createFakeApiServer } from '../../../test/fakes/fake-api-server';
import { createFakeBilling } from '../../../test/fakes/fake-billing';
import { pressButton, pressRadio, renderApp } from '../../../test/render-app';
import { createSignedInServices } from '../../../test/signed-in-services';
import { createTestServices } from '../../../test/test-services';
import { addTestCard, openDeviceStore } from '../../../test/test-store';
import { serverBilling } from '../../infrastructure/billing/server-billing';

const DATE = '2020-05-01';
const REMAINING_MS = 5 * 60_000;
const SUBSCRIBE_LABEL = 'Subscribe · €2.99 a month';

function buildExpiringProfile() {
  return { isPro: true, proUntil: new Date(Date.now() + REMAINING_MS).toISOString() };
}

function advanceToExpiry() {
  return act(() => jest.advanceTimersByTimeAsync(REMAINING_MS));
}

async function openRoute(href, options = {}) {
  await renderApp({ services: await createSignedInServices(options) });
  await screen.findByRole('tab', { name: 'Today' });
  await act(() => router.push(href));
}

async function openPhotoEditor(photoCount, options = {}) {
  const photoPicker = { pickPhotos: async () => ['picked.jpg'] };
  const services = await createSignedInServices({ photoPicker, ...options });
  const store = await openDeviceStore(services);
  const mediaIds = Array.from({ length: photoCount }, () => randomUUID());
  const card = await addTestCard(store, 'photo', { date: DATE, payload: { mediaIds } });
  const initialUrl = `/card-editor?type=photo&date=${DATE}&cardId=${card.id}`;
  await renderApp({ services, initialUrl });
}

async function openBoxList(names, options = {}) {
  const server = createFakeApiServer();
  const boxes = names.map((name) => ({ id: randomUUID(), name }));
  server.boxIds = boxes.map(({ id }) => id);
  server.routes['GET /boxes'] = (_request, profile) =>
    Response.json(boxes.map((box) => ({ ...buildBoxResponse([profile]), ...box })));
  await openRoute('/circle?segment=boxes', { server, ...options });
  await expectText(names[0]);
}

async function applyBackground(name) {
  await pressRadio(name);
  await pressButton('Apply');
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function purchaseFromPrompt() {
  await pressButton('See Pro');
  await pressButton(SUBSCRIBE_LABEL);
  await expectText('Welcome to Pro');
}

// Each test builds its profile from the real time, at which `renderApp` starts the fake clock.
afterEach(() => jest.useRealTimers());

describe('a purchase', () => {
  it('raises the photo limit of the open editor, which keeps its draft', async () => {
    await openPhotoEditor(9);
    await pressButton('Library');
    await expectText('10 of 10');
    await pressButton('Library');

    await purchaseFromPrompt();
    await pressButton('Library');

    await expectText('11 of 30');
  });

  it('raises the box limit', async () => {
    await openBoxList(['Flat 4B']);
    await pressButton('Start a box');

    await purchaseFromPrompt();
    await pressButton('Start a box');

    await expectText('Create box');
  });

  it('unlocks the background that Decorate is previewing', async () => {
    await openRoute('/decorate');
    await applyBackground('Midnight, Pro');

    await purchaseFromPrompt();

    expect(await screen.findByRole('radio', { name: 'Midnight' })).toBeChecked();
  });

  it('asks for sign-in first, and then returns to the Pro screen', async () => {
    await renderApp({ services: createTestServices(), initialUrl: '/settings' });
    await pressButton('Get Pro');

    await pressButton('Sign in to get Pro');
    await pressButton('Sign in with Google');
    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('button', { name: 'Manage Pro' })).toBeOnTheScreen();
  });

  it('requests no price while signed out', async () => {
    const billing = createFakeBilling();
    const getOffer = jest.spyOn(billing, 'getOffer');

    await renderApp({ services: createTestServices({ billing }), initialUrl: '/pro' });
    await expectText('Sign in to get Pro');

    expect(getOffer).not.toHaveBeenCalled();
  });

  it('is offered after a retry when the price failed to load', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getOffer').mockRejectedValueOnce(new Error('the store is unreachable'));
    await openRoute('/pro', { billing });

    await pressButton('Try again');

    await expectText(SUBSCRIBE_LABEL);
  });

  it.each([
    [409, 'purchase_pending', /waiting for approval/],
    [409, 'receipt_in_use', /another Dayleaf account/],
    [502, 'store_unavailable', /then tap Restore/],
  ])('grants nothing when the server responds %i %s', async (status, code, expectedMessage) => {
    const server = createFakeApiServer();
    server.routes['POST /billing/receipts'] = () => buildErrorResponse(status, code);
    await openRoute('/pro', { server });

    await pressButton(SUBSCRIBE_LABEL);

    await expectText(expectedMessage);
    await expectText('More room for your days');
  });
});

describe('Restore', () => {
  it.each([
    ['active', 'Pro is restored'],
    ['lapsed', 'Your Pro has ended'],
    [undefined, /no active subscription/],
  ])('reports a store subscription that is %s', async (restorableState, expectedMessage) => {
    await openRoute('/pro', { billing: createFakeBilling({ restorableState }) });

    await pressButton('Restore');

    await expectText(expectedMessage);
  });
});

describe('a lapse', () => {
  async function expireWithPhotos() {
    await openPhotoEditor(12, { profile: buildExpiringProfile() });
    await expectText('12 of 30');
    await advanceToExpiry();
  }

  async function expireWithBoxes() {
    await openBoxList(['Flat 4B', 'Book club'], { profile: buildExpiringProfile() });
    await advanceToExpiry();
  }

  async function expireWithProBackground() {
    await openRoute('/decorate', { profile: buildExpiringProfile() });
    await applyBackground('Midnight');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull());
    await advanceToExpiry();
  }

  it('keeps the photos above the free limit', async () => {
    await expireWithPhotos();

    await expectText('12 photos');
  });

  it('refuses another photo', async () => {
    await expireWithPhotos();

    await pressButton('Library');

    await expectText('More photos with Pro');
  });

  it('keeps the boxes above the free limit', async () => {
    await expireWithBoxes();

    expect(screen.getAllByText(/^(Flat 4B|Book club)$/)).toHaveLength(2);
  });

  it('refuses another box', async () => {
    await expireWithBoxes();

    await pressButton('Start a box');

    await expectText('More boxes with Pro');
  });

  it('keeps the Pro background of a board', async () => {
    await expireWithProBackground();

    await act(() => router.push('/decorate'));

    expect(await screen.findByRole('radio', { name: 'Midnight' })).toBeChecked();
  });

  it('refuses a Pro background for another board', async () => {
    await expireWithProBackground();

    await act(() => router.push(`/decorate?date=${DATE}`));
    await applyBackground('Midnight, Pro');

    await expectText('Every background with Pro');
  });
});

describe('the Pro status', () => {
  it.each([
    ['the server', { fetch: () => Promise.reject(new TypeError('Network request failed')) }],
    ['billing', { billing: { ...serverBilling, getStatus: () => Promise.reject(new Error()) } }],
  ])('applies until proUntil while %s is unreachable', async (_name, overrides) => {
    await openRoute('/pro', { profile: buildExpiringProfile(), ...overrides });
    await expectText(/^Active until/);

    await advanceToExpiry();

    await expectText('More room for your days');
  });

  it('continues after a renewal at proUntil', async () => {
    const server = createFakeApiServer();
    await openRoute('/pro', { server, profile: buildExpiringProfile() });
    await expectText(/^Renews on/);
    const proUntil = '2999-06-15T12:00:00.000Z';
    const subscription = { store: 'apple', status: 'active', currentPeriodEnd: proUntil, proUntil };
    server.routes['GET /billing/subscription'] = () => Response.json({ subscription });

    await advanceToExpiry();

    await expectText(/^Renews on .*2999/);
  });
});

describe('the production Billing', () => {
  it('reports the subscription that the server verified', async () => {
    await openRoute('/pro', { billing: serverBilling, profile: buildExpiringProfile() });

    await expectText(/^Renews on/);
  });

  it('reports that the store is unavailable, and offers no purchase', async () => {
    await openRoute('/pro', { billing: serverBilling });

    await pressButton('Restore');

    await expectText(/The store isn’t available/);
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });
});
