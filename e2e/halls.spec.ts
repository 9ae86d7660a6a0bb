import { expect, test } from './support/app';

const A_WHILE = { timeout: 150_000 };

async function setUp(app) {
  await app.play('hallVisit', 100);
  await app.pick('Indoor');
  await app.tap('home.start');
  await app.pick('Other hall, 30');
}

test('a Pro skier’s 20 laps are one visit, with every turn that Live Run counted', async ({
  app,
  page,
}) => {
  await app.open({ settings: { proUnlocked: true } });
  await setUp(app);
  await expect(app.text('free runs')).toBeHidden();
  await app.start();
  await expect(app.byId('debrief')).toBeVisible(A_WHILE);
  await expect(app.text(app.t('notify.lowerSlope'))).toBeVisible(A_WHILE);
  await expect(app.figure('hall.lapCount')).toHaveAccessibleName('Laps: 20', A_WHILE);
  await expect(app.byId('now')).toHaveText('At rest', A_WHILE);
  await app.simulate('1×');
  const counted = Number((await app.figure('run.turnCount').innerText()).replace(/\D/g, ''));
  await app.stop();
  // The list draws only the rows in sight.
  await page.setViewportSize({ width: 390, height: 2400 });

  await expect(app.figure('hall.lapCount')).toHaveAccessibleName('Laps: 20');
  await expect(page.getByRole('img', { name: 'Lap by lap: from' })).toBeVisible();
  await expect(app.byId('run-row')).toHaveCount(21);
  const rows = await app.rows('run-row');
  const sum = (texts, pattern) =>
    texts.reduce((all, text) => all + Number(text.match(pattern)[1]), 0);
  expect(sum(rows, /(?:\d:\d\d|· )(\d+) turns/)).toBe(counted);
  const verticalM = sum(rows.slice(0, 20), /↓\s(\d+)/);
  expect(Math.abs(verticalM - 20 * 30)).toBeLessThan(30);
  await expect(app.figure('run.vertical')).toHaveAccessibleName(`Vertical: ${verticalM} m`);
  expect(rows[20]).toMatch(/^\d+.*Not counted/);
  await expect(app.text('A lap counts from 30%')).toBeVisible();

  const best = Math.max(...rows.slice(0, 20).map(row => parseInt(row)));
  await app.byId('best-lap').click();
  await expect(app.figure('run.score')).toHaveAccessibleName(`Score: ${best}`);
  await app.tap('common.back');
  await app.tap('common.back');
  await app.tab('History');
  await expect(app.byId('hall-row')).toContainText(
    `20 laps · ↓ ${verticalM} m · best score ${best}`,
  );
  await expect(app.byId('run-row')).toHaveCount(0);

  await app.tab('Home');
  await app.tap('home.start');
  await expect(app.byId('hall')).toContainText('Other hall, 30');
});

test('a free skier is told before Start, and at the limit is led to Pro and still watched', async ({
  app,
}) => {
  await app.open();
  await setUp(app);
  await expect(app.text('Each lap uses one of your 3 free runs a day.')).toBeInViewport();
  await expect(app.text('3 left today')).toBeVisible();
  await app.start();
  await expect(app.text('Today’s free runs are used up')).toBeVisible(A_WHILE);
  await app.simulate('1×');
  await expect(app.text('Watching for falls. No run')).toBeVisible();
  await app.tap('pro.get');
  await expect(app.text('You have used today’s 3 free runs')).toBeVisible();
  await expect(app.button('live.status.watching')).toBeVisible();
  await app.tap('common.close');
  await app.hold('live.switchOff');
  await app.tab('History');
  await expect(app.byId('hall-row')).toContainText('3 laps');
});

test('part of a name finds the hall, and Start without one asks for it', async ({ app, page }) => {
  await app.open();
  await app.pick('Indoor');
  await app.tap('home.start');
  await app.tap('home.start');
  await expect(app.text('Pick your hall first.')).toBeInViewport();
  await page.getByRole('textbox').fill('bottr');
  await expect(page.getByRole('radio')).toHaveText([/Alpincenter Bottrop/]);
  await expect(app.text('Code not recognised')).toBeHidden();
  await app.pick('Bottrop');
  await expect(page.getByRole('textbox')).toHaveValue('DE-BOT');
});
