import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { SCENARIOS } from '../src/sim/scenarios';
import { expect, NOON, test } from './support/app';
import { installVoices } from './support/voices';

const REAL = '../shared/accuracy/cases/calf';

async function expectSameAsCommandLine(app, path) {
  const [want] = JSON.parse(execFileSync('npm', ['run', '-s', 'cli', '--', 'replay', path])).runs;
  await app.open({ settings: { proUnlocked: true } });
  await app.upload(
    () => app.simulate('20×', 'Trace file…'),
    path.split('/').at(-1),
    readFileSync(path),
  );
  await expect(app.byId('simulator')).toContainText('.trace.jsonl');
  await app.start();
  await app.elapsed((Date.parse(want.endedAt) - Date.parse(want.startedAt)) / 1000 + 5);
  await app.stop();
  await app.tap('summary.export');
  const { bytes } = await app.download(() => app.choose('JSON'));
  const bare = run =>
    JSON.parse(
      JSON.stringify(run, (key, value) =>
        /^(id|runId|utcOffsetMin)$/.test(key) ? undefined : value,
      ),
    );
  expect(want.turnCount).toBeGreaterThan(5);
  expect(bare(JSON.parse(bytes).run)).toEqual(bare(want));
}

test('a loaded trace gives the same run as the command line', async ({ app }, info) => {
  const path = info.outputPath('own.trace.jsonl');
  writeFileSync(
    path,
    [...SCENARIOS.beginner(NOON)].map(sample => JSON.stringify(sample)).join('\n'),
  );
  await expectSameAsCommandLine(app, path);
});

test('so does a real recording', async ({ app }) => {
  test.skip(!existsSync(REAL), 'The recordings are not part of the repository.');
  await expectSameAsCommandLine(app, `${REAL}/${readdirSync(REAL)[0]}`);
});

test('a brush does not stop a run, and Back and tabs neither end nor hide it', async ({ app }) => {
  await app.open();
  await app.play('steadySpeed', 4);
  await app.start();
  await app.tap('live.stop');
  await expect(app.text(app.t('common.keepHolding'))).toBeVisible();
  await app.tap('common.back');
  await expect(app.button('home.backToRun')).toBeVisible();
  await app.tab('Progress');
  await app.tap('live.status.recording');
  await app.elapsed(10);
  await expect(app.text('GPS good')).toBeVisible();
  await expect(app.text('Fall detection on')).toBeVisible();
});

test('with location denied there is no speed, but turns and a score', async ({ app }) => {
  await app.open();
  await app.simulate('Location denied', '20×');
  await app.start();
  await app.elapsed(40);
  await expect(app.figure('live.speed')).toHaveAccessibleName('Speed: — km/h');
  await expect(app.button('live.openSettings')).toBeVisible();
  await expect(app.figure('run.turnCount')).toBeInViewport();
  await expect(app.figure('run.score')).toHaveAccessibleName(/Score: \d+/);
  await app.stop();
  await app.tap('summary.export');
  await expect(app.text('GPX needs positions')).toBeVisible();
  expect((await app.download(() => app.choose('CSV'))).name).toMatch(/\.csv$/);
});

test('a killed run is finished at the next launch, without asking', async ({ app, page }) => {
  await app.open();
  await app.play('steadySpeed');
  await app.start();
  await app.elapsed(60);
  await page.reload();
  await expect(app.text('That run is saved in History')).toBeVisible();
  await expect(app.figure('home.runsToday')).toContainText('1/3');
  await app.tab('History');
  await expect(app.byId('run-row')).toHaveCount(1);
});

test('a muted coach shows its tips and says nothing', async ({ app, page }) => {
  const spoken = await installVoices(page, ['en-GB']);
  await app.open();
  await app.play('beginner', 1);
  await app.start();
  await app.tap('live.mute');
  await app.simulate('20×');
  await expect(app.byId('tip')).toBeVisible();
  expect(await spoken()).toEqual([]);
});

test('without its voice the app asks for one, and never borrows another language’s', async ({
  app,
  page,
}) => {
  const spoken = await installVoices(page, ['en-GB']);
  await app.open({ settings: { language: 'fr' } });
  await app.tap('voice.install');
  await expect(app.text(app.t('voice.directions'))).toBeVisible();
  await app.play('beginner');
  await app.start();
  await expect(app.byId('tip')).toBeVisible();
  expect(await spoken()).toEqual([]);
});

test('a full storage is shown, and the run is saved once there is room', async ({ app, page }) => {
  await app.open();
  await app.play('steadySpeed');
  await app.start();
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await app.elapsed(40);
  await app.stop();
  await expect(app.text('Your run could not be saved')).toBeVisible();
  await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
  await expect(app.figure('run.maxSpeed')).toHaveAccessibleName('Max speed: 36 km/h');
  await expect(app.text('Your run could not be saved')).toBeHidden();
});
