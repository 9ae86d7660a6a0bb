import { DAY_MS, HOUR_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';
import { DRIVE, recorded, storageWith } from './support/data';

const threeRuns = async () => [
  await recorded('beginner', NOON - 10 * DAY_MS),
  await recorded('eightTurns', NOON - 2 * HOUR_MS),
  await recorded('carver', NOON - HOUR_MS),
];

test('History lists days with their totals, each opening to its runs', async ({ app }) => {
  const runs = await threeRuns();
  await app.open({ stored: await storageWith(runs) });
  await app.tab('History');
  const verticalM = runs[1].run.verticalM + runs[2].run.verticalM;
  await expect(app.byId('day-row')).toHaveText([
    new RegExp(`^Sat,? 13 Feb 2027.*2 descents · ↓\\s${verticalM}\\sm`),
    /^Wed,? 3 Feb 2027.*1 descent/,
  ]);
  await expect(app.byId('sketch')).toHaveCount(2);
  await expect(app.byId('run-row')).toHaveText([/11:00/, /10:00/]);
  await app.unfold();
  await expect(app.byId('run-row')).toHaveText([/11:00/, /10:00/, /12:00/]);
});

test('a swiped run can be brought back for a few seconds, and then gives no free run back', async ({
  app,
}) => {
  const runs = await threeRuns();
  const isStored = async () => (await app.storedKeys()).some(key => key.includes(runs[2].run.id));
  const swipe = () =>
    app.slide(app.byId('run-row').filter({ hasText: '11:00' }), [[320, 20]], [[120, 20]]);
  await app.open({ stored: await storageWith(runs) });
  await app.tab('History');
  await swipe();
  await expect(app.byId('run-row')).toHaveText([/10:00/]);
  await expect(app.byId('day-row').first()).toContainText('1 descent');
  await app.tap('common.undo');
  await expect(app.byId('run-row')).toHaveCount(2);

  await swipe();
  await expect(app.text(/13 Feb 2027 · 11:00 · Outdoor/)).toBeVisible();
  expect(await isStored()).toBe(true);
  await expect(app.button('common.undo')).toBeHidden();
  await expect.poll(isStored).toBe(false);
  await expect(app.byId('run-row')).toHaveText([/10:00/]);
  await app.tab('Home');
  await expect(app.figure('home.runsToday')).toContainText('2/3');
});

test('Run Summary lists descents and the turns of each, and follows a drag', async ({
  app,
  page,
}) => {
  const record = await recorded('liftDay', NOON);
  await app.open({ settings: { units: 'imperial' }, stored: await storageWith([record]) });
  await app.tab('History');
  await app.byId('run-row').click();
  await expect(app.byId('descent-row')).toHaveText([/ft.*mph/, /mph/, /mph/]);
  await page.getByRole('img', { name: 'Speed over time' }).tap({ position: { x: 50, y: 60 } });
  await expect(app.byId('reading')).toHaveText(/^Descent 1\s12:\d\d\sPM · \d+\smph · [\d,]+\sft/);
  await expect(app.byId('picked-spot')).toBeVisible();

  const second = record.turns[record.segments.find(({ kind }) => kind === 'descent').turnCount];
  await app.tap('descent.next');
  await expect(app.byId('step')).toHaveText('Descent 2');
  await expect(app.byId('turn-row').first()).toContainText(
    `Edge ${Math.round(second.edgeAngleDeg)}°`,
  );
});

test('deleting from a summary says which run, and History carries on without it', async ({
  app,
}) => {
  await app.open({ stored: await storageWith(await threeRuns()) });
  await app.tab('History');
  await app.unfold();
  for (const which of [/3 Feb 2027 · 12:00/, /13 Feb 2027 · 10:00/, /13 Feb 2027 · 11:00/]) {
    await app.byId('run-row').last().click();
    await app.tap('delete.action');
    await expect(app.text(which).filter({ hasText: 'cannot be undone' })).toBeVisible();
    await app.choose('Delete run');
    await expect(app.heading('tabs.History')).toBeVisible();
    await app.page.waitForTimeout(500);
  }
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
    /^km\/h0(10)?20(30)?40\D*0:00/,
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
  await expect(app.byId('trend').getByRole('heading')).toHaveText([
    'Average score per day',
    'Turns per run',
    'Max speed',
    'Vertical',
    'Edge control',
    'Turn quality',
  ]);
  await expect(app.button('summary.moreWithPro')).toBeVisible();
  await page.getByRole('img', { name: 'Average score' }).tap({ position: { x: 200, y: 60 } });
  await expect(app.byId('reading').first()).toContainText(
    new RegExp(`3 Feb 2027 · Score ${first}`),
  );
  await expect(app.byId('reading').nth(2)).toContainText(/Max speed \d+\skm\/h/);
  await app.pick('7 days');
  await expect(app.text('Ski on at least 2 days')).toBeVisible();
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
