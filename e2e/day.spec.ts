import { expect, test } from './support/app';
import { installVoices } from './support/voices';

const A_WHILE = { timeout: 120_000 };
const SCORED =
  /^\d\d\d:\d\d · \d+ turns↓\s\d+\sm · [\d.]+\sk?m · Max\s\d+\skm\/h(.Best score)?\d+Score/;

test('one Start records a whole day as two runs of scored descents, and the bus ends it', async ({
  app,
  page,
}) => {
  const spoken = await installVoices(page, ['en-GB']);
  await app.open({ settings: { verbosity: 'off' } });
  await app.play('wholeDay', 100);
  await app.start();
  await expect(app.text(app.t('notify.resumed'))).toBeVisible(A_WHILE);
  await app.simulate('20×');
  await expect(app.byId('now')).toHaveText('Descent 5', A_WHILE);
  await expect(app.text(app.t('notify.resumed'))).toBeHidden();
  await app.simulate('1000×');
  await expect(app.text(app.t('notify.droveAway'))).toBeVisible(A_WHILE);
  await expect(app.text('Recording and fall detection are off.')).toBeVisible();
  await expect(app.byId('today')).toContainText('6 descents');
  const autoStopped = `${app.t('notify.autoStopped')} ${app.t('notify.staysOn')}`;
  expect((await spoken()).map(({ text }) => text)).toEqual([
    autoStopped,
    app.t('notify.resumed'),
    autoStopped,
    app.t('notify.droveAway'),
  ]);

  await app.tap('common.back');
  await expect(app.figure('home.runsToday')).toContainText('2/3');
  await expect(app.figure('home.lastScore')).toHaveAccessibleName(/: [89]\d$/);
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveText([/2 descents/, /4 descents/]);
  await app.byId('run-row').first().click();
  await expect(app.byId('descent-row')).toHaveText([SCORED, SCORED]);
  await app.tap('common.back');
  await app.byId('run-row').last().click();
  await expect(app.byId('descent-row')).toHaveText(Array(4).fill(SCORED));
  await app.byId('descent-row').last().click();
  await expect(app.byId('step')).toHaveText('Descent 4 of 6');
  await expect(app.byId(/^subscore-/)).toHaveText([/^Edge control\d+/, /^Turn quality\d+/]);
});

test('Live Run names the lift and the next descent, beside the run’s sums', async ({ app }) => {
  await app.open();
  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(260);
  await app.simulate('20×');
  await expect(app.byId('now')).toHaveText('Lift');
  await expect(app.page.getByRole('group', { name: 'Turns, Descent 1: 56' })).toBeVisible();
  await expect(app.byId('now')).toHaveText('Descent 2');
  await expect(app.page.getByRole('group', { name: /^Turns, Descent 2: \d/ })).toBeVisible();
  await expect(app.figure('run.turnCount')).toHaveAccessibleName(/^Turns: [6-9]\d$/);
});

test.describe('after ten minutes without motion', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.play('eightTurns', 1000);
    await app.start();
    await expect(app.byId('now')).toHaveText('Waiting');
    await app.simulate('1×');
  });

  test('the run is saved, and Stop leads to its summary', async ({ app }) => {
    await expect(app.text('Run ended after 10 minutes')).toBeVisible();
    await expect(app.byId('run-row')).toContainText('8 turns');
    await app.stop();
    await expect(app.figure('run.time')).toHaveAccessibleName(/^Time: 0:[23]\d$/);
    await expect(app.button('live.status.waiting')).toBeHidden();
  });

  test('falls are still watched, and Start begins the next run at once', async ({ app, page }) => {
    await app.tap('common.back');
    await expect(app.button('live.status.waiting')).toBeVisible();
    await expect(app.button('home.watchOnly')).toBeHidden();
    await app.tap('simulator.injectFall');
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await app.tap('alert.ok');
    await app.start();
    await app.elapsed(1);
  });
});

test('without location a day still has scored descents, and shows no zero for the rest', async ({
  app,
}) => {
  await app.open();
  await app.simulate('Location denied');
  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(1020);
  await expect(app.figure('run.distance')).toHaveAccessibleName('Distance: —');
  await app.stop();
  await expect(app.byId('stats')).toContainText(/—Distance.*—Max speed—Average speed/);
  await expect(app.byId('descent-row')).toHaveText(
    Array(3).fill(/turns↓\s\d{3}\sm(.Best score)?\d+Score/),
  );
  await app.tap('common.back');
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveText(/3 descents · \d+ turns↓\s\d{3}\sm$/);
});
