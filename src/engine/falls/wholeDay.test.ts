// Simulated days through the real recorder. FALL_DAYS sets how many of each kind.
import { range } from 'd3-array';
import { DEFAULT_START_T, simulate } from '~/sim/simulate';
import { variedDay } from '~/sim/variedDay';
import { recording } from '~test/recorderRig';
import { quickOrSoak } from '~test/soaking';

const SEEDS = range(1, Number(process.env.FALL_DAYS ?? quickOrSoak(1, 10)) + 1);

/** Gives the act in which each alert's impact came. The skier answers an alert on getting up. */
async function alertsOf(script) {
  const r = await recording();
  const begun = [];
  const alerts = [];
  r.recorder.on('fall', ({ t }) => alerts.push(begun.findLast(act => act.t <= t)));
  function* acts() {
    for (const act of script.acts) {
      if (act.kind === 'stand' && r.alerts.state) r.alerts.answer('ok');
      begun.push({ ...act, t: r.feed.t });
      yield act;
    }
  }
  await r.play(simulate({ ...script, acts: acts(), startT: DEFAULT_START_T }));
  expect(r.eventTypes()).toEqual(expect.arrayContaining(['autoStopped', 'resumed']));
  return { alerts, begun };
}

test.each(SEEDS)('day %d, with its lifts, lunch and buses, gives no alert', async seed => {
  const { alerts } = await alertsOf(variedDay(seed, { falls: false }));
  expect(alerts).toEqual([]);
});

test.each(SEEDS)('day %d, with a fall on every descent, gives an alert for each', async seed => {
  const { alerts, begun } = await alertsOf(variedDay(seed, { falls: true }));
  const falls = begun.filter(act => act.kind === 'fall');
  expect(falls).toHaveLength(4);
  expect(alerts).toEqual(falls);
});
