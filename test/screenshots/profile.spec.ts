import { completeTrip, sendReports } from '../support/earnPoints';
import { expect, test } from '../support/screenshotTest';

function getFirstStop(index, code: string) {
  const route = index.network.routes.find((candidate) => candidate.code === code);
  const [{ lat, lon }] = index.getDirectionStops(route.directions[0]);
  return { routeId: route.id, directionId: 0, lat, lon } as const;
}

test('the profile of a guest', async ({ page, capture, launchApp, t }) => {
  await launchApp();
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await capture('profile-guest');

  await page.getByRole('button', { name: t('profile.guide.title') }).click();
  await capture('profile-points-guide');
});

test('the profile of a new rider', async ({ page, capture, launchApp, server, t }) => {
  await launchApp({
    rider: await server.registerRider('María Fernanda de los Ángeles'),
    network: 'offline',
  });
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await capture('profile-offline');

  await page.evaluate(() => fakes.network.setCondition('online'));
  await expect(page.getByText(t('profile.history.emptyTitle'))).toBeVisible();
  await capture('profile-empty');

  await page.getByRole('button', { name: t('profile.name.title') }).click();
  await page.getByRole('textbox').fill('M');
  await page.getByRole('button', { name: t('profile.name.save') }).click();
  await capture('profile-name-invalid');
});

test('the profile of a premium contributor', async ({
  page,
  capture,
  index,
  launchApp,
  server,
  t,
}) => {
  const getServerTime = async () =>
    new Date((await server.guestApi.getLatestActivity()).serverTime);
  // 13:00 UTC is 7:00 in Monterrey, so that every contribution falls on one day.
  await server.advanceClock(((37 - (await getServerTime()).getUTCHours()) % 24) * 3600);
  const rider = await server.registerRider();
  await rider.api.submitPurchase({
    store: 'google_play',
    receipt: JSON.stringify({ id: rider.user.id }),
  });
  const [bus, otherBus, transmetro] = ['39', '214', 'TM'].map((code) => getFirstStop(index, code));
  for (const start of [bus, otherBus, transmetro, bus]) {
    await sendReports(server, rider, start, ['saw_pass', 'boarded']);
    await completeTrip(server, rider, start, start === bus ? 52 : 38);
  }
  await sendReports(server, rider, transmetro, ['saw_pass']);
  await page.clock.setSystemTime(await getServerTime());
  await launchApp({ rider });
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await capture('profile');

  await page.getByText(t('deletion.privacyNotice')).scrollIntoViewIfNeeded();
  await capture('profile-account');

  await page.getByRole('button', { name: t('profile.history.seeAll') }).click();
  await capture('profile-history');
});
