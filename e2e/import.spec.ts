import { AxeBuilder } from '@axe-core/playwright';
import { gzipSync } from 'node:zlib';

import { DAY_MS } from '../src/util/time';
import { bytesOf, sampleRun } from '../test/runFiles';
import { FIT, fitOf, gpxOf, later, skiedFixes, WRITERS, zipOf } from '../test/trackFiles';
import { expect, test } from './support/app';

const FIXES = skiedFixes(700);
const day = i => later(FIXES, i * DAY_MS);

async function pick(app, key, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(key)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

const storedRuns = async app => (await app.storedKeys()).filter(key => key.startsWith('ski/run/'));

test('one day opens under the file’s own title, and is not imported twice', async ({ app }) => {
  await app.open();
  await app.tab('History');
  await pick(app, 'history.import', { 'day.slopes': WRITERS.Slopes(FIXES) });
  await expect(app.text('Keystone').first()).toBeVisible();
  await expect(app.heading('screens.ImportReport')).toBeHidden();
  await app.tap('common.back');

  await pick(app, 'history.import', { 'day.fit': WRITERS.FIT(FIXES) });
  await expect(app.text(app.t('files.report.duplicates', { count: 1 }))).toBeVisible();
  await expect(app.byId('import-day')).toHaveText(/^Keystone.*2 descents.*Already in History/s);
  expect(await storedRuns(app)).toHaveLength(1);
});

test('a backup is restored from Settings, and its bad entry is named', async ({ app }) => {
  const [good, bad] = [0, 1].map(n => bytesOf(sampleRun(n), 'json'));
  await app.open();
  await app.tab('Settings');
  await pick(app, 'files.restore', {
    'all.zip': zipOf({
      'run-20260110-0900.json': good,
      'run-20260110-0901.json': bad.slice(0, -9),
    }),
  });
  await expect(app.text(app.t('files.imported', { count: 1 }))).toBeVisible();
  await expect(app.byId('import-failure')).toHaveText(/0901.json.*Restore failed.*cut short/);
});

test('an import that the browser has no room for says so, and blames no file', async ({
  app,
  page,
}) => {
  await app.open({ stored: { filler: 'x'.repeat(5 * 2 ** 20 - 6000) } });
  await app.tab('History');
  await pick(app, 'history.import', { 'day.gpx': gpxOf(FIXES) });
  await expect(page.getByRole('alert')).toContainText(/Storage is full.*only about 5 MB/);
  expect(await storedRuns(app)).toEqual([]);
});

async function deleteAll(app) {
  await app.tap('settings.deleteAll');
  await app.choose(app.t('delete.confirmAll'));
  await expect(app.heading('screens.Welcome')).toBeVisible();
}

for (const [title, end] of [
  ['is cancelled from its bar', app => app.tap('common.cancel')],
  ['is ended by Delete all data', deleteAll],
]) {
  test(`a long import ${title}, and leaves no run`, async ({ app, page }) => {
    const padding = gzipSync(gpxOf(skiedFixes(20_000), { type: 'Ride' }));
    const rides = Array.from({ length: 150 }, (_, i) => [`ride-${i}.gpx.gz`, padding]);
    await app.open();
    await app.tab('Settings');
    await pick(app, 'files.import', {
      'all.zip': zipOf({ 'day.gpx': gpxOf(FIXES), ...Object.fromEntries(rides) }, 0),
    });
    await expect.poll(() => storedRuns(app)).toHaveLength(1);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await end(app);
    await expect(page.getByRole('progressbar')).toBeHidden();
    expect(await storedRuns(app)).toEqual([]);
  });
}

for (const { language, width, colorScheme, textScale } of [
  { language: 'en', width: 390, colorScheme: 'light', textScale: 1 },
  { language: 'de', width: 320, colorScheme: 'dark', textScale: 1.5 },
]) {
  test.describe(language, () => {
    test.use({ viewport: { width, height: 760 }, colorScheme });

    test('one report tells of several files, and leads to their days', async ({ app, page }) => {
      async function check(name) {
        await page.screenshot({ path: `test-results/screens/import-${name}-${language}.png` });
        expect(
          (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
            ['serious', 'critical'].includes(impact),
          ),
        ).toEqual([]);
      }
      await app.open({ settings: { language, textScale } });
      await app.tab('Settings');
      await app.button('files.import').scrollIntoViewIfNeeded();
      await check('settings');
      await app.tab('History');
      await check('history');
      await pick(app, 'history.import', {
        'export_48213307.zip': zipOf({
          activities: {
            '1.gpx.gz': gzipSync(gpxOf(day(0), { name: 'Powder &lt;b>&amp; sun&lt;/b>' })),
            '2.fit.gz': gzipSync(fitOf(day(1))),
            '3.fit.gz': gzipSync(fitOf(day(2), { sport: FIT.running })),
            '10196117595.gpx': gpxOf(day(3)).subarray(0, 5000),
          },
        }),
        'again.tcx': WRITERS.TCX(day(1)),
        'day.skiz': WRITERS['Ski Tracks'](day(4)),
      });
      for (const [key, count] of Object.entries({
        imported: 3,
        'report.duplicates': 1,
        'report.leftOut': 1,
      })) {
        await expect(app.text(app.t(`files.${key}`, { count }))).toBeVisible();
      }
      await expect(app.byId('import-failure')).toContainText(app.t('files.reason.cutShort'));
      await check('report');
      await page.mouse.move(100, 500);
      await page.mouse.wheel(0, 2000);
      await expect(
        app.byId('import-day').filter({ hasText: 'Powder <b>& sun</b>' }),
      ).toBeInViewport();
      await check('days');
      await app.byId('import-day').filter({ hasText: 'Day 15' }).click();
      await expect(app.heading('screens.ImportReport')).toBeHidden();
      await expect(app.text('Day 15 - 2025/2026').first()).toBeVisible();
    });
  });
}
