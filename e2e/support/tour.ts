import { DAY_MS, HOUR_MS } from '../../src/util/time';
import { expect, NOON } from './app';
import { DRIVE, recorded, storageWith } from './data';

const SESSION = {
  id: '5f0c3a52-7f0e-4a53-9d3e-0c6f1f1b7a10',
  startedAt: NOON - 2 * DAY_MS,
  pupilLabel: 'Group B, 10:00',
};

export async function skiWeek() {
  const inLesson = { sessionId: SESSION.id };
  const records = await Promise.all([
    recorded('beginner', SESSION.startedAt, inLesson),
    recorded('eightTurns', SESSION.startedAt + HOUR_MS / 2, inLesson),
    recorded('carver', SESSION.startedAt + HOUR_MS, inLesson),
    recorded([DRIVE], NOON - DAY_MS),
    recorded('wholeDay', NOON - 2 * HOUR_MS),
  ]);
  return storageWith(records, [SESSION]);
}

/** Goes through every screen from first launch, and calls `visit` with a name at each. */
export async function tour(app, visit) {
  const { page } = app;
  const at = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await visit(name);
  };
  const toTop = element => element.evaluate(node => node.scrollIntoView());
  const leave = key => app.tap(key ?? 'common.back');

  await at('welcome', app.heading('screens.Welcome'));
  await app.tap('common.continue');
  await at('permissions', app.heading('screens.Permissions'));
  await app.tap('common.continue');
  await at('home', app.text('1/3'));

  await app.tab('History');
  await app.unfold();
  await at('history-lesson', app.byId('session-row'));
  await app.byId('run-row').first().click();
  await at('summary', app.byId('stats'));
  await app.byId('subscore-turnQuality').click();
  await toTop(app.byId('subscore-edgeControl'));
  await at('summary-measurements', app.byId('measurements'));
  await toTop(app.byId('track'));
  await visit('summary-track');
  await toTop(app.heading('run.turnCount'));
  await at('summary-turns', app.byId('turn-row').first());
  await app.tap('summary.export');
  await at('export', app.text(app.t('files.exportRun')));
  await app.choose(app.t('files.proFormat', { name: 'JSON' }));
  await at('paywall', app.button('pro.restore'));
  await leave('common.close');
  await leave();
  await app
    .byId('run-row')
    .filter({ hasText: app.t('descent.none') })
    .click();
  await at('summary-no-descent', app.byId('stats'));
  await leave();
  await app.byId('session-row').click();
  await at('session', app.button('session.compare'));
  await app.tap('session.compare');
  await at('comparison', app.byId('sides'));
  await app.pick(app.t('comparison.choice'));
  await at('comparison-choice', app.byId('step').first());
  await app.tap('screens.TakeHome');
  await at('take-home', app.byId('picture'));
  await leave('common.close');
  await leave();
  await app.byId('run-row').first().click();
  await app.byId('whose').click();
  await at('move-run', page.getByRole('radiogroup').last());
  await leave('common.close');
  await leave();
  await leave();

  await app.tab('Settings');
  await at('settings', app.button('settings.language'));
  await app.tap('settings.coach');
  await at('coach-empty', app.byId('drill-row').first());
  await app.byId('drill-row').nth(6).click();
  await at('drill', app.button('drill.start'));
  await leave();
  await leave();
  await app.tap('settings.verbosity');
  await at('picker', page.getByRole('radiogroup'));
  await leave('common.close');
  await app.tap('screens.EmergencyNumber');
  await at('emergency-number', page.getByRole('textbox'));
  await leave('common.close');
  await app.tap('screens.PhoneCheck');
  await at('check', app.button('check.start'));
  await app.tap('check.start');
  await at('check-step', page.getByRole('timer'));
  await app.simulate('100×');
  await at('check-question', app.button('check.yes'));
  while (await app.button('check.yes').isVisible()) await app.tap('check.yes');
  await at('check-findings', app.button('check.repeat'));
  await leave();

  await app.tab('Home');
  await app.tap('screens.Session');
  await at('new-session', app.byId('pupil-row'));
  await app.byId('pupil-row').click();
  await at('pupil', app.byId('lesson-row'));
  await app.tap('session.begin');
  await at('session-open', app.button('session.end'));
  await app.play('beginner', 1);
  await app.start();
  await at('live-lesson', app.button('live.nextRun'));
  await app.stop();
  await app.tap('session.end');

  await app.play('liftDay', 100);
  await app.start();
  await app.elapsed(260);
  await app.simulate('20×');
  await at('live-lift', app.text(new RegExp(`^${app.t('segment.lift')}$`)));
  await app.elapsed(450);
  await app.simulate('1×');
  await at('live', app.byId('focus').or(app.byId('tip')));
  await app.byId('focus').or(app.byId('tip')).click();
  await at('coach', app.byId('focus-card'));
  await leave();
  await app.play('eightTurns', 1000);
  await expect(app.byId('now')).toHaveText(app.t('live.waiting.title'));
  await app.simulate('1×');
  await at('live-waiting', app.byId('run-row'));
  await app.tap('simulator.injectFall');
  await at('alert', page.getByRole('timer'));
  await expect(app.byId('position')).toBeVisible({ timeout: 45_000 });
  await visit('alert-unanswered');
  await app.tap('alert.call');
  await at('alert-called', app.button('common.close'));
  await leave('common.close');
  await app.stop();
  await leave();

  await app.play('indoorLaps', 4);
  await app.pick(app.t('mode.indoor'));
  await app.tap('home.start');
  await app.pick('SNØ');
  await at('indoor-setup', app.byId('hall'));
  await app.start();
  await app.elapsed(35);
  await app.simulate('1×');
  await at('live-indoor', app.figure('hall.lapCount'));
  await app.stop();
  await at('hall', app.byId('run-row').first());
  await app.byId('run-row').first().click();
  await at('summary-indoor', app.byId('stats'));
  await leave();
  await leave();

  await app.tab('Settings');
  await page.getByRole('checkbox', { name: app.t('settings.music') }).click();
  await app.tap('pro.buy');
  await at('tempo', app.button('tempo.tap'));
}
