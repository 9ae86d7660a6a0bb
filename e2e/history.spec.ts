import { unzipSync } from 'fflate';

import { DAY_MS, HOUR_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { DRIVE, gpxOf, recorded, storageWith } from './support/data';

const threeRuns = async () => [
  await recorded('beginner', NOON - 10 * DAY_MS),
  await recorded('eightTurns', NOON - 2 * HOUR_MS),
  await recorded('carver', NOON - HOUR_MS),
];

async function swipeLeft(page, row) {
  const { y, height } = await row.boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, x) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x ? [{ x, y: y + height / 2 }] : [],
    });
  await touch('touchStart', 340);
  for (let x = 320; x >= 140; x -= 20) await touch('touchMove', x);
  await touch('touchEnd');
}

test('History groups by day, newest first; a swipe deletes after asking, and gives no run back', async ({
  app,
  page,
}) => {
  await app.open({ stored: await storageWith(await threeRuns()) });
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveText([/11:00/, /10:00/, /12:00/]);
  await expect(app.text(/Wed,? 3 Feb 2027/)).toBeVisible();
  await swipeLeft(page, app.byId('run-row').first());
  await app.choose('Delete run');
  await expect(app.byId('run-row')).toHaveCount(2);
  await expect(app.byId('run-row').filter({ hasText: '11:00' })).toHaveCount(0);
  await app.tab('Home');
  await expect(app.figure('home.runsToday')).toContainText('2/3');
});

test('Run Summary lists descents, follows a drag, and deletes after asking', async ({
  app,
  page,
}) => {
  await app.open({
    settings: { units: 'imperial' },
    stored: await storageWith([await recorded('liftDay', NOON)]),
  });
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(app.byId('descent-row')).toHaveText([/ft.*mph/, /mph/, /mph/]);
  await page.getByRole('img', { name: 'Speed over time' }).tap({ position: { x: 50, y: 80 } });
  await expect(app.byId('reading')).toHaveText(/^\d:\d\d · \d+\smph/);
  await expect(app.byId('picked-spot')).toBeVisible();
  await app.tap('delete.action');
  await app.choose('Delete run');
  await expect(app.text('No runs yet')).toBeVisible();
});

test('a drive adds nothing to a run and stays off its speed axis, and alone is no descent', async ({
  app,
  page,
}) => {
  const skied = [
    { kind: 'ski', turns: 30 },
    { kind: 'stand', seconds: 10 },
    { kind: 'walk', seconds: 60 },
  ];
  const runs = [await recorded([DRIVE], NOON - HOUR_MS), await recorded([...skied, DRIVE], NOON)];
  await app.open({ stored: await storageWith(runs) });
  await expect(app.figure('home.runsToday')).toContainText('1/3');
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveText([/30 turns\d{3}\sm/, /No descent/]);
  await app.byId('run-row').first().click();
  await expect(page.getByRole('img', { name: /Max 3\d\skm\/h/ })).toContainText(
    /^km\/h010203040\D*0:00/,
  );
  await expect(app.text('In a vehicle')).toBeVisible();
  await app.tap('common.back');
  await app.byId('run-row').last().click();
  await expect(app.text('No descent was found')).toBeVisible();
});

test('Progress charts a period with two days, and hints at one without', async ({ app, page }) => {
  const runs = await threeRuns();
  const unscored = await recorded('carver', NOON - 3 * HOUR_MS, { score: null, subscores: null });
  await app.open({ stored: await storageWith([...runs, unscored]) });
  await app.tab('Progress');
  const [first, a, b] = runs.map(({ run }) => run.score);
  await expect(
    page.getByRole('img', {
      name: `Average score per day: from ${first} to ${Math.round((a + b) / 2)}`,
    }),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: ': from' })).toHaveCount(3);
  await app.pick('7 days');
  await expect(app.text('Ski on at least 2 days')).toBeVisible();
});

test('a bad file says why and stores nothing, and the same file twice is one run', async ({
  app,
}) => {
  const gpx = gpxOf(await recorded('carver', NOON));
  await app.open();
  await app.tab('History');
  await app.importFile('half.gpx', gpx.slice(0, gpx.length / 2));
  await expect(app.text('Unreadable GPX')).toBeVisible();
  await expect(app.text('The file is cut short')).toBeVisible();
  await expect(app.text('No runs yet')).toBeVisible();
  await app.importFile('day.gpx', gpx);
  await expect(app.text('1 run imported')).toBeVisible();
  await app.importFile('copy.gpx', gpx);
  await expect(app.text('already in History')).toBeVisible();
  await expect(app.byId('run-row')).toHaveCount(1);
});

test('all runs move to an empty phone as one zip, scores included', async ({ app }) => {
  await app.open({ stored: await storageWith(await threeRuns()) });
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveCount(3);
  const rows = await app.byId('run-row').allTextContents();
  await app.tap('history.exportAll');
  await app.choose('JSON (Pro)');
  const zip = await app.download(() => app.tap('pro.buy'));
  expect(Object.keys(unzipSync(zip.bytes))).toHaveLength(5);

  await app.tab('Settings');
  await app.tap('settings.deleteAll');
  await app.choose('Delete everything');
  await app.pick('km/h');
  await app.tap('common.continue');
  await expect(app.heading('screens.Permissions')).toBeVisible();
  await app.tap('common.continue');
  await app.tab('History');
  await expect(app.text('No runs yet')).toBeVisible();
  await app.importFile(zip.name, zip.bytes);
  await expect(app.byId('run-row')).toHaveText(rows);
  await app.tab('Home');
  await expect(app.figure('home.runsToday')).toContainText('0/3');
});

test.describe('where decimals take a comma', () => {
  test.use({ locale: 'de-AT' });

  test('CSV for Excel is offered', async ({ app }) => {
    await app.open({
      settings: { language: 'de' },
      stored: await storageWith([await recorded('carver', NOON)]),
    });
    await app.tab('History');
    await app.byId('run-row').click();
    await app.tap('summary.export');
    const { bytes } = await app.download(() => app.choose('CSV für Excel'));
    expect(bytes.toString()).toMatch(/^\uFEFF.*;.*\r\n.*;\d+,\d+;/);
  });
});
