import { expect, test } from '../support/browserTest';
import { PASSWORD } from '../support/devServer';

test('acceptance check 11: a checkout with the test card hides the ad and shows the badge', async ({
  page,
  server,
  launchApp,
}) => {
  await launchApp({ rider: await server.registerRider() });
  await expect(page.getByText('Advertising space')).toBeVisible();

  await page.getByRole('button', { name: 'Remove ads' }).click();
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await page.getByRole('button', { name: 'Pay with the test card' }).click();
  await expect(page.getByText("You're Premium")).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('Advertising space')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
});

test('acceptance check 12: deletion signs out, and signing in again says "account disabled"', async ({
  page,
  server,
  launchApp,
}) => {
  const rider = await server.registerRider();
  await rider.api.addFavourite('bus-39');
  await launchApp({ rider });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete for good' }).click();
  await expect(page.getByText(/remove your data within 30 days/)).toBeVisible();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(rider.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('Account disabled. Deletion of its data was requested.'),
  ).toBeVisible();
});
