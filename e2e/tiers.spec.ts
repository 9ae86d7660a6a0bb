import { HOUR_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { recorded, storageWith } from './support/data';

const runsToday = async count =>
  storageWith(
    await Promise.all(
      [1, 2, 3].slice(0, count).map(i => recorded('eightTurns', NOON - i * HOUR_MS)),
    ),
  );

test('a store that refuses keeps the free tier and fall detection', async ({ app }) => {
  await app.open({ stored: await runsToday(3) });
  await app.simulate('Failure');
  await app.tap('home.start');
  await app.tap('pro.buy');
  await expect(app.text('Purchase unavailable, try again')).toBeVisible();
  await app.tap('home.watchOnly');
  await expect(app.text('Watching for falls. No run is being recorded.')).toBeVisible();
});

test('a purchase made there and then starts the run', async ({ app }) => {
  await app.open({ stored: await runsToday(3) });
  await app.tap('home.start');
  await app.tap('pro.buy');
  await expect(app.heading('screens.Live')).toBeVisible();
});

for (const [answer, meanwhile] of [
  ['Slow', 'Purchase unavailable, try again'],
  ['Pending', 'The purchase is awaiting approval'],
]) {
  test(`a ${answer.toLowerCase()} purchase unlocks when it goes through, and starts nothing`, async ({
    app,
  }) => {
    await app.open({ stored: await runsToday(3) });
    await app.tap('home.start');
    await expect(app.button('pro.buy')).toContainText(/\d/);
    await app.simulate(answer);
    await app.tap('pro.buy');
    await expect(app.text(meanwhile)).toBeVisible();
    await expect(app.figure('home.runsToday')).toHaveAccessibleName('Runs today: 3');
    await app.page.waitForTimeout(1000);
    await expect(app.button('home.start')).toBeVisible();
  });
}

test('a Paywall left open over midnight lets the run start', async ({ app, page }) => {
  await app.open({ stored: await runsToday(3) });
  await app.tap('home.start');
  await expect(app.text('You have used today’s 3 free runs')).toBeVisible();
  await page.clock.setSystemTime(NOON + 12 * HOUR_MS);
  await expect(app.text('It is a new day')).toBeVisible();
  await app.start();
});

test('a music link from release 1.0 does not lower a free score, and leads to Pro', async ({
  app,
  page,
}) => {
  await app.open({ settings: { musicLinkEnabled: true, musicBpm: 77 } });
  await app.record();
  const { run } = await recorded('carver', NOON);
  const score = Number((await app.figure('run.score').innerText()).trim());
  expect(Math.abs(score - run.score)).toBeLessThanOrEqual(2);
  await app.tap('common.back');
  await app.tab('Settings');
  await page.getByRole('checkbox', { name: 'Music rhythm link', checked: false }).click();
  await expect(app.heading('screens.Paywall')).toBeVisible();
});

test('buying Pro reveals the other subscores of a past run', async ({ app, page }) => {
  await app.open({ stored: await runsToday(1) });
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(page.getByTestId(/^subscore-/)).toHaveCount(2);
  await app.tap('summary.moreWithPro');
  await app.tap('pro.buy');
  await expect(app.byId('subscore-balance')).toContainText(/^Balance\d+/);
});

test('the counter resets at midnight while the app stays open', async ({ app, page }) => {
  await app.open({ stored: await runsToday(3) });
  await expect(app.figure('home.runsToday')).toContainText('3/3');
  await page.clock.setSystemTime(NOON + 12 * HOUR_MS);
  await expect(app.figure('home.runsToday')).toContainText('0/3');
  await app.start();
});
