import { parse } from 'csv-parse/sync';

import tips from '../assets/tips.json';
import { expect, NOON, test } from './support/app';
import { gpxOf, recorded, storageWith } from './support/data';
import { installVoices } from './support/voices';

test('1. Free-tier limit', async ({ app }) => {
  await app.open();
  for (const used of [1, 2, 3]) {
    await app.record('eightTurns', 30);
    await app.tap('common.back');
    await expect(app.figure('home.runsToday')).toContainText(`${used}/3`);
  }
  await app.tap('home.start');
  await expect(app.text('You have used today’s 3 free runs')).toBeVisible();
  await expect(app.button('pro.buy')).toBeVisible();
  await expect(app.button('pro.restore')).toBeVisible();
});

test('2. Short run', async ({ app }) => {
  await app.open();
  await app.start();
  await app.elapsed(9);
  await app.stop();
  await expect(app.text(/Run discarded: under 20 seconds, with \d turns?\./)).toBeVisible();
  await expect(app.figure('home.runsToday')).toContainText('0/3');
  await app.tab('History');
  await expect(app.text('No runs yet – start your first run.')).toBeVisible();
});

test('3. Speed values', async ({ app }) => {
  await app.open();
  await app.play('steadySpeed');
  await app.start();
  await app.elapsed(60);
  await expect(app.figure('live.speed')).toHaveAccessibleName('Speed: 36 km/h');
  await expect(app.figure('live.max')).toHaveAccessibleName('Max: 36 km/h');
  await expect(app.figure('live.average')).toHaveAccessibleName('Average: 36 km/h');
});

test('4. Turn counting', async ({ app }) => {
  await app.open();
  await app.play('eightTurns');
  await app.start();
  await app.elapsed(35);
  await expect(app.figure('run.turnCount')).toHaveAccessibleName('Turns: 8');
  await app.stop();
  await expect(app.heading('screens.Summary')).toBeVisible();
  await expect(app.figure('run.turnCount')).toHaveAccessibleName('Turns: 8');
});

test('5. Fall dismissed', async ({ app, page }) => {
  await app.open();
  await app.play('carver', 4);
  await app.start();
  await app.elapsed(22);
  await app.tap('simulator.injectFall');
  await expect(page.getByRole('alertdialog', { name: 'Fall detected' })).toBeVisible();
  await page.getByRole('button', { name: "I'm OK" }).click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await app.stop();
  await page.reload();
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(app.byId('fall-row')).toContainText("Answered “I'm OK”");
});

test('6. Indoor run counting', async ({ app, page }) => {
  await app.open();
  await app.play('indoorDescent');
  await app.pick('Indoor');
  await app.tap('home.start');
  await page.getByLabel('Facility code').fill('no lor');
  await expect(app.byId('hall')).toHaveText('SNØ Lørenskog · drop about 80 m');
  await app.start();
  await app.elapsed(75);
  await expect(app.figure('hall.lapCount')).toHaveAccessibleName('Laps: 1');
  await expect(app.text('km/h')).toHaveCount(0);
  await app.stop();
  await expect(app.figure('hall.lapCount')).toHaveAccessibleName('Laps: 1');
  await app.byId('run-row').click();
  await expect(app.figure('run.vertical')).toHaveAccessibleName(/: (79|80|81)\sm$/);
  await expect(app.byId('track')).toBeVisible();
  await expect(app.text(/km\/h|speed/i)).toHaveCount(0);
  await app.tap('common.back');
  await app.tap('common.back');
  await expect(app.figure('home.runsToday')).toContainText('1/3');
});

test('7. Bad facility code', async ({ app, page }) => {
  await app.open();
  await app.pick('Indoor');
  await app.tap('home.start');
  await page.getByLabel('Facility code').fill('XX-999');
  await expect(app.text('Code not recognised')).toBeVisible();
  await app.tap('home.start');
  await expect(app.heading('screens.IndoorSetup')).toBeVisible();
});

test('8. GPX import', async ({ app }) => {
  await app.open();
  await app.tab('History');
  await app.importFile('day.gpx', gpxOf(await recorded('carver', NOON)));
  await expect(app.heading('screens.Day')).toBeVisible();
  await app.tap('common.back');
  await expect(app.byId('run-row')).toHaveText(/^—12:00 · Imported/);
  await app.byId('run-row').click();
  await expect(app.figure('run.score')).toHaveAccessibleName('Score: —');
});

test('9. Free export', async ({ app }) => {
  const record = await recorded('carver', NOON);
  await app.open({ stored: await storageWith([record]) });
  await app.tab('History');
  await app.byId('run-row').click();
  await app.tap('summary.export');
  await app.choose('JSON (Pro)');
  await expect(app.text('This export is part of Pro')).toBeVisible();
  await app.tap('common.close');
  await app.tap('summary.export');
  const { name, bytes } = await app.download(() => app.choose('CSV'));
  expect(name).toBe('run-20270213-1200.csv');
  expect(parse(bytes, { columns: true })).toHaveLength(record.points.length);
});

test('10. Language switch', async ({ app, page }) => {
  const spoken = await installVoices(page, ['en-GB', 'it-IT']);
  await app.open();
  await app.tab('Settings');
  await app.tap('settings.language');
  await app.pick('Italiano');
  await expect(page.getByRole('heading', { name: 'Impostazioni' })).toBeVisible();
  app.language = 'it';
  await app.tab('Home');
  await app.play('beginner');
  await app.start();
  await expect(app.byId('tip')).toBeVisible();
  const [first] = await spoken();
  expect(first.language).toBe('it-IT');
  expect(tips.map(tip => tip.text.it)).toContain(first.text);
});

test('11. Instructor comparison', async ({ app }) => {
  await app.open();
  await app.tap('screens.Session');
  await app.tap('session.begin');
  await app.record('eightTurns', 30);
  await app.tap('common.back');
  await expect(app.byId('run-row')).toHaveCount(1);
  await app.tap('session.compare');
  await expect(app.text('at least 2 runs')).toBeVisible();
});

test('12. Airplane mode', async ({ app, context }) => {
  await app.open();
  await expect(app.button('home.start')).toBeVisible();
  await context.setOffline(true);
  await app.record();
  await expect(app.figure('run.score')).toHaveAccessibleName(/^Score: \d+$/);
  await expect(app.byId('subscore-edgeControl')).toContainText(/Edge control\d+/);
  await expect(app.figure('run.turnCount')).toHaveAccessibleName('Turns: 30');
});
