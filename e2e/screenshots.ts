// Makes the pictures of the README and the guide, from simulated skiing: `npm run screenshots`.
import { DAY_MS, HOUR_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { recordedLaps, storageWith } from './support/data';
import { installVoices } from './support/voices';

const PHONE = { width: 390, height: 844 };
/** The simulator's bar, which a phone does not have. */
const BAR = 48;

/** Four pistes from one top, each as its metres east at a share of the way down. */
const PISTES = [
  share => 190 * Math.sin(Math.PI * share) - 250 * share,
  share => -170 * Math.sin(Math.PI * share) + 45 * Math.sin(3 * Math.PI * share) - 250 * share,
  share => 70 * Math.sin(2 * Math.PI * share) + 120 * share,
  share => -60 * Math.sin(3 * Math.PI * share) - 620 * share,
];
const HABITS = [
  ['unevenCadence', 'zShaped'],
  ['unsteadyEdge'],
  [],
  ['weakLeft'],
  [],
  ['noisyBody'],
];

/** `skill` runs from 0 to 1 through the month. */
const skiDay = (daysAgo, descents, skill) =>
  recordedLaps(
    Array.from({ length: descents }, (_, i) => ({
      bend: PISTES[(i + daysAgo) % PISTES.length],
      faults: HABITS[i % HABITS.length],
      leanDeg: 18 + 18 * skill + (i % 3),
      skidDeg: 26 - 22 * skill,
      speedMs: 6 + 2 * skill + 1.5 * (i % 4),
      turnS: 3,
      turns: 36 + 4 * (i % 3),
      dropM: 260,
    })),
    NOON - 3 * HOUR_MS - daysAgo * DAY_MS,
  );

test.use({ viewport: { ...PHONE, height: PHONE.height + BAR }, deviceScaleFactor: 2 });

test('the pictures', async ({ app, page }) => {
  const keep = async name => {
    await page.waitForTimeout(800);
    await page.screenshot({
      path: `docs/screenshots/${name}.png`,
      clip: { x: 0, y: BAR, ...PHONE },
    });
  };
  const days = [];
  for (const day of [
    [27, 3, 0],
    [26, 4, 0.2],
    [20, 2, 0.3],
    [13, 5, 0.55],
    [7, 4, 0.5],
    [6, 3, 0.8],
    [0, 8, 0.9],
  ]) {
    days.push(await skiDay(...day));
  }
  await installVoices(page, ['en-GB']);
  await app.open({ settings: { proUnlocked: true }, stored: await storageWith(days) });

  await app.tab('Progress');
  await keep('progress');
  await app.tab('History');
  await keep('history');
  await app.byId('day-row').first().click();
  await keep('day');
  await app.byId('descent-row').first().click();
  await page
    .getByRole('img', { name: 'The quality of each turn' })
    .tap({ position: { x: 170, y: 50 } });
  await app.tap('map.zoomIn');
  await app.byId('track').evaluate(card => {
    card.style.scrollMarginTop = '12px';
    card.scrollIntoView();
  });
  await keep('descent-trace');
  await app.tap('common.back');
  await app.tap('common.back');

  await app.tab('Home');
  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(260);
  await app.simulate('20×');
  await app.elapsed(500);
  await app.simulate('1×');
  await keep('live');
  await app.tap('simulator.injectFall');
  await expect(app.byId('position')).toBeVisible({ timeout: 45_000 });
  await keep('alert-unanswered');
  await app.tap('alert.ok');
  await app.stop();
  await app.tap('common.back');
  await keep('home');
});
