import { replay } from '../../src/lib/replay/replay';
import { SCENARIOS } from '../../src/sim/scenarios';
import { DAY_MS, HOUR_MS } from '../../src/util/time';
import { expect, NOON } from './app';
import { gpxOf, recorded, recordedLaps, storageWith } from './data';

const WOBBLY = { faults: ['unsteadyEdge', 'noisyBody'] };
const FLAT = { leanDeg: 16, skidDeg: 25, faults: ['weakLeft'], turns: 34, dropM: 150 };
const RAGGED = {
  leanDeg: 28,
  faults: ['zShaped', 'unevenCadence', 'weakLeft'],
  turnS: 3,
  turns: 26,
};

export async function skiWinter() {
  const [lap] = await replay(SCENARIOS.indoorDescent(NOON - 6 * DAY_MS), { indoorDropM: 80 });
  return storageWith([
    await recorded('beginner', NOON - 370 * DAY_MS),
    await recordedLaps([FLAT, FLAT], NOON - 24 * DAY_MS),
    await recordedLaps([FLAT, RAGGED], NOON - 15 * DAY_MS),
    await recorded('fall', NOON - 9 * DAY_MS),
    lap,
    await recordedLaps([RAGGED, WOBBLY], NOON - 3 * DAY_MS),
    await recordedLaps([WOBBLY, {}, RAGGED, WOBBLY, FLAT, RAGGED], NOON - 2 * HOUR_MS),
  ]);
}

/** Goes through the screens for looking back, and calls `visit` with a name at each. */
export async function eveningTour(app, visit) {
  const { page } = app;
  const at = async (name, landmark, { scroll = false } = {}) => {
    await expect(landmark).toBeVisible();
    if (scroll) await landmark.evaluate(node => node.scrollIntoView());
    // Charts are drawn once they know their width.
    await expect(page.locator('[role=img]:empty').filter({ visible: true })).toHaveCount(0);
    await visit(name);
  };
  const down = (name, landmark) => at(name, landmark, { scroll: true });
  const back = () =>
    page
      .getByRole('button', { name: app.t('common.back'), exact: true })
      .last()
      .click();
  const close = () => app.tap('common.close');

  await at('home', app.byId('season-line'));
  await app.tab('History');
  await at('history', app.byId('day-row').first());
  await app.byId('day-row').first().click();
  await expect(app.byId('through')).toBeVisible();
  await at('day', app.byId('day-totals'));
  await down('day-timeline', app.byId('track'));
  await down('day-through', app.byId('through'));
  await app.tap('screens.DayNote');
  await at('day-note', page.getByRole('textbox').first());
  await page.getByRole('textbox').first().fill('Hintertux, 1. Tag');
  await app.tap('common.save');
  await down('day-named', app.byId('day-totals').filter({ hasText: 'Hintertux' }));
  await app.tap('screens.Share');
  await at('share', app.byId('picture').getByTestId('sketch'));
  await close();
  await expect(app.button('common.undo')).toBeHidden();

  await app.byId('descent-row').nth(2).click();
  await at('descent', app.byId('standing'));
  await app.byId('noted-turn').first().click();
  await page.waitForTimeout(500);
  await down('descent-trace', app.byId('track'));
  await down('descent-piste', app.byId('piste'));
  await app.tap('compare.action');
  await at('pick-descent', app.byId('visit-row').first());
  await app.byId('visit-row').last().click();
  await at('side-by-side', app.byId('side-by-side'));
  await back();
  await app.tap('screens.Correct');
  await page
    .getByRole('img')
    .last()
    .tap({ position: { x: 200, y: 60 } });
  await down('correct', app.byId('reading'));
  await app.tap('correct.endHere');
  await app.byId('segment-row').nth(1).click();
  await at('correct-kind', app.text(app.t('correct.ask')));
  await app.choose(app.t('common.cancel'));
  await page.getByRole('button', { name: app.t('correct.undo', { count: 1 }) }).click();
  await back();
  await back();
  await back();

  await app.byId('day-row').nth(2).click();
  await at('day-indoor', app.byId('descent-row'));
  await back();
  await app.tab('Progress');
  await expect(app.byId('sides')).toBeVisible();
  await at('progress', app.byId('trend').first());
  await down('progress-sides', app.heading('sides.title'));
  await app.byId('season-line').last().click();
  await at('season', app.byId('season-totals'));
  await back();

  await app.tab('History');
  const gpx = gpxOf(await recorded('liftDay', NOON - 40 * DAY_MS));
  await app.importFile('old.gpx', gpx);
  await at('day-imported', app.byId('descent-row').first());
  await app.byId('descent-row').first().click();
  await at('descent-imported', app.byId('track'));
  await back();
  await back();
  await app.importFile('old.gpx', gpx);
  await at('import-report', app.byId('import-day'));
}
