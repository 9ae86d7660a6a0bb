import { replay } from '../src/lib/replay/replay';
import { SCENARIOS } from '../src/sim/scenarios';
import { DAY_MS, HOUR_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { DRIVE, recorded, recordedLaps, storageWith } from './support/data';

const MORNING = NOON - 3 * HOUR_MS;
const CLEAN = {};
const WOBBLY = { faults: ['unsteadyEdge', 'noisyBody'] };
const ELSEWHERE = { leanDeg: 16, skidDeg: 25, faults: ['weakLeft'] };
const descentsOf = ({ segments }) => segments.filter(({ kind }) => kind === 'descent');

async function openDay(app, records, settings = {}) {
  await app.open({ settings, stored: await storageWith(records) });
  await app.tab('History');
  await app.byId('day-row').first().click();
  await expect(app.byId('day-totals')).toBeVisible();
}

test('Home has today so far and the season, and a run from the future is not its last score', async ({
  app,
}) => {
  const today = await recordedLaps([WOBBLY, CLEAN], MORNING);
  const future = await recorded('beginner', NOON + 400 * DAY_MS);
  await app.open({ stored: await storageWith([today, future]) });
  const { score, verticalM } = today.run;
  const best = descentsOf(today)[1].score;
  await expect(app.figure('home.lastScore')).toHaveAccessibleName(`Last score: ${score}`);
  await expect(app.byId('today')).toContainText(
    `2 descents · ↓ ${verticalM} m · best score ${best}`,
  );
  await expect(app.byId('season-line')).toContainText('Season 2026/271 day · 2 descents');

  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(450);
  await app.simulate('1×');
  await app.tap('common.back');
  await expect(app.byId('today')).toContainText('4 descents');
});

test('the day marks its best descent and shows that the skier faded', async ({ app }) => {
  const day = await recordedLaps([CLEAN, CLEAN, WOBBLY, WOBBLY, ELSEWHERE, ELSEWHERE], MORNING);
  const scores = descentsOf(day).map(({ score }) => score);
  const best = Math.max(...scores);
  await openDay(app, [day]);
  await expect(app.figure('day.score')).toHaveAccessibleName(`Average score: ${day.run.score}`);
  await expect(app.byId('descent-row')).toHaveCount(6);
  await expect(app.byId('descent-row').filter({ hasText: 'Best score' })).toContainText(
    `${best}Score`,
  );
  await expect(app.byId('through')).toContainText('You faded as the day went on.');

  await app.byId('best-descent').click();
  await expect(app.figure('run.score')).toHaveAccessibleName(`Score: ${best}`);
  for (let number = scores.indexOf(best) + 2; number <= 6; number++) {
    await app.tap('descent.next');
    await expect(app.byId('step')).toHaveText(`Descent ${number} of 6`);
    await expect(app.figure('run.score')).toHaveAccessibleName(`Score: ${scores[number - 1]}`);
  }
  await expect(app.button('descent.next')).toBeDisabled();
  await expect(app.text(/^The left turns have \d+° less edge/)).toBeVisible();
});

test('a turn is one and the same in the list, the chart and the trace', async ({ app, page }) => {
  const day = await recordedLaps([{ ...WOBBLY, turns: 12, dropM: 60 }], MORNING);
  const least = Math.min(...day.turns.map(({ quality }) => quality));
  const worst = day.turns.findIndex(({ quality }) => quality === least) + 1;
  await openDay(app, [day]);
  await app.byId('descent-row').click();
  await app.byId('noted-turn').filter({ hasText: 'Worst turn' }).click();
  await expect(app.byId('reading').first()).toContainText(
    new RegExp(`^Turn ${worst} · .*quality\\s${least}\\s`),
  );
  await expect(app.byId('picked-spot')).toBeInViewport();

  await page.waitForTimeout(500);
  const spot = await app.byId('picked-spot').boundingBox();
  await page
    .getByRole('img', { name: 'The quality of each turn' })
    .tap({ position: { x: worst > 6 ? 80 : 280, y: 50 } });
  await expect(app.byId('reading').first()).not.toContainText(`Turn ${worst} ·`);
  await page.touchscreen.tap(spot.x + spot.width / 2, spot.y + spot.height / 2);
  await expect(app.byId('reading').first()).toContainText(`Turn ${worst} ·`);
});

test('the trace zooms and pans by touch, and then draws every point', async ({ app, page }) => {
  await openDay(app, [await recordedLaps(Array(8).fill(CLEAN), MORNING)]);
  const trace = page.getByRole('img', { name: 'The trace from above' });
  const lines = () =>
    trace.locator('path').evaluateAll(paths => paths.map(path => path.getAttribute('d')).join());
  const corners = async () => (await lines()).split('L').length;
  const scale = async () =>
    (await app.byId('scale-bar').boundingBox()).width /
    parseInt(await app.byId('scale').innerText());
  const [rough, far] = [await corners(), await scale()];

  await app.slide(
    trace,
    [
      [100, 120],
      [180, 120],
    ],
    [
      [40, 120],
      [240, 120],
    ],
  );
  await expect.poll(scale).toBeGreaterThan(1.3 * far);
  await expect.poll(corners).toBeGreaterThan(1.5 * rough);
  const [near, before] = [await scale(), await lines()];
  await app.slide(trace, [[140, 120]], [[100, 90]]);
  await expect.poll(lines).not.toBe(before);
  expect(await scale()).toBeCloseTo(near);

  await app.tap('map.all');
  await expect.poll(scale).toBeCloseTo(far);
  await app.tap('map.zoomIn');
  await expect.poll(scale).toBeCloseTo(2.5 * far, 1);
});

test('a piste is known again across days, takes a name, and sets then beside now', async ({
  app,
  page,
}) => {
  const then = await recordedLaps([WOBBLY, WOBBLY, ELSEWHERE, WOBBLY], MORNING - 380 * DAY_MS);
  const now = await recordedLaps([ELSEWHERE, CLEAN], MORNING);
  await openDay(app, [then, now]);
  await app.byId('descent-row').last().click();
  await expect(app.byId('standing')).toContainText('4th time here, your best score');

  await app.tap('piste.name');
  await page.getByRole('textbox').fill('<b>Red 7</b>');
  await app.tap('common.save');
  await expect(app.byId('title')).toHaveText('<b>Red 7</b>');
  await app.tap('compare.action');
  await app.byId('visit-row').last().click();
  const [before, after] = [descentsOf(then)[0].score, descentsOf(now)[1].score];
  await expect(app.figure('run.score')).toHaveAccessibleName(
    `Score: Earlier ${before}, Later ${after}`,
  );
  await app.byId('compared').first().click();
  await expect(app.byId('title')).toHaveText('<b>Red 7</b>');
  await expect(app.byId('standing')).toContainText(`1st time hereYour best is ${after}`);

  await app.tap('compare.action');
  await app.byId('day-row').first().click();
  await app.byId('descent-row').first().click();
  await expect(app.figure('run.score')).toHaveAccessibleName(
    `Score: Earlier ${before}, Later ${descentsOf(now)[0].score}`,
  );
});

test('a season holds one winter, its records open their descents, and old ones are in reach', async ({
  app,
}) => {
  const on = (date, ...techniques) => recordedLaps(techniques, Date.parse(`${date}T09:00Z`));
  const december = await on('2025-12-28', WOBBLY, CLEAN);
  const days = [december, await on('2026-01-03', WOBBLY), await on('2027-02-01', WOBBLY)];
  await app.open({ stored: await storageWith(days) });
  await app.tab('Progress');
  await app.byId('season-line').last().click();
  await expect(app.byId('season-totals')).toContainText(/^1Days skied1Descents/);
  await app.tap('season.earlier');
  await expect(app.byId('step')).toHaveText('Season 2025/26');
  await expect(app.byId('season-totals')).toContainText(/^2Days skied3Descents/);
  await expect(app.button('season.earlier')).toBeDisabled();
  await app.byId('record-score').click();
  await expect(app.byId('step')).toHaveText('Descent 2 of 2');
  await expect(app.figure('run.score')).toHaveAccessibleName(
    `Score: ${descentsOf(december)[1].score}`,
  );
});

test('corrections reach the sums and the exports, and can all be undone', async ({ app, page }) => {
  const stand = { kind: 'stand', seconds: 20 };
  const ski = { kind: 'ski', turns: 30 };
  const lift = { kind: 'lift', seconds: 200, riseM: 200 };
  const record = await recorded(
    [ski, stand, lift, stand, ski, stand, { kind: 'walk', seconds: 60 }, DRIVE],
    MORNING,
  );
  const [first] = descentsOf(record);
  const exported = async () => {
    await app.tap('common.back');
    await app.tap('summary.export');
    const { bytes } = await app.download(() => app.choose('JSON'));
    await app.tap('screens.Correct');
    return JSON.parse(bytes.toString()).run;
  };
  await page.setViewportSize({ width: 390, height: 1400 });
  await openDay(app, [record], { proUnlocked: true });
  await app.byId('run-row').click();
  await app.tap('screens.Correct');
  const whole = await exported();

  await app.byId('segment-row').filter({ hasText: 'Descent' }).last().click();
  await app.choose('In a vehicle');
  await expect(app.byId('sums')).toContainText(`1 descent · ↓ ${first.verticalM} m`);
  await page.getByRole('img', { name: 'Height over time' }).tap({ position: { x: 110, y: 60 } });
  await app.tap('correct.endHere');
  await expect.poll(async () => (await app.rows('segment-row')).at(-1)).toContain('Lift');
  const cut = await exported();
  expect(cut).toMatchObject({ descentCount: 1, score: first.score, turnCount: first.turnCount });
  expect(cut.points.length).toBeLessThan(whole.points.length / 2);

  await page.getByRole('button', { name: 'Undo the last of 2' }).click();
  await page.getByRole('button', { name: 'Undo the change' }).click();
  await expect(app.byId('sums')).toContainText('2 descents');
  expect(await exported()).toEqual(whole);
});

test('a day takes a name and a note, which stay text, are asked about, and can be undone', async ({
  app,
  page,
}) => {
  const [name, note] = ['=Powder & "sun"', '<script>alert(1)</script>\n},{"'];
  await openDay(app, [await recorded('carver', MORNING)], { proUnlocked: true });
  await app.tap('screens.DayNote');
  await page.getByRole('textbox', { name: 'Name of the day' }).fill(name);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await app.tap('common.close');
  await app.choose('Save');
  await expect(app.byId('day-note')).toHaveText(note);

  await app.tap('screens.DayNote');
  await page.getByRole('textbox', { name: 'Name of the day' }).fill('Slush');
  await app.tap('common.save');
  await expect(app.byId('day-totals')).toContainText('Slush');
  await app.tap('common.undo');
  await expect(app.byId('day-totals')).toContainText(name);

  await app.byId('run-row').click();
  await app.tap('summary.export');
  const { bytes } = await app.download(() => app.choose('JSON'));
  expect(bytes.toString()).toContain(JSON.stringify(note));
  await app.tap('delete.action');
  await app.choose('Delete run');
  await expect(app.text('Nothing is stored for this day.')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('Powder');
});

test('a day and a descent are shared as pictures that hold only pixels', async ({ app }) => {
  await openDay(app, [await recordedLaps([CLEAN, ELSEWHERE], MORNING)]);
  const share = async () => {
    await app.tap('screens.Share');
    await expect(app.byId('picture').getByTestId('sketch')).toBeVisible();
    const { name, bytes } = await app.download(() => app.tap('share.action'));
    const chunks = new Set();
    for (let at = 8; at < bytes.length; at += 12 + bytes.readUInt32BE(at)) {
      chunks.add(bytes.toString('latin1', at + 4, at + 8));
    }
    expect([...chunks].filter(type => type !== 'sRGB')).toEqual(['IHDR', 'IDAT', 'IEND']);
    expect(bytes.length).toBeGreaterThan(10_000);
    await app.tap('common.close');
    return name;
  };
  expect(await share()).toBe('day-20270213-0900.png');
  await app.byId('descent-row').first().click();
  expect(await share()).toBe('descent-20270213-0900.png');
});

test('a day in a hall has laps and heights, and no speed or trace', async ({ app }) => {
  const laps = await replay(SCENARIOS.indoorLaps(MORNING), { indoorDropM: 80 });
  await openDay(app, laps);
  await expect(app.byId('descent-row')).toHaveCount(laps.length);
  await expect(app.figure('run.maxSpeed')).toBeHidden();
  await app.byId('descent-row').last().click();
  await expect(app.byId('track').locator('svg text:first-child:not(g *)')).toHaveText([
    /Quality: left above/,
    /above the lowest point/,
  ]);
  await expect(app.byId('stats')).not.toContainText('speed');
});

test('a day on the mountain and in a hall draws the heights of each', async ({ app, page }) => {
  const laps = await replay(SCENARIOS.indoorLaps(NOON), { indoorDropM: 80 });
  await openDay(app, [await recorded('carver', MORNING), ...laps]);
  await expect(page.getByRole('img', { name: 'Height over time' })).toContainText([
    'above sea level',
    'above the lowest point',
  ]);
});

test('a double tap on Continue does not skip the page that says a fall can be missed', async ({
  app,
  page,
}) => {
  await app.open({ settings: null });
  const { x, y } = await app.button('common.continue').boundingBox();
  for (let tap = 0; tap < 3; tap++) {
    await page.touchscreen.tap(x + 20, y + 20);
    await page.waitForTimeout(120);
  }
  await expect(app.button('common.continue')).toBeEnabled();
  await expect(app.text(app.t('permissions.fallLimits'))).toBeInViewport();
});
