import { findOneWayStop } from '../support/contributions';
import { PASSWORD } from '../support/devServer';
import { DOWNTOWN, findBus39 } from '../support/cityRoutes';
import { expect, test } from '../support/screenshotTest';

test('a guest registers and reports', async ({ page, launchApp, index, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await launchApp({ routeId: findBus39(index).id, position: DOWNTOWN });
  await pressButton(t('report.type.boarded'));
  await capture('sign-in');

  await page.getByLabel(t('auth.email')).fill('regina@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill(PASSWORD);
  await pressButton(t('auth.signIn'));
  await expect(page.getByText(t('auth.failure.invalid_credentials'))).toBeVisible();
  await capture('sign-in-refused');

  await page.getByRole('radio', { name: t('auth.mode.register') }).click();
  await pressButton(t('auth.register'));
  await capture('register-invalid');

  await page.getByLabel(t('auth.displayName')).fill('Regina');
  await pressButton(t('auth.register'));
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('radio', { name: t('common.crowding.medium') }).click();
  await capture('report');

  await pressButton(t('report.send'));
  await expect(page.getByText(t('map.shareOfferTitle'))).toBeVisible();
  await capture('report-sent');

  await pressButton(t('map.dismissShareOffer'));
  await expect(page.getByRole('button', { name: t('report.type.saw_pass') })).toBeInViewport({
    ratio: 0.99,
  });
  await pressButton(t('report.type.saw_pass'));
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await pressButton(t('report.send'));
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await capture('report-rate-limited');
});

test('a report is refused', async ({ page, launchApp, server, index, t, capture }) => {
  const sendReport = () => page.getByRole('button', { name: t('report.send') }).click();
  const rider = await server.registerRider();
  await launchApp({
    rider,
    routeId: findBus39(index).id,
    position: { ...DOWNTOWN, lon: -100.305 },
  });
  await page.getByRole('button', { name: t('report.type.saw_pass') }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await sendReport();
  await capture('report-off-route');

  await page.evaluate(() => fakes.network.setCondition('serverError'));
  await sendReport();
  await capture('report-failed');

  await page.evaluate(() => fakes.location.setPosition({ accuracyM: 2000 }));
  await sendReport();
  await capture('report-imprecise');

  await page.evaluate(() => fakes.location.setPermission('foreground', 'blocked'));
  await sendReport();
  await capture('report-denied');
});

test('a report in the wrong direction', async ({ page, launchApp, server, index, t, capture }) => {
  const { routeId, position } = findOneWayStop(index);
  await launchApp({ rider: await server.registerRider(), routeId, position });
  await page.getByRole('button', { name: t('report.type.saw_pass') }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('button', { name: t('report.send') }).click();
  await expect(page.getByText(t('report.wrongDirection'))).toBeVisible();
  await capture('report-wrong-direction');
});
