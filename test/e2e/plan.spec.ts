import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { expect, test } from '../support/browserTest';
import { createRecentPointsStorage } from '../support/recentPoints';

const { transferOrigin, transferDestination, nearBus39 } = SAMPLE_POINTS;

test('acceptance check 9: a one-transfer option shows both legs, the summed fare and the payment methods', async ({
  page,
  launchApp,
}) => {
  await launchApp({
    position: transferOrigin,
    storage: createRecentPointsStorage(transferDestination),
  });
  await page.getByRole('tab', { name: 'Plan' }).click();

  await page.getByRole('button', { name: /^Near / }).click();

  const option = page.getByRole('button', { name: '1 transfer' });
  for (const text of ['39', '214', '$34.00', 'Me Muevo', 'QR']) {
    await expect(option.getByText(text, { exact: true })).toBeVisible();
  }
});

test('dragging the map moves the picked point', async ({ page, launchApp }) => {
  await launchApp({ position: nearBus39 });
  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByText('Near Juárez / Washington')).toBeVisible();
  await page
    .frameLocator('iframe')
    .last()
    .locator('body[aria-busy=false]')
    .waitFor({ state: 'attached' });

  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(100, 550, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Go here' }).click();

  await expect(
    page.getByRole('button', { name: /^Destination: Near (?!Juárez \/ Washington)/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Direct' }).first()).toBeVisible();
});
