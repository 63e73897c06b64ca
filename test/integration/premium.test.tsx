import { act, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import * as fakeBillingModule from '../../dev/adapters/fakeBilling';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { closeApp, launchApp, openTab, pressButton, server } from '../support/screenTest';

const isAdShown = () => screen.queryByText('Advertising space') !== null;

async function openPremium() {
  const rider = await server.registerRider();
  const app = await launchApp({ rider });
  await pressButton('Remove ads');
  await screen.findByText('$29.00');
  return { rider, app };
}

async function runCheckout(choice: string) {
  await pressButton('Subscribe');
  await pressButton(choice);
}

async function registerSubscriber(state: string) {
  const rider = await server.registerRider();
  const receipt = JSON.stringify({ id: rider.user.id, state });
  await rider.api.submitPurchase({ store: 'google_play', receipt });
  return rider;
}

async function payWhileServerFails(app) {
  await pressButton('Subscribe');
  app.network.setCondition('serverError');
  await pressButton('Pay with the test card');
  await screen.findByText(/Your payment is safe/);
}

test('acceptance check 11: a checkout with the test card hides the ad and shows the badge', async () => {
  await openPremium();

  await runCheckout('Pay with the test card');

  expect(await screen.findByText("You're Premium")).toBeOnTheScreen();
  await pressButton('Close');
  await screen.findByText('Profile');
  expect(isAdShown()).toBe(false);
  await openTab('Profile');
  expect(await screen.findByText('Premium')).toBeOnTheScreen();
});

test.each([
  ['Decline the card', /payment was declined/],
  ['Cancel the checkout', /You weren't charged/],
  ['Leave the payment pending', /payment is pending/],
])('"%s" grants nothing and says why', async (choice, expectedMessage) => {
  const { rider } = await openPremium();

  await runCheckout(choice);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect((await rider.api.getUser()).premiumUntil).toBeNull();
});

test('a pending payment becomes premium when the store confirms it', async () => {
  const { app } = await openPremium();
  await runCheckout('Leave the payment pending');
  await screen.findByText(/payment is pending/);

  act(() => app.billing.emitSubscriptionState('active'));

  expect(await screen.findByText("You're Premium")).toBeOnTheScreen();
});

test('an unverified purchase stays unfinished and cannot be bought twice', async () => {
  const { app } = await openPremium();

  await payWhileServerFails(app);

  expect(app.billing.finishedReceipts).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('an unverified purchase is retried on resume', async () => {
  const { app } = await openPremium();
  await payWhileServerFails(app);
  app.network.setCondition('online');

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  expect(await screen.findByText("You're Premium")).toBeOnTheScreen();
  expect(app.billing.finishedReceipts).toHaveLength(1);
});

test('an unverified purchase is retried at the next launch', async () => {
  const { rider, app } = await openPremium();
  await payWhileServerFails(app);
  await closeApp();
  jest.spyOn(fakeBillingModule, 'createFakeBilling').mockReturnValueOnce(app.billing);

  await launchApp({ rider });

  await waitFor(() => expect(isAdShown()).toBe(false));
});

test('restoring brings back an earlier purchase', async () => {
  const { rider, app } = await openPremium();
  app.billing.addPurchase(rider.user.purchaseAccountId);

  await pressButton('Restore purchases');

  expect(await screen.findByText("You're Premium")).toBeOnTheScreen();
});

test("restoring another account's purchase is refused", async () => {
  const { app } = await openPremium();
  app.billing.addPurchase((await server.registerRider()).user.purchaseAccountId);

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Ahí Viene account/)).toBeOnTheScreen();
});

test('an unavailable store offers a retry', async () => {
  const { billing } = await launchApp();
  billing.setAvailable(false);
  await pressButton('Remove ads');
  await screen.findByText(/store isn't available/);

  billing.setAvailable(true);
  await pressButton('Try again');

  expect(await screen.findByText('$29.00')).toBeOnTheScreen();
});

test('a guest signs in and returns to the offer', async () => {
  await launchApp();
  await pressButton('Remove ads');
  await screen.findByText('$29.00');

  await pressButton('Sign in to subscribe');
  await pressButton('Continue with Google');
  await pressButton('ana@example.com');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('premium hides the ad while offline', async () => {
  await launchApp({ rider: await registerSubscriber('active'), network: 'offline' });

  expect(isAdShown()).toBe(false);
});

test('a failed renewal keeps premium, and the profile says so', async () => {
  await launchApp({ rider: await registerSubscriber('past_due') });
  expect(isAdShown()).toBe(false);

  await openTab('Profile');

  expect(await screen.findByText(/You keep Premium until \w+ \d+\./)).toBeOnTheScreen();
});

test('a refund brings the ad back', async () => {
  await launchApp({ rider: await registerSubscriber('refunded') });

  expect(isAdShown()).toBe(true);
});

test("a subscriber's trip has the badge and no name on another rider's map", async () => {
  const target = { routeId: 'bus-39', directionId: 0 } as const;
  const subscriber = await registerSubscriber('active');
  await subscriber.api.startTrip({ ...target, ...SAMPLE_POINTS.nearBus39 });

  const { mapHost } = await launchApp(target);

  await waitFor(() => expect(mapHost.getScene().vehicles).toMatchObject([{ isPremium: true }]));
  expect(JSON.stringify(mapHost.getScene())).not.toContain(subscriber.user.displayName);
});
