import { DAY_MS } from '../src/util/time';
import { expect, NOON, test } from './support/app';

const A_WHILE = { timeout: 120_000 };
const NAME = '<b>A&=1+1';
const PRO = { settings: { proUnlocked: true } };
const stored = page => page.evaluate(() => Object.values(localStorage).join());

async function begin(app, name) {
  await app.tap('screens.Session');
  await app.page.getByRole('textbox').fill(name);
  await app.tap('session.begin');
  await expect(app.heading('screens.Session')).toBeVisible();
}

/** Four descents of the nursery slope, and back to the session. */
async function skiCarpet(app) {
  await app.play('nurseryLesson', 20);
  await app.start();
  await expect(app.byId('whose')).toContainText(NAME);
  await expect(app.page.getByRole('group', { name: /^Turns, Descent 4: [4-9]/ })).toBeVisible(
    A_WHILE,
  );
  await expect(app.byId('now')).toHaveText('At rest');
  await app.stop();
  await expect(app.byId('whose')).toContainText(NAME);
  await app.tap('common.back');
  await expect(app.byId('run-row')).toHaveText([/Run 1/, /Run 2/, /Run 3/, /Run 4/]);
}

test('a pupil has two lessons on a carpet a week apart, and a card to take home', async ({
  app,
  page,
}) => {
  await app.open(PRO);
  await begin(app, NAME);
  await skiCarpet(app);
  const focus = await app.byId('focus').innerText();
  await app.byId('pupil-row').click();
  await app.tap('screens.PupilNotes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Leans back.');
  await app.tap('common.save');
  await app.tap('home.continueSession');
  await app.tap('session.end');
  await expect(app.figure('home.lastScore')).toHaveAccessibleName('Last score: —');
  await expect(app.byId('focus')).toContainText(app.t('coach.noFocus'));
  await expect(app.byId('season-line')).toBeHidden();

  await page.clock.setSystemTime(NOON + 7 * DAY_MS);
  await page.reload();
  await app.tap('screens.Session');
  await app.byId('pupil-row').click();
  await expect(app.byId('pupil')).toContainText(/Snowplough.*Leans back/s);
  await app.tap('session.begin');
  await expect(app.byId('focus')).toHaveText(focus, { useInnerText: true });
  await skiCarpet(app);

  await app.tap('session.compare');
  await expect(page.getByRole('radio')).toHaveText(['First and last', 'Any two']);
  await expect(page.getByRole('img', { name: 'All runs: from' })).toBeVisible();
  await expect(app.byId('sides')).toBeVisible();
  await app.pick('Any two');
  await page.getByRole('button', { name: 'Before: later run' }).click();
  await page.getByRole('button', { name: 'After: earlier run' }).click();
  await expect(app.byId('step')).toHaveText(['Before: Run 2', 'After: Run 3']);
  await expect(app.byId('delta-score')).toContainText('no clear change');
  await app.tap('screens.TakeHome');
  await app.pick('Italiano');
  await expect(app.byId('picture')).toContainText(
    /20 feb 2027.*Punteggio.*Che cosa è migliorato.*Prossimo esercizio: /s,
  );
  const card = await app.download(() => app.tap('share.action'));
  expect(card.name).toMatch(/^lesson-20270220-12\d\d\.png$/);
  await app.tap('common.close');
  await app.tap('common.back');

  await app.byId('pupil-row').click();
  await expect(app.byId('lesson-row')).toHaveText([/20 Feb 2027.*4 runs/, /13 Feb 2027.*4 runs/]);
  await expect(page.getByRole('img', { name: 'From session to session' })).toBeVisible();
  await app.tap('pupil.delete');
  await app.choose('Delete pupil');
  await expect(app.button('screens.Session')).toBeVisible();
  expect(await stored(page)).not.toMatch(/A&=1|Leans back/);
  await app.tab('History');
  await expect(app.text('No runs yet')).toBeVisible();
});

test('beginning or ending a lesson closes the run, and each is listed as whose it is', async ({
  app,
}) => {
  const skiOn = async () => {
    await app.play('carver');
    await app.start();
    await app.elapsed(40);
    await app.simulate('1×');
    await app.tap('common.back');
  };
  await app.open(PRO);
  await skiOn();
  await begin(app, 'First');
  await expect(app.text('has been ended and saved')).toBeVisible();
  await skiOn();
  await app.tap('session.end');
  await expect(app.button('live.status.recording')).toBeHidden();
  await begin(app, 'Second');
  await skiOn();
  await app.tap('session.end');
  await app.tab('History');
  await expect
    .poll(async () => (await app.rows('run-row')).map(row => row.match(/First|Second/)?.[0]).sort())
    .toEqual(['First', 'Second', undefined]);
});

test('Next run splits a descent, and a run moves to the owner and takes the last name with it', async ({
  app,
  page,
}) => {
  await app.open(PRO);
  await begin(app, NAME);
  await app.play('carver', 4);
  await app.start();
  await app.elapsed(35);
  await app.tap('live.nextRun');
  await app.elapsed(80);
  await app.stop();
  await app.tap('common.back');
  await expect(app.byId('run-row')).toHaveCount(2);
  await app.tap('session.end');

  const moveOne = async () => {
    await app.byId('run-row').filter({ hasText: NAME }).first().click();
    await app.byId('whose').click();
    await app.pick('Your own run');
  };
  await app.tab('History');
  await moveOne();
  await expect(app.byId('whose')).toContainText('Your own run');
  await app.tap('common.back');
  await moveOne();
  await app.choose('Move it');
  await expect(app.heading('screens.Summary')).toBeVisible();
  await app.tap('common.back');
  await expect(app.byId('day-row')).toContainText('2 descents');
  expect(await stored(page)).not.toContain('A&=1');
});

test('a name that is known already asks whether it is the same pupil', async ({ app }) => {
  await app.open(PRO);
  await begin(app, 'Group B');
  await app.record('eightTurns', 30);
  await app.tap('common.back');
  await app.tap('session.end');
  await app.tap('screens.Session');
  await app.page.getByRole('textbox').fill(' group b');
  await app.tap('session.begin');
  await app.choose('It is the same pupil');
  await app.byId('pupil-row').click();
  await expect(app.byId('lesson-row')).toHaveCount(2);
});
