import { DAY_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { recorded, storageWith } from './support/data';
import { installVoices } from './support/voices';

test('voice, Live Run, Summary and Home name one focus, which outlasts a relaunch and can be skipped', async ({
  app,
  page,
}) => {
  const spoken = await installVoices(page, ['en-GB']);
  await app.open();
  await expect(app.byId('focus')).toContainText(app.t('coach.noFocus'));
  await app.play('beginner');
  await app.start();
  await expect(app.byId('tip')).toBeVisible();
  await expect(app.byId('focus')).toBeVisible();
  const name = (await app.byId('focus').innerText()).match(/Focus: (.+)/)[1];
  await app.stop();
  await expect(app.byId('stats')).toBeVisible();
  await expect(app.byId('focus')).toContainText(name);
  expect((await spoken()).at(-1).text).toMatch(new RegExp(`^Score \\d+\\. ${name}:`));
  await page.reload();
  await expect(app.byId('focus')).toContainText(name);

  await app.byId('focus').click();
  await expect(app.byId('focus-card')).toContainText(name);
  await app.tap('coach.skip');
  await expect(app.byId('focus-card')).not.toContainText(name);
});

test('a run and its descent name their style, and a subscore opens to each side’s figures', async ({
  app,
}) => {
  await app.open();
  await app.play('beginner');
  await app.start();
  await expect(app.byId('tip')).toBeVisible();
  await app.stop();
  await expect(app.byId('style')).toHaveText(app.t('style.snowplough'));
  await app.byId('descent-row').click();
  await expect(app.byId('style')).toHaveText(app.t('style.snowplough'));
  await app.byId('subscore-edgeControl').click();
  const edge = app.byId('measurements').getByRole('group').first();
  const label = await edge.getAttribute('aria-label');
  const [, left, right] = label.match(/^Edge angle: Left (\d+)°, Right (\d+)°$/).map(Number);
  expect(right - left).toBeGreaterThanOrEqual(3);
});

test('deleting the only run takes its focus with it', async ({ app }) => {
  await app.open();
  await app.record('beginner', 100);
  await expect(app.byId('focus')).toContainText('Focus:');
  await app.tap('delete.action');
  await app.choose('Delete run');
  await expect(app.byId('focus')).toContainText(app.t('coach.noFocus'));
});

test('a drill is picked, runs on the next descent, and is marked as passed', async ({
  app,
  page,
}) => {
  await app.open();
  await app.byId('focus').click();
  await page.getByRole('button', { name: 'Metronome' }).click();
  await app.tap('drill.start');
  await expect(app.text('Start a run, lock the phone and ski.')).toBeVisible();
  await expect(app.byId('home-drill')).toContainText('It runs on your next descent.');
  await app.play('liftDay');
  await app.start();
  await expect(app.byId('drill')).toContainText(/[1-9]\d* of \d+ turns good/);
  await expect(app.byId('debrief')).toContainText('Drill passed');
  await app.byId('debrief').click();
  await expect(page.getByRole('button', { name: 'Metronome' })).toContainText('Passed');
});

test('an advanced drill leads a free skier to the Paywall', async ({ app, page }) => {
  await app.open();
  await app.byId('focus').click();
  await page.getByRole('button', { name: 'The tray' }).click();
  await app.tap('drill.unlock');
  await app.tap('pro.buy');
  await expect(app.button('drill.start')).toBeVisible();
});

test('Progress marks where the scales changed, and compares nothing across the mark', async ({
  app,
  page,
}) => {
  const days = await Promise.all(
    [
      [4, 90, 1],
      [3, 80, 1],
      [2, 60, 2],
      [1, 70, 2],
    ].map(([ago, score, scoreVersion]) =>
      recorded('eightTurns', NOON - ago * DAY_MS, { score, scoreVersion }),
    ),
  );
  await app.open({ stored: await storageWith(days) });
  await app.tab('Progress');
  await expect(
    page.getByRole('img', { name: 'Average score per day: from 60 to 70' }),
  ).toBeVisible();
  await expect(page.getByTestId('scale-mark')).toHaveCount(1);
  await expect(app.text(app.t('progress.scalesChanged'))).toBeVisible();
});

test.describe('on a 360 × 640 screen, in German', () => {
  // The simulator's panel takes the place of the status bar, and the height leaves out a home bar.
  test.use({ viewport: { width: 360, height: 640 - 10 } });

  async function expectAllInSight(app, remark, name) {
    await expect(app.byId(remark)).toBeVisible();
    await app.simulate('1×');
    await app.page.screenshot({ path: `test-results/screens/de-360/${name}.png` });
    const inSight = [
      app.page.getByRole('alert').first(),
      ...['live.speed', 'live.average'].map(app.figure),
      app.page.getByRole('group', { name: /^(Neues )?Max/ }).first(),
      app.byId(remark),
      app.button('live.mute'),
      app.button('live.stop'),
    ];
    for (const part of inSight) await expect(part).toBeInViewport({ ratio: 1 });
  }

  test('speeds, the tip, mute and Stop show without scrolling beside a banner', async ({ app }) => {
    await app.open({ settings: { language: 'de' } });
    await app.play('beginner', 20);
    await app.simulate(app.t('simulator.denyLocation'));
    await app.start();
    await expectAllInSight(app, 'tip', 'tip');
  });

  test('so does a debrief', async ({ app }) => {
    await app.open({ settings: { language: 'de' } });
    await app.play('liftDay', 20);
    await app.simulate(app.t('simulator.denyLocation'));
    await app.start();
    await expectAllInSight(app, 'debrief', 'debrief');
  });

  test('a short tap keeps the word on the stop button, and a time of hours fits on one line', async ({
    app,
    page,
  }) => {
    await app.open({ settings: { language: 'de' } });
    await app.play('steadySpeed', 1000);
    await app.start();
    await app.elapsed(3600);
    await app.simulate('1×');
    await app.tap('live.stop');
    await expect(app.button('live.stop')).toContainText(app.t('common.keepHolding'));
    await expect(app.button('live.stop')).toContainText(app.t('live.stop'));
    await page.screenshot({ path: 'test-results/screens/de-360/hours.png' });
    await expect(app.figure('run.time')).toBeInViewport({ ratio: 1 });
    expect((await app.figure('run.time').boundingBox()).height).toBeLessThan(30);
  });
});
