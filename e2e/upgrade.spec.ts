// Opens what release 1.0 stored and exported. test/firstReleasePhone.ts says how that was made.
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

import { MINUTE_MS } from '../src/util/time';
import { KILLED_AT, LABEL, SINGLE, STORED, ZIPS } from '../test/firstReleasePhone';
import { expect, test } from './support/app';

const IMPORTED = 'run-20270124-1200.csv';

const picture = (page, name) =>
  page.screenshot({ path: `test-results/screens/upgrade-${name}.png` });
const textsOf = zip =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([name, data]) => [name, strFromU8(data)]));
const runFilesOf = zip => Object.entries(textsOf(zip)).filter(([name]) => name.startsWith('run-'));

async function upgrade(app) {
  await app.open({ settings: null, stored: STORED, time: KILLED_AT + MINUTE_MS });
  await expect(app.page.getByRole('alertdialog')).toBeVisible();
}

async function exportAll(app, format) {
  await app.tap('history.exportAll');
  return (await app.download(() => app.choose(format))).bytes;
}

/** Release 1.0 guessed an edge angle and a quality for the turns of an import. */
function asMeasured({ session, run }, changes = {}) {
  const guessed = run.mode === 'imported' && { edgeAngleDeg: null, quality: null };
  const turns = run.turns.map(turn => ({ ...turn, ...guessed }));
  return { session, run: { ...run, turns, ...changes } };
}

function expectSameRuns(zip, changes = {}) {
  const [before, now] = [runFilesOf(ZIPS.JSON), runFilesOf(zip)];
  expect(now.map(([name]) => name)).toEqual(before.map(([name]) => name));
  for (const [i, [, text]] of before.entries()) {
    expect(JSON.parse(now[i][1])).toMatchObject(asMeasured(JSON.parse(text), changes));
  }
}

/** Each cell of release 1.0 is as it was, but for its guesses and its zeros for unknowns. */
function expectSameTables(zip) {
  const now = textsOf(zip);
  for (const [name, text] of Object.entries(textsOf(ZIPS.CSV))) {
    const [before, after] = [text, now[name]].map(csv => parse(csv, { columns: true }));
    expect(after).toHaveLength(before.length);
    const mayBeEmpty = (column, cell) =>
      name === 'summary.csv'
        ? cell === '0' && /_[sm]$/.test(column)
        : name === IMPORTED && /^turn_(edge|quality)/.test(column);
    const changed = before.flatMap((row, i) =>
      Object.entries(row).filter(
        ([column, cell]) =>
          after[i][column] !== cell && !(after[i][column] === '' && mayBeEmpty(column, cell)),
      ),
    );
    expect([name, changed]).toEqual([name, []]);
  }
}

const trackPointsOf = zip =>
  runFilesOf(zip).map(([name, text]) => [name, text.match(/<trkpt.*?<\/trkpt>/gs)]);

test('the alert, the settings, Pro, the count and the open lesson are as they were', async ({
  app,
  page,
}) => {
  await upgrade(app);
  await expect(app.byId('position')).toContainText(/46\.9\d+°\s?N/);
  await expect(page.getByRole('alertdialog')).toContainText('+435125550100');
  await picture(page, 'alert');
  await app.tap('alert.ok');

  // With the run that was deleted, and the one that the kill cut off.
  await expect(app.figure('home.runsToday')).toHaveAccessibleName('Runs today: 3');
  await expect(app.figure('home.lastScore')).toHaveAccessibleName('Last score: 59');
  await picture(page, 'home');
  const settings = () => page.evaluate(() => JSON.parse(localStorage['ski/settings']).state);
  expect(await settings()).toMatchObject(JSON.parse(STORED['ski/settings']).state);
  await app.tab('Settings');
  await expect(app.text('Pro is unlocked')).toBeVisible();

  await app.tab('Home');
  await app.tap('home.continueSession');
  await expect(app.byId('pupil-row')).toContainText(LABEL);
  await expect(app.byId('run-row')).toHaveText([/89/]);
  await picture(page, 'lesson');
  await app.tap('session.end');
  await app.tap('screens.Session');
  await expect(app.byId('pupil-row')).toHaveCount(2);
  await expect(app.byId('pupil-row').first()).toContainText(LABEL);
  await picture(page, 'pupils');
});

test('every run is there, whole, on screen and in each export', async ({ app, page }) => {
  await upgrade(app);
  await app.tap('alert.ok');
  await app.tab('History');
  await expect(app.byId('day-row').first()).toBeVisible();
  await picture(page, 'history');
  expectSameRuns(await exportAll(app, 'JSON'));
  expectSameTables(await exportAll(app, 'CSV'));
  expect(trackPointsOf(await exportAll(app, 'GPX'))).toEqual(trackPointsOf(ZIPS.GPX));

  await app.byId('run-row').first().click();
  await expect(app.byId('descent-row')).toHaveText([/38 turns/]);
  await expect(app.byId('fall-row')).toContainText("I'm OK");
  await picture(page, 'summary');
  await app.tap('common.back');
  await app.byId('day-row').filter({ hasText: 'Feb 11' }).click();
  await expect(app.byId('descent-row').first()).toContainText('56 turns');
  // Its laps scored up to 70, and its three descents outdoors 76 together.
  await expect(app.byId('day-totals')).toContainText('73');
  await expect(app.text(/Best score/)).toBeHidden();
  await picture(page, 'day');
  await app.tap('common.back');
  await app.tab('Progress');
  await expect(app.text(/4 days · 12\sdescents/).first()).toBeVisible();
  await picture(page, 'progress');
});

test('its backups restore, one run or all', async ({ app }) => {
  await app.open({ settings: { proUnlocked: true } });
  await app.tab('History');
  await app.importFile('run.json', SINGLE);
  await expect(app.text(LABEL).first()).toBeVisible();
  await app.page.reload();
  await app.tab('History');
  await app.importFile('runs.zip', ZIPS.JSON);
  await expect(app.text(app.t('files.imported', { count: 13 }))).toBeVisible();
  await app.page.reload();
  await app.tab('History');
  expectSameRuns(await exportAll(app, 'JSON'), { countsTowardLimit: false });
});
