import { createMemoryStore } from '~/lib/storage/memoryStore';
import { freezeTimers, INDOOR, lift, OUTDOOR, rig, settle, ski, stand } from '~test/recorderRig';
import { Coaching } from './coaching';

freezeTimers();

const HALL = { origin: { lat: 51.2, lon: 6.6, altM: 50 } };
const lap = (how = {}, dropM = 30) => [
  stand(8),
  ski(12, { dropM, ...how }),
  stand(8),
  lift(45, dropM, { speedMs: 2.5, seated: false }),
];

async function coachedIn(plan, drillId = null) {
  const r = rig({ pro: true });
  const coaching = new Coaching({
    recorder: r.recorder,
    store: createMemoryStore(new Map()),
    settings: () => ({ verbosity: 'detailed', pro: true }),
    alarmSounds: () => false,
  });
  await coaching.load();
  coaching.owner.chooseDrill(drillId);
  const [debriefs, chimes] = [[], []];
  coaching.on('debrief', debrief => debriefs.push(debrief));
  coaching.on('goodTurn', () => chimes.push(r.feed.t));
  await r.recorder.start(plan);
  await settle();
  return { r, coaching, debriefs, chimes };
}

test('each lap is debriefed on its lift, with the score that it is stored with', async () => {
  const { r, debriefs } = await coachedIn(INDOOR);
  const weak = lap({ faults: ['weakLeft'] });
  await r.act([...weak, ...weak, ...lap()], HALL);
  const scores = (await r.stored()).map(({ run }) => run.score);
  expect(debriefs).toMatchObject([
    { score: scores[0], change: null, reviewed: { fault: 'weakLeft' }, next: { tip: {} } },
    { score: scores[1], change: scores[1] - scores[0], reviewed: { progress: 'same' } },
    { score: scores[2], change: scores[2] - scores[1], reviewed: { progress: 'met' } },
  ]);
});

test('so is the lower slope', async () => {
  const { r, debriefs } = await coachedIn(INDOOR);
  await r.act(lap({}, 15), HALL);
  const [{ run }] = await r.stored();
  expect(run.state).toBe('discarded');
  expect(debriefs).toMatchObject([{ score: run.score }]);
});

test('a drill is judged turn by turn, and runs until a lap passes it', async () => {
  const { r, coaching, debriefs, chimes } = await coachedIn(INDOOR, 'handOnKnee');
  await r.act(lap({ leanDeg: 18 }), HALL);
  expect(chimes).toEqual([]);
  await r.act(lap({ leanDeg: 42 }), HALL);
  expect(debriefs.map(({ attempt }) => attempt)).toMatchObject([
    { turns: 12, good: 0, passed: false },
    { turns: 12, good: 12, passed: true },
  ]);
  expect(chimes.length).toBeGreaterThanOrEqual(10);
  expect(coaching.view.owner).toMatchObject({ drillId: null, passedDrills: ['handOnKnee'] });
});

test('a drill that goes by speed waits for the mountain, and the lap is coached as usual', async () => {
  const { r, coaching, debriefs } = await coachedIn(INDOOR, 'steadySpeed');
  await r.act(lap({ faults: ['weakLeft'] }), HALL);
  expect(debriefs).toMatchObject([{ attempt: null, reviewed: { fault: 'weakLeft' } }]);
  expect(coaching.view.owner.drillId).toBe('steadySpeed');
  await r.recorder.start(OUTDOOR);
  await r.act([stand(5), ski(20), stand(5)]);
  await r.recorder.stop();
  expect(debriefs[1].attempt).toMatchObject({ passed: true });
});

test('Next run brings the debrief, and the next one is of the turns since', async () => {
  const { r, debriefs } = await coachedIn(INDOOR, 'longArcs');
  await r.act([stand(8), ski(5, { dropM: 25 }), stand(8)], HALL);
  await r.recorder.nextRun();
  expect(debriefs).toMatchObject([{ attempt: { turns: 5 } }]);
  await r.act([stand(8), ski(12, { dropM: 30 }), stand(8)], {
    origin: { ...HALL.origin, altM: 25 },
  });
  expect(r.state).toMatchObject({ descentCount: 2, descent: { turnCount: 12 } });
  await r.recorder.stop();
  expect(debriefs[1].attempt.turns).toBe(12);
});
