// Real days, imported: every screen must agree with the JSON export, to the last digit shown.
import { existsSync, readFileSync } from 'node:fs';

import { sum } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';

import { createFormat } from '../src/lib/text/format';
import { expect, test } from './support/app';

const FOLDER = process.env.REAL_DAYS ?? '../shared/accuracy/cases/native';
const SEASONS = {
  '2020/21': ['skitracks-ios_2021-03-21_georgian-peaks.skiz'],
  '2022/23': ['garmin_12_27_22.tcx'],
  '2023/24': [
    'slopes-android_2024-01-25_keystone.slopes',
    'slopes-android_2024-01-27_keystone.slopes',
  ],
  '2024/25': [
    'slopes-android_2025-02-09_snowshoe.slopes',
    'slopes-android_2025-03-15_loveland.slopes',
  ],
};
const format = createFormat('en', 'metric');
const spaced = text => text.replaceAll('\u00a0', ' ');
const descentsOf = run => run.segments.filter(({ kind }) => kind === 'descent');
const sums = runs =>
  `${sum(runs, run => run.descentCount)} descents · ${format.drop(sum(runs, run => run.verticalM))} · ${format.distance(sum(runs, run => run.distanceM))}`;

test.skip(!existsSync(FOLDER), `The real days are not in ${FOLDER}.`);

for (const [years, files] of Object.entries(SEASONS)) {
  test(`the season ${years} reads the same on every screen and in its export`, async ({
    app,
    page,
  }) => {
    const figure = (key, value) =>
      expect(app.figure(key)).toHaveAccessibleName(spaced(`${app.t(key)}: ${value}`));
    const figuresOf = async ({ maxSpeedMs, avgSpeedMs, distanceM, verticalM }) => {
      await figure('run.maxSpeed', format.speed(maxSpeedMs));
      await figure('run.avgSpeed', format.speed(avgSpeedMs));
      await figure('run.distance', format.distance(distanceM));
      await figure('run.vertical', format.height(verticalM));
    };
    await app.open({ settings: { proUnlocked: true }, roomy: true });
    await app.tab('History');
    for (const name of files) {
      await app.importFile(name, readFileSync(`${FOLDER}/${name}`));
      await expect(app.byId('day-totals')).toBeVisible();
      await app.tap('common.back');
    }
    await app.tap('history.exportAll');
    const zip = unzipSync((await app.download(() => app.choose('JSON'))).bytes);
    const runs = Object.keys(zip)
      .filter(name => name.endsWith('.json'))
      .map(name => JSON.parse(strFromU8(zip[name])).run);
    expect(runs).toHaveLength(files.length);

    for (const run of runs) {
      const descents = descentsOf(run);
      await app
        .byId('day-row')
        .filter({ hasText: sums([run]) })
        .click();
      await figure('summary.descents', descents.length);
      await figure('run.vertical', format.height(sum(descents, d => d.verticalM)));
      await figure('run.distance', format.distance(sum(descents, d => d.distanceM)));
      await figure('run.maxSpeed', format.speed(Math.max(...descents.map(d => d.maxSpeedMs))));
      await figure('day.spent.skiing', format.span(run.movingS));
      const rowOf = d =>
        `${format.drop(d.verticalM)} · ${format.distance(d.distanceM)} · Max ${format.speed(d.maxSpeedMs)}`;
      await expect(app.byId('descent-row')).toContainText(descents.map(rowOf));

      await app.byId('descent-row').first().click();
      for (const d of descents) {
        const turns = format.count(d.measured.turns ? d.turnCount : null, true);
        const seconds = (Date.parse(d.endT) - Date.parse(d.startT)) / 1000;
        await figure('run.time', format.duration(seconds));
        await figure('run.turnCount', turns);
        await figuresOf(d);
        if (d.number < descents.length) await app.tap('descent.next');
      }
      await app.tap('common.back');

      await app.byId('run-row').click();
      await expect(app.byId('style')).toHaveText(`${run.descentCount} descents`);
      await figuresOf(run);
      await expect(app.byId('descent-row')).toContainText(descents.map(rowOf));
      await app.tap('common.back');
      await app.tap('common.back');
    }

    await app.tab('Home');
    await expect(app.byId('season-line')).toContainText(`Season ${years}`);
    await expect(app.byId('season-line')).toContainText(sums(runs));
    await app.byId('season-line').click();
    const all = runs.flatMap(descentsOf);
    await figure('season.dayCount', runs.length);
    await figure('summary.descents', all.length);
    await figure('run.vertical', format.height(sum(all, d => d.verticalM)));
    await figure('run.distance', format.distance(sum(all, d => d.distanceM)));
    for (const [name, show] of Object.entries({
      maxSpeedMs: format.speed,
      verticalM: format.height,
      distanceM: format.distance,
    })) {
      const record = show(Math.max(...all.map(d => d[name])));
      await expect(app.byId(`record-${name}`)).toContainText(record);
      await app.byId(`record-${name}`).click();
      await expect(app.byId('stats')).toContainText(record);
      await app.tap('common.back');
    }
    await expect(page.getByRole('heading', { name: 'Turns per run' })).toHaveCount(0);
  });
}
