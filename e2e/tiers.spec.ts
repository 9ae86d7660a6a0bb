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

test('a slow store times out, and its late success still starts the run', async ({ app, page }) => {
  await app.open({ stored: await runsToday(3) });
  await app.tap('home.start');
  await expect(app.button('pro.buy')).toContainText(/\d/);
  await app.simulate('Slow');
  await app.tap('pro.buy');
  await expect(page.getByRole('progressbar', { name: 'Waiting for the store' })).toBeVisible();
  await expect(app.text('Purchase unavailable, try again')).toBeVisible();
  await expect(app.heading('screens.Live')).toBeVisible();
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

test('indoor laps past the limit are not recorded, and the skier is told', async ({ app }) => {
  await app.open({ stored: await runsToday(2) });
  await app.play('indoorLaps', 100);
  await app.pick('Indoor');
  await app.tap('home.start');
  await app.pick('Other hall, 80');
  await app.start();
  await expect(app.text('Today’s free runs are used up')).toBeVisible();
  await expect(app.text('Watching for falls. No run')).toBeVisible();
  await app.hold('live.switchOff');
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveCount(3);
});

test('a lesson splits at lifts, survives a restart, compares, and stays out of the last score', async ({
  app,
  page,
}) => {
  await app.open({ settings: { proUnlocked: true } });
  await app.tap('screens.Session');
  await page.getByRole('textbox').fill('<b>&=1+1');
  await app.tap('session.begin');
  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(1020);
  await app.stop();
  await page.reload();
  await expect(app.button('home.continueSession')).toBeVisible();
  await expect(app.figure('home.runsToday')).toHaveAccessibleName('Runs today: 3');
  await expect(app.figure('home.lastScore')).toHaveAccessibleName('Last score: —');
  await app.tab('History');
  await expect(app.byId('session-row')).toContainText('<b>&=1+1');
  await app.byId('session-row').click();
  await expect(app.heading('screens.Session')).toBeVisible();
  await app.tap('session.compare');
  await expect(app.byId('delta-score')).toHaveText(/^ScoreFrom \d+ to \d+\+\d+$/);
  await app.pick('Thirds');
  await expect(app.byId('delta-edgeControl')).toContainText('+');
});
