import { expect, test } from '../support/screenshotTest';

const pressButton = (page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Spares the software renderer a map that the Premium screen covers. */
const blankMap = (page) => page.route('**/map.html', (route) => route.fulfill({ body: '' }));

test('production banner', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await page.evaluate(() => fakes.AdSlot.showProductionBanner(true));
  await expect(page.getByText(t('premium.bannerMessage'))).toBeVisible();
  await capture('premium-banner');
});

test('offer', async ({ page, launchApp, capture, t }) => {
  await blankMap(page);
  await launchApp();
  await page.evaluate(() => fakes.billing.setAvailable(false));
  await pressButton(page, t('premium.removeAds'));
  await expect(page.getByText(t('premium.status.unavailable'))).toBeVisible();
  await capture('premium-store-unavailable');

  await page.evaluate(() => fakes.billing.setAvailable(true));
  await pressButton(page, t('common.retry'));
  await capture('premium-guest');

  await page.evaluate(() => fakes.network.setCondition('offline'));
  await page.getByRole('link', { name: t('premium.termsOfUse') }).scrollIntoViewIfNeeded();
  await capture('premium-offline-terms');
});

test('checkout that does not complete', async ({ page, server, launchApp, capture, t }) => {
  await blankMap(page);
  await launchApp({ rider: await server.registerRider() });
  await pressButton(page, t('premium.removeAds'));
  await capture('premium-offer');

  await pressButton(page, t('premium.subscribe'));
  await capture('premium-test-checkout');
  await pressButton(page, 'Cancel the checkout');
  await capture('premium-cancelled');

  await pressButton(page, t('premium.restore'));
  await capture('premium-nothing-to-restore');

  const { user } = await server.registerRider();
  await page.evaluate((accountId) => fakes.billing.addPurchase(accountId), user.purchaseAccountId);
  await pressButton(page, t('premium.restore'));
  await capture('premium-other-account');

  await page.evaluate(() => fakes.billing.addPurchase('not-a-uuid'));
  await pressButton(page, t('premium.restore'));
  await capture('premium-invalid-receipt');

  await pressButton(page, t('premium.subscribe'));
  await pressButton(page, 'Decline the card');
  await capture('premium-refused');
});

test('subscription', async ({ page, server, launchApp, capture, t }) => {
  await launchApp({ rider: await server.registerRider() });
  await pressButton(page, t('premium.removeAds'));
  await pressButton(page, t('premium.subscribe'));
  await pressButton(page, 'Leave the payment pending');
  await capture('premium-pending');

  await page.evaluate(() => {
    fakes.network.setCondition('serverError');
    fakes.billing.emitSubscriptionState('active');
  });
  await capture('premium-unverified');

  await page.evaluate(() => fakes.network.setCondition('online'));
  await pressButton(page, t('premium.checkAgain'));
  await expect(page.getByText(t('premium.activeTitle'))).toBeVisible();
  await capture('premium-active');

  await page.evaluate(() => fakes.billing.emitSubscriptionState('canceled'));
  await capture('premium-renewal-off');

  await page.evaluate(() => fakes.billing.emitSubscriptionState('past_due'));
  await capture('premium-past-due');

  await pressButton(page, t('common.close'));
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await capture('premium-profile-past-due');

  await page.getByRole('button', { name: t('profile.deleteData') }).click();
  await pressButton(page, t('deletion.continue'));
  await capture('deletion-confirmation-subscriber');
});

test('Google sign-in and deletion', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await pressButton(page, t('profile.guest.signIn'));
  await pressButton(page, t('google.signIn'));
  await capture('google-test-chooser');
  await pressButton(page, 'Fail the sign-in');
  await page.getByText(t('google.failed')).scrollIntoViewIfNeeded();
  await capture('google-failed');

  await pressButton(page, t('google.signIn'));
  await pressButton(page, 'ana@example.com');
  await page.getByRole('button', { name: t('profile.deleteData') }).click();
  await capture('deletion');

  await pressButton(page, t('deletion.continue'));
  await capture('deletion-confirmation');

  await page.evaluate(() => fakes.network.setCondition('serverError'));
  await pressButton(page, t('deletion.confirm'));
  await capture('deletion-failed');

  await page.evaluate(() => fakes.network.setCondition('online'));
  await pressButton(page, t('deletion.confirm'));
  await capture('deletion-done');

  await pressButton(page, t('profile.guest.signIn'));
  await pressButton(page, t('google.signIn'));
  await pressButton(page, 'ana@example.com');
  await page.getByText(t('auth.failure.account_disabled')).scrollIntoViewIfNeeded();
  await capture('google-account-disabled');
});
