import { exportRun } from '../src/formats/export';
import { createArchive } from '../src/lib/storage/archive';
import { createMemoryStore } from '../src/lib/storage/memoryStore';
import { HOUR_MS } from '../src/util/time';
import { sampleRun } from '../test/runFiles';
import { expect, NOON, test } from './support/app';
import { recorded, storageWith } from './support/data';

const picture = (page, name) => page.screenshot({ path: `test-results/screens/${name}.png` });

/** From here on, storage takes no write until `window.full` is false. */
const fillDisk = page =>
  page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.full = true;
    Storage.prototype.setItem = function (...args) {
      if (window.full) throw new DOMException('No room', 'QuotaExceededError');
      setItem.apply(this, args);
    };
  });

for (const language of ['en', 'de']) {
  test(`a damaged run shows its hole, exports, and is repaired (${language})`, async ({
    app,
    page,
  }) => {
    const record = sampleRun(0, 3400, { startedAt: NOON - HOUR_MS });
    const stored = await storageWith([record]);
    for (const chunk of ['points.1', 'turns.5'])
      stored[`ski/detail/1.${chunk}/${record.run.id}`] = 'x';
    await app.open({ settings: { language }, stored });
    await app.tab('History');
    await app.byId('run-row').click();
    await expect(app.text(app.t('summary.hole', { from: '11:17', to: '11:35' }))).toBeVisible();
    await picture(page, `damaged-${language}`);
    const chart = page.getByRole('img', { name: /km\/h/ });
    const line = chart.locator('path[fill=none]').first();
    const strokes = async () => (await line.getAttribute('d')).match(/M/g);
    expect(await strokes()).toHaveLength(2);
    await expect(chart.locator('circle')).toHaveCount(0);
    await chart.scrollIntoViewIfNeeded();
    await picture(page, `damaged-track-${language}`);

    await app.tap('summary.export');
    const { name } = await app.download(() => app.choose('GPX'));
    expect(name).toBe('run-20270213-1100-partial.gpx');
    await expect(app.text(app.t('files.partial', { count: 1 }))).toBeVisible();

    await app.tap('common.back');
    await app.importFile('run.json', [...exportRun(record, null, 'json').chunks].join(''));
    await expect(app.text(app.t('files.repaired', { count: 1 }))).toBeVisible();
    await picture(page, `repaired-${language}`);
    await app.tap('common.back');
    await app.byId('run-row').click();
    await expect(line).toBeAttached();
    expect(await strokes()).toHaveLength(1);
    await expect(app.text(app.t('summary.damaged'))).toBeHidden();
  });

  test(`a run that finds no room is shown, exported, and saved later (${language})`, async ({
    app,
    page,
  }) => {
    await app.open({ settings: { language } });
    await fillDisk(page);
    await app.record('carver', 40);
    await expect(app.text(app.t('summary.unsaved'))).toBeVisible();
    await picture(page, `unsaved-${language}`);
    await app.tap('summary.export');
    const { bytes } = await app.download(() => app.choose('CSV'));
    expect(bytes.toString().split('\n').length).toBeGreaterThan(40);
    await app.tap('common.back');
    await expect(app.figure('home.runsToday')).toContainText('1/3');
    await app.tab('History');
    await expect(app.byId('run-row')).toContainText(app.t('run.unsaved'));
    await picture(page, `unsaved-history-${language}`);

    await page.evaluate(() => (window.full = false));
    await expect(app.byId('run-row')).not.toContainText(app.t('run.unsaved'));
    expect((await app.storedKeys()).filter(key => key.startsWith('ski/run/'))).toHaveLength(1);
  });

  test(`History and Progress name a newer format (${language})`, async ({ app, page }) => {
    await app.open({ settings: { language }, stored: { 'ski/format': '3' } });
    for (const tab of ['History', 'Progress']) {
      await app.tab(tab);
      await expect(app.text(app.t('errors.newerFormat')).last()).toBeVisible();
      await expect(app.button('common.retry')).toBeHidden();
      await picture(page, `newer-${tab}-${language}`);
    }
  });
}

test('a killed recording with a bad sheet opens with the rest', async ({ app, page }) => {
  const record = await recorded('liftDay', NOON - HOUR_MS);
  const values = new Map();
  const archive = createArchive(createMemoryStore(values));
  const { points, turns, segments } = record;
  for (const { t } of points.filter((_, i) => i % 8 === 0)) {
    await archive.checkpoint({
      ...record,
      points: points.filter(point => point.t <= t),
      turns: turns.filter(({ endT }) => endT <= t),
      segments: segments.filter(({ startT }) => startT <= t),
    });
  }
  values.set(`ski/detail/0.sheet.1/${record.run.id}`, 'x');
  await app.open({ stored: Object.fromEntries(values) });
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(app.text(/^Missing from 11:0\d to 11:0\d/)).toBeVisible();
  await expect(app.byId('descent-row')).toHaveCount(record.run.descentCount);
  await page.getByRole('img', { name: app.t('summary.trace') }).scrollIntoViewIfNeeded();
  await picture(page, 'damaged-recording');
});
